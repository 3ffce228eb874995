import type { ReactElement } from 'react';
import type { NamedDraft, RecordType, StoredRecord } from '../../state/records/recordTypes';
import { useRecordWriter } from '../../state/records/useRecordWriter';
import { useWriteStatus } from '../../state/records/useWriteStatus';

import { Text } from '../../ui/Text';
import { WriteSheet } from '../../ui/WriteSheet';

interface DeleteRecordSheetProps<Draft extends NamedDraft, Item extends StoredRecord<Draft>> {
  type: RecordType<Draft, Item>;
  item: Item;
  onDeleted: () => void;
  onClose: () => void;
}

/** Confirms a deletion and carries it out. It stays open to show a failure. */
export function DeleteRecordSheet<Draft extends NamedDraft, Item extends StoredRecord<Draft>>({
  type,
  item,
  onDeleted,
  onClose,
}: DeleteRecordSheetProps<Draft, Item>): ReactElement {
  const writer = useRecordWriter(type);
  const { isPending, error, runExclusively, reportResult } = useWriteStatus();

  async function deleteItem(): Promise<void> {
    const titles = { success: `${type.label} deleted`, failure: `${type.label} not deleted` };
    if (reportResult(await writer.deleteRecord(item.id), titles)) {
      onDeleted();
    }
  }

  return (
    <WriteSheet
      title={`Delete “${item.name}”?`}
      confirmLabel="Delete"
      isDestructive
      isPending={isPending}
      error={error}
      onConfirm={() => runExclusively(deleteItem)}
      onClose={onClose}
    >
      <Text color="textMuted">It will be removed from the controller. This can’t be undone.</Text>
    </WriteSheet>
  );
}
