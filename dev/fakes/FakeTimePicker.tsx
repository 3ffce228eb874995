import { DateTime } from 'luxon';
import type { ReactElement } from 'react';

import type { TimePickerProps } from '../../src/platform/pickers';
import { TextPicker } from './TextPicker';

function parseTime(text: string): string | null {
  const time = DateTime.fromFormat(text, 'H:mm', { zone: 'UTC' });
  return time.isValid ? time.toFormat('HH:mm') : null;
}

export function FakeTimePicker(props: TimePickerProps): ReactElement {
  return <TextPicker {...props} formatHint="HH:mm" parseValue={parseTime} />;
}
