import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import type { NamedDraft, StoredRecord } from '../../state/records/recordTypes';
import { useRecordSave, type RecordSaveOptions } from '../../state/records/useRecordSave';

import { Button } from '../../ui/Button';
import { FormScreen } from '../../ui/FormScreen';
import { Notice } from '../../ui/Notice';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Stack } from '../../ui/Stack';
import { DeleteRecordSheet } from './DeleteRecordSheet';
import { EditorConnectionNotice } from './EditorConnectionNotice';
import { SaveConflictSheet } from './SaveConflictSheet';
import { SaveErrorNotice } from './SaveErrorNotice';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';

interface RecordEditorProps<
  Draft extends NamedDraft,
  Item extends StoredRecord<Draft>,
  Values extends FieldValues,
> extends RecordSaveOptions<Draft, Item, Values> {
  title: string;
  /** Shown instead of the Delete button. */
  deleteRestriction?: string | null;
  /** The form's fields. */
  children: ReactNode;
}

/** The screen around a record's form: Save, Delete, errors, conflicts and the question before leaving. */
export function RecordEditor<
  Draft extends NamedDraft,
  Item extends StoredRecord<Draft>,
  Values extends FieldValues,
>({
  title,
  deleteRestriction,
  children,
  ...saveOptions
}: RecordEditorProps<Draft, Item, Values>): ReactElement {
  const { type, initialItem, form } = saveOptions;
  const navigation = useNavigation();
  const { submitCount } = useFormState({ control: form.control });
  const [isFinished, setIsFinished] = useState(false);
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  const { status, conflict, saveForm, saveFormOver, loadItem, dismissConflict } = useRecordSave(
    saveOptions,
    () => setIsFinished(true),
  );
  const noun = type.label.toLowerCase();

  const saveButton = (
    <Button
      label="Save"
      variant="text"
      isCompact
      isLoading={status.isPending}
      disabled={isFinished}
      onPress={saveForm}
    />
  );
  return (
    <FormScreen
      submitCount={submitCount}
      header={<ScreenHeader title={title} onBack={() => navigation.goBack()} trailing={saveButton} />}
      footer={status.error && <SaveErrorNotice {...status.error} onDismiss={status.clearError} />}
    >
      <EditorConnectionNotice />
      {/* An edit during a save would be lost when the screen closes. */}
      <Stack gap="md" style={{ pointerEvents: status.isPending ? 'none' : 'auto' }}>
        {children}
      </Stack>
      {deleteRestriction ? <Notice icon={Trash} message={deleteRestriction} /> : null}
      {initialItem && !deleteRestriction && (
        <Button
          label={`Delete ${noun}`}
          variant="danger"
          icon={Trash}
          disabled={status.isPending}
          onPress={() => setIsDeleteSheetOpen(true)}
        />
      )}
      {initialItem && isDeleteSheetOpen && !isFinished && (
        <DeleteRecordSheet
          type={type}
          item={initialItem}
          onDeleted={() => setIsFinished(true)}
          onClose={() => setIsDeleteSheetOpen(false)}
        />
      )}
      {conflict && (
        <SaveConflictSheet
          noun={noun}
          conflict={conflict}
          onSaveOver={saveFormOver}
          onLoad={loadItem}
          onClose={dismissConflict}
        />
      )}
      <UnsavedChangesGuard control={form.control} isFinished={isFinished} />
    </FormScreen>
  );
}
