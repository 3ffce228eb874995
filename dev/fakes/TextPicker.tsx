import { useState, type ReactElement } from 'react';
import { StyleSheet, Text, TextInput, View } from 'react-native';

import { SystemButton } from './SystemButton';
import { useSystemColors } from './useSystemColors';

interface TextPickerProps {
  label: string;
  formatHint: string;
  value: string;
  /** Returns the normalized value, or `null` when `text` is invalid. */
  parseValue(text: string): string | null;
  onConfirm(value: string): void;
  onDismiss(): void;
}

/** The input's accessible name is `label` plus " picker", which distinguishes it from the field that opened it. */
export function TextPicker({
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
    <View style={[styles.panel, { backgroundColor: colors.panel }]}>
      <Text style={[styles.hint, { color: colors.text }]}>{`${label} (${formatHint})`}</Text>
      <TextInput
        aria-label={`${label} picker`}
        autoFocus
        selectTextOnFocus
        value={text}
        onChangeText={setText}
        onSubmitEditing={confirmValue}
        style={[styles.input, { color: colors.text, backgroundColor: colors.field }]}
      />
      <View style={styles.actions}>
        <SystemButton label="Cancel" onPress={onDismiss} />
        <SystemButton label="Done" isDisabled={parsedValue === null} onPress={confirmValue} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: 14, padding: 8, gap: 8 },
  hint: { fontSize: 13, textAlign: 'center' },
  input: { minHeight: 48, borderRadius: 10, fontSize: 22, textAlign: 'center' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
