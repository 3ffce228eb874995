import type { ComponentType } from 'react';

import type { IsoDate } from '../domain/time';
import type { TimeOfDay } from '../domain/timeWindow';

/** A picker is open while it is mounted. It ends with exactly one of `onConfirm` and `onDismiss`. */
interface PickerProps<Value> {
  label: string;
  value: Value;
  onConfirm(value: Value): void;
  onDismiss(): void;
}

export type TimePickerProps = PickerProps<TimeOfDay>;
export type TimePicker = ComponentType<TimePickerProps>;

export type DatePickerProps = PickerProps<IsoDate> & { maxDate: IsoDate };
export type DatePicker = ComponentType<DatePickerProps>;
