import { DateTime } from 'luxon';
import type { ReactElement } from 'react';

import type { DatePickerProps } from '../../src/platform/pickers';
import { TextPicker } from './TextPicker';

export function FakeDatePicker({ maxDate, ...props }: DatePickerProps): ReactElement {
  function parseDate(text: string): string | null {
    const date = DateTime.fromFormat(text, 'yyyy-MM-dd').toISODate();
    return date !== null && date <= maxDate ? date : null;
  }

  return <TextPicker {...props} formatHint={`YYYY-MM-DD, up to ${maxDate}`} parseValue={parseDate} />;
}
