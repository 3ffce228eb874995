import { useState } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import type { NamedDraft, RecordType, StoredRecord } from './recordTypes';
import { useRecordWriter } from './useRecordWriter';
import { useWriteStatus, type WriteStatus } from './useWriteStatus';
import type { SaveConflict, WriteResult } from './writeResult';

export interface RecordSaveOptions<
  Draft extends NamedDraft,
  Item extends StoredRecord<Draft>,
  Values extends FieldValues,
> {
  type: RecordType<Draft, Item>;
  /** The record that the form was filled from, or null for a new one. */
  initialItem: Item | null;
  /** Its schema leaves name uniqueness to the save, which checks it against fresh data. */
  form: UseFormReturn<Values>;
  /** Converts valid values. `sourceItem` is the record that the form was last filled from. */
  toDraft(values: Values, sourceItem: Item | null): Draft;
  toValues(item: Item): Values;
  /** Returns the visible form field for a key of a 422 response, or null to show its message at form level. */
  findFieldName(errorKey: string): FieldPath<Values> | null;
  /** Replaces the toast that confirms a save. */
  savedTitle?: string;
}

interface RecordSave<Item> {
  status: WriteStatus;
  conflict: SaveConflict<Item> | null;
  saveForm(): void;
  /** Saves over `item`, or as a new record when it is null. */
  saveFormOver(item: Item | null): void;
  loadItem(item: Item): void;
  dismissConflict(): void;
}

/** Validates a form, saves it to the scope's controller, and puts the controller's errors at their fields. */
export function useRecordSave<
  Draft extends NamedDraft,
  Item extends StoredRecord<Draft>,
  Values extends FieldValues,
>(
  {
    type,
    initialItem,
    form,
    toDraft,
    toValues,
    findFieldName,
    savedTitle,
  }: RecordSaveOptions<Draft, Item, Values>,
  onSaved: () => void,
): RecordSave<Item> {
  const writer = useRecordWriter(type);
  const status = useWriteStatus();
  const [sourceItem, setSourceItem] = useState(initialItem);
  const [expectedItem, setExpectedItem] = useState(initialItem);
  const [conflict, setConflict] = useState<SaveConflict<Item> | null>(null);

  /** Returns the form-level message of a 422 response, and undefined for any other result. */
  function showFieldErrors(result: WriteResult): string | undefined {
    if (result.outcome !== 'failed' || result.failure.kind !== 'validation') {
      return undefined;
    }
    const messages = Object.entries(result.failure.fieldErrors).map(([errorKey, message]) => {
      const fieldName = findFieldName(errorKey);
      if (fieldName === null) {
        return message;
      }
      form.setError(fieldName, { message });
      return 'Check the marked fields.';
    });
    return [...new Set(messages)].join('\n') || undefined;
  }

  async function saveValues(values: Values, item: Item | null): Promise<void> {
    const draft = toDraft(values, sourceItem);
    const result = await (item ? writer.updateRecord(draft, item) : writer.createRecord(draft));
    const titles = { success: savedTitle ?? `${type.label} saved`, failure: `${type.label} not saved` };
    if (result.outcome === 'changedElsewhere' || result.outcome === 'deletedElsewhere') {
      setConflict(result);
    } else if (status.reportResult(result, titles, showFieldErrors(result))) {
      onSaved();
    }
  }

  function saveFormOver(item: Item | null): void {
    Keyboard.dismiss();
    setConflict(null);
    setExpectedItem(item);
    status.runExclusively(form.handleSubmit((values) => saveValues(values, item)));
  }

  function loadItem(item: Item): void {
    form.reset(toValues(item));
    setConflict(null);
    setSourceItem(item);
    setExpectedItem(item);
  }

  return {
    status,
    conflict,
    saveForm: () => saveFormOver(expectedItem),
    saveFormOver,
    loadItem,
    dismissConflict: () => setConflict(null),
  };
}
