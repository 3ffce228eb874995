import type { TimePickerProps } from '../pickers';

/** The props of the iOS and Android pickers. They show `initialDate` on the wall clock of `timeZone`. */
export interface SystemPickerProps extends Pick<TimePickerProps, 'Sheet' | 'label' | 'onDismiss'> {
  mode: 'time' | 'date';
  initialDate: Date;
  maxDate?: Date;
  timeZone: string;
  onConfirm(date: Date): void;
}
