import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import nativeColors from '../../../assets/nativeColors.json';
import type { SystemPickerProps } from './systemPickerProps';

export function IosPicker(props: SystemPickerProps): ReactElement {
  const { Sheet, mode, label, initialDate, maxDate, timeZone, onConfirm, onDismiss } = props;
  const [date, setDate] = useState(initialDate);
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <Sheet title={label} onDone={() => onConfirm(date)} onClose={onDismiss}>
      <DateTimePicker
        testID="ios-picker"
        mode={mode}
        display={mode === 'time' ? 'spinner' : 'inline'}
        value={date}
        maximumDate={maxDate}
        timeZoneName={timeZone}
        themeVariant={scheme}
        accentColor={nativeColors[scheme].accent}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
        style={styles.picker}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ picker: { maxWidth: '100%' } });
