import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { appLifecycle } from './appLifecycle';
import { deviceSettings } from './deviceSettings';
import type { SystemPickerProps } from './systemPickerProps';

/** Opens the dialog once per mount. The library's component resets the selection on every render. */
export function AndroidPickerDialog(props: SystemPickerProps): null {
  const { mode, initialDate, maxDate, timeZone, onConfirm, onDismiss } = props;

  const reportResult = useEffectEvent((date: Date | null) => (date ? onConfirm(date) : onDismiss()));

  const openDialog = useEffectEvent((onClose: (date: Date | null) => void) =>
    DateTimePickerAndroid.open({
      mode,
      value: initialDate,
      maximumDate: maxDate,
      timeZoneName: timeZone,
      is24Hour: deviceSettings.getRegion().uses24HourClock,
      onValueChange: (_event, date) => onClose(date),
      onDismiss: () => onClose(null),
      onError: () => onClose(null),
    }),
  );

  useEffect(() => {
    let isOpen = true;

    function dismissDialog(): void {
      // This rejects only when there is no activity, and therefore no dialog.
      DateTimePickerAndroid.dismiss(mode).catch(() => undefined);
    }

    openDialog((date) => {
      if (isOpen) {
        isOpen = false;
        reportResult(date);
      }
    });
    // A dialog left open would show above the lock screen on resume.
    const unsubscribe = appLifecycle.subscribe((state) => {
      if (state === 'background') {
        dismissDialog();
      }
    });
    return () => {
      unsubscribe();
      if (isOpen) {
        isOpen = false;
        dismissDialog();
      }
    };
  }, [mode]);

  return null;
}
