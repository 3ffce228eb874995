import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as yup from 'yup';

import { createNumberTextSchema } from '../domain/fieldSchemas';
import { parseDecimal } from '../domain/number';
import { Button } from './Button';
import { FormNumberField } from './FormNumberField';
import { Notice } from './Notice';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface NumberSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  label: string;
  hint?: string;
  limits: { min: number; max: number; unit: string; isInteger?: boolean };
  savedText: string;
  /** Resolves with whether the value was saved. The sheet closes only then. */
  onSave: (value: number) => Promise<boolean>;
  removal?: { label: string; onRemove: () => Promise<boolean> };
  onClose: () => void;
}

/** Edits one number that is stored on the phone. Keep it mounted: typed text then outlives closing the sheet. */
export function NumberSheet({
  message,
  label,
  hint,
  limits,
  savedText,
  onSave,
  removal,
  ...sheetProps
}: NumberSheetProps): ReactElement {
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const { control, handleSubmit } = useForm({
    values: { text: savedText },
    resolver: yupResolver(yup.object({ text: createNumberTextSchema(limits) })),
  });

  async function closeIfSaved(write: Promise<boolean>): Promise<void> {
    const isSaved = await write;
    setHasSaveFailed(!isSaved);
    if (isSaved) {
      sheetProps.onClose();
    }
  }

  const submitForm = handleSubmit(({ text }) => {
    const value = parseDecimal(text);
    return value === null ? undefined : closeIfSaved(onSave(value));
  });

  return (
    <Sheet {...sheetProps}>
      <Text color="textMuted">{message}</Text>
      <FormNumberField
        control={control}
        name="text"
        label={label}
        unit={limits.unit}
        hint={hint}
        isSigned={limits.min < 0}
        isInteger={limits.isInteger}
        autoFocus
        onSubmitEditing={() => void submitForm()}
      />
      {hasSaveFailed && (
        <Notice tone="danger" title="Not saved" message="Free up some storage on this phone and try again." />
      )}
      <Button label="Save" onPress={() => void submitForm()} />
      {removal && (
        <Button variant="text" label={removal.label} onPress={() => void closeIfSaved(removal.onRemove())} />
      )}
    </Sheet>
  );
}
