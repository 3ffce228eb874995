import type { ReactElement } from 'react';
import type { SaveConflict } from '../../state/records/writeResult';

import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { OptionSheet } from '../../ui/OptionSheet';

const CHOICES = [
  { value: 'save', label: 'Save my version', description: 'Replaces the other changes.' },
  { value: 'load', label: 'Load the other version', description: 'Discards what you changed here.' },
] as const;

interface SaveConflictSheetProps<Item> {
  /** Such as "profile". */
  noun: string;
  conflict: SaveConflict<Item>;
  /** `item` is null to save as a new record. */
  onSaveOver: (item: Item | null) => void;
  onLoad: (item: Item) => void;
  onClose: () => void;
}

export function SaveConflictSheet<Item>({
  noun,
  conflict,
  onSaveOver,
  onLoad,
  onClose,
}: SaveConflictSheetProps<Item>): ReactElement {
  if (conflict.outcome === 'deletedElsewhere') {
    return (
      <ConfirmSheet
        title={`This ${noun} was deleted`}
        message={`It was deleted from the controller while you were editing. You can save your version as a new ${noun}.`}
        confirmLabel="Save as new"
        cancelLabel="Keep editing"
        onConfirm={() => onSaveOver(null)}
        onClose={onClose}
      />
    );
  }
  return (
    <OptionSheet
      title={`This ${noun} was changed elsewhere`}
      message="The controller has a newer version than the one you opened, perhaps from another phone."
      options={CHOICES}
      onSelect={(choice) => (choice === 'save' ? onSaveOver : onLoad)(conflict.currentItem)}
      onClose={onClose}
    />
  );
}
