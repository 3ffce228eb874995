import { useEffect, useState, type ReactElement } from 'react';

import type { TimeOfDay } from '../domain/timeWindow';
import { usePlatformServices } from '../platform/PlatformServicesContext';
import type { FieldProps } from './FieldFrame';
import { PickerField } from './PickerField';
import { PickerSheet } from './PickerSheet';

export interface TimeFieldProps extends FieldProps {
  value: TimeOfDay | null;
  formatTime: (time: TimeOfDay) => string;
  /** Where the picker starts while `value` is null. */
  initialTime?: TimeOfDay;
  placeholder?: string;
  disabled?: boolean;
  onChange: (time: TimeOfDay) => void;
  onClear?: () => void;
}

export function TimeField({
  value,
  formatTime,
  initialTime = '12:00',
  placeholder = 'Not set',
  onChange,
  ...field
}: TimeFieldProps): ReactElement {
  const { TimePicker, appLifecycle } = usePlatformServices();
  const [isOpen, setIsOpen] = useState(false);

  // The app may be locked when it returns, and a picker must not stay open across that.
  useEffect(
    () =>
      isOpen ? appLifecycle.subscribe((state) => state === 'background' && setIsOpen(false)) : undefined,
    [appLifecycle, isOpen],
  );

  return (
    <>
      <PickerField
        {...field}
        valueText={value === null ? undefined : formatTime(value)}
        placeholder={placeholder}
        isOpen={isOpen}
        onOpen={() => setIsOpen(true)}
      />
      {isOpen && (
        <TimePicker
          Sheet={PickerSheet}
          label={field.label}
          value={value ?? initialTime}
          onConfirm={(time) => {
            setIsOpen(false);
            onChange(time);
          }}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
