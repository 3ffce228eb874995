/** The props of the iOS and Android pickers. They show `initialDate` on the wall clock of `timeZone`. */
export interface SystemPickerProps {
  mode: 'time' | 'date';
  label: string;
  initialDate: Date;
  maxDate?: Date;
  timeZone: string;
  onConfirm(date: Date): void;
  onDismiss(): void;
}
