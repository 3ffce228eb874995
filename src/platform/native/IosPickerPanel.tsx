import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Pressable, StyleSheet, Text, type TextStyle, useColorScheme, View } from 'react-native';

import nativeColors from '../../../assets/nativeColors.json';
import type { SystemPickerProps } from './systemPickerProps';
import { WindowCenteredView } from './WindowCenteredView';

/** UIDatePicker needs more width than a field in a two-column row has. */
const PANEL_WIDTH = 326;
const MAX_FONT_SCALE = 1.4;

let dismissOpenPanel: (() => void) | null = null;

/** Dismisses any other open panel, because the panels of two fields in one row would overlap. */
function useExclusivePanel(onDismiss: () => void): void {
  const dismissPanel = useEffectEvent(onDismiss);
  useEffect(() => {
    const dismissThisPanel = (): void => dismissPanel();
    dismissOpenPanel?.();
    dismissOpenPanel = dismissThisPanel;
    return () => {
      if (dismissOpenPanel === dismissThisPanel) {
        dismissOpenPanel = null;
      }
    };
  }, []);
}

interface PanelButtonProps {
  label: string;
  labelStyle: TextStyle;
  onPress(): void;
}

function PanelButton({ label, labelStyle, onPress }: PanelButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={[styles.buttonLabel, labelStyle]}>
        {label}
      </Text>
    </Pressable>
  );
}

export function IosPickerPanel(props: SystemPickerProps): ReactElement {
  const { mode, label, initialDate, maxDate, timeZone, onConfirm, onDismiss } = props;
  const [date, setDate] = useState(initialDate);
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { accent, surfaceRaised, text } = nativeColors[scheme];
  useExclusivePanel(onDismiss);

  return (
    <WindowCenteredView maxWidth={PANEL_WIDTH}>
      <View onAccessibilityEscape={onDismiss} style={[styles.panel, { backgroundColor: surfaceRaised }]}>
        <View style={styles.toolbar}>
          <PanelButton label="Cancel" labelStyle={{ color: accent }} onPress={onDismiss} />
          <Text role="heading" maxFontSizeMultiplier={MAX_FONT_SCALE} style={[styles.title, { color: text }]}>
            {label}
          </Text>
          <PanelButton
            label="Done"
            labelStyle={{ color: accent, fontWeight: '600' }}
            onPress={() => onConfirm(date)}
          />
        </View>
        <DateTimePicker
          testID="ios-picker"
          mode={mode}
          display={mode === 'time' ? 'spinner' : 'inline'}
          value={date}
          maximumDate={maxDate}
          timeZoneName={timeZone}
          themeVariant={scheme}
          accentColor={accent}
          onValueChange={(_event, selectedDate) => setDate(selectedDate)}
          style={styles.picker}
        />
      </View>
    </WindowCenteredView>
  );
}

const styles = StyleSheet.create({
  panel: { marginTop: 8, borderRadius: 12, borderCurve: 'continuous' },
  toolbar: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, textAlign: 'center', fontSize: 15, fontWeight: '600' },
  button: { minHeight: 48, justifyContent: 'center', paddingHorizontal: 16 },
  pressed: { opacity: 0.5 },
  buttonLabel: { fontSize: 17 },
  picker: { alignSelf: 'center', maxWidth: '100%' },
});
