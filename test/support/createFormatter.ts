import { Formatter, type FormatterOptions } from '../../src/domain/formatter';

export function createFormatter(options: Partial<FormatterOptions> = {}): Formatter {
  return new Formatter({
    locale: 'en-GB',
    uses24HourClock: true,
    timeZone: 'UTC',
    temperatureUnit: 'C',
    ...options,
  });
}
