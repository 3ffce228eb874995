import { DateTime } from 'luxon';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { getIsoDate, getMinuteOfDay } from '../../domain/time';
import { toTimeOfDay } from '../../domain/timeWindow';
import type { DatePickerProps, TimePickerProps } from '../pickers';
import { AndroidPickerDialog } from './AndroidPickerDialog';
import { deviceSettings } from './deviceSettings';
import { IosPicker } from './IosPicker';

const SystemPicker = Platform.OS === 'ios' ? IosPicker : AndroidPickerDialog;

/** Runs in UTC on an arbitrary date, so neither the phone's zone nor a DST transition can shift the time. */
export function NativeTimePicker({ value, onConfirm, ...props }: TimePickerProps): ReactElement {
  return (
    <SystemPicker
      {...props}
      mode="time"
      initialDate={new Date(`2000-01-01T${value}:00Z`)}
      timeZone="UTC"
      onConfirm={(date) => onConfirm(toTimeOfDay(getMinuteOfDay(date.getTime(), 'UTC')))}
    />
  );
}

/** Runs in the phone's zone, because Android's calendar interprets its maximum date there. */
export function NativeDatePicker({ value, maxDate, onConfirm, ...props }: DatePickerProps): ReactElement {
  const { timeZone } = deviceSettings.getRegion();
  return (
    <SystemPicker
      {...props}
      mode="date"
      initialDate={DateTime.fromISO(`${value}T12:00`, { zone: timeZone }).toJSDate()}
      maxDate={DateTime.fromISO(maxDate, { zone: timeZone }).endOf('day').toJSDate()}
      timeZone={timeZone}
      onConfirm={(date) => onConfirm(getIsoDate(date.getTime(), timeZone))}
    />
  );
}
