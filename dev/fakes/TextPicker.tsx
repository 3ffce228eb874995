import { useState, type ReactElement } from 'react';
import { StyleSheet, Text, TextInput } from 'react-native';

import type { TimePickerProps } from '../../src/platform/pickers';
import { useSystemColors } from './useSystemColors';

interface TextPickerProps extends TimePickerProps {
  formatHint: string;
  /** Returns the normalized value, or `null` when `text` is invalid. */
  parseValue(text: string): string | null;
}

/** The input's accessible name is `label` plus " picker", which distinguishes it from the field that opened it. */
export function TextPicker({
  Sheet,
  label,
  formatHint,
  value,
  parseValue,
  onConfirm,
  onDismiss,
}: TextPickerProps): ReactElement {
  const colors = useSystemColors();
  const [text, setText] = useState(value);
  const parsedValue = parseValue(text.trim());

  function confirmValue(): void {
    if (parsedValue !== null) {
      onConfirm(parsedValue);
    }
  }

  return (
    <Sheet title={label} onDone={confirmValue} onClose={onDismiss}>
      <TextInput
        aria-label={`${label} picker`}
        autoFocus
        selectTextOnFocus
        defaultValue={value}
        onChangeText={setText}
        onSubmitEditing={confirmValue}
        style={[styles.input, { color: colors.text, backgroundColor: colors.panel }]}
      />
      <Text style={[styles.hint, { color: colors.text }]}>{formatHint}</Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: 8, fontSize: 13 },
  input: { width: '70%', minHeight: 48, borderRadius: 10, fontSize: 22, textAlign: 'center' },
});
