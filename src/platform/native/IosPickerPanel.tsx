import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet, Text, useColorScheme, View } from 'react-native';

import nativeColors from '../../../assets/nativeColors.json';
import type { SystemPickerProps } from './systemPickerProps';

interface PanelButtonProps {
  label: string;
  color: string;
  onPress(): void;
}

function PanelButton({ label, color, onPress }: PanelButtonProps): ReactElement {
  return (
    <Pressable
      accessibilityRole="button"
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressedButton]}
    >
      <Text style={[styles.buttonLabel, { color }]}>{label}</Text>
    </Pressable>
  );
}

export function IosPickerPanel(props: SystemPickerProps): ReactElement {
  const { mode, label, initialDate, maxDate, timeZone, onConfirm, onDismiss } = props;
  const [date, setDate] = useState(initialDate);
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colors = nativeColors[scheme];

  return (
    <View onAccessibilityEscape={onDismiss}>
      <DateTimePicker
        accessibilityLabel={label}
        mode={mode}
        display={mode === 'time' ? 'spinner' : 'inline'}
        value={date}
        maximumDate={maxDate}
        timeZoneName={timeZone}
        themeVariant={scheme}
        accentColor={colors.accent}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
        style={styles.picker}
      />
      <View style={styles.buttons}>
        <PanelButton label="Cancel" color={colors.textMuted} onPress={onDismiss} />
        <PanelButton label="Done" color={colors.accent} onPress={() => onConfirm(date)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center', maxWidth: '100%' },
  buttons: { flexDirection: 'row' },
  button: { flex: 1, minHeight: 48, alignItems: 'center', justifyContent: 'center' },
  pressedButton: { opacity: 0.5 },
  buttonLabel: { fontSize: 17, fontWeight: '600' },
});
