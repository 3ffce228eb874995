import type { ComponentType, ReactNode } from 'react';

import type { IsoDate } from '../domain/time';
import type { TimeOfDay } from '../domain/timeWindow';

export interface PickerSheetProps {
  title: string;
  onDone(): void;
  onClose(): void;
  children: ReactNode;
}

/** A picker is open while it is mounted. It ends with exactly one of `onConfirm` and `onDismiss`. */
interface PickerProps<Value> {
  /** Presents a picker that is a view, as on iOS. A picker that is a system dialog ignores it. */
  Sheet: ComponentType<PickerSheetProps>;
  label: string;
  value: Value;
  onConfirm(value: Value): void;
  onDismiss(): void;
}

export type TimePickerProps = PickerProps<TimeOfDay>;
export type TimePicker = ComponentType<TimePickerProps>;

export type DatePickerProps = PickerProps<IsoDate> & { maxDate: IsoDate };
export type DatePicker = ComponentType<DatePickerProps>;
