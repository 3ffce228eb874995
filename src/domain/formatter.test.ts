import fc from 'fast-check';
import { createFormatter } from '../../test/support/createFormatter';

import { formatAge, formatDuration } from './formatter';
import { parseDecimal } from './number';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './time';

describe('numbers', () => {
  it.each([
    ['Temperature', 25, '25.0'],
    ['CO2', 1203.6, '1,204'],
    ['VPD', 1.2, '1.20'],
    ['Other', 6.256, '6.26'],
    ['Light', 436.4, '436'],
  ] as const)('shows the %s value %d as %s', (type, value, expected) => {
    expect(createFormatter().formatValue(type, value)).toBe(expected);
  });

  it('shows null as a dash without a unit', () => {
    expect(createFormatter().formatValueWithUnit({ type: 'Humidity', unit: '%' }, null)).toBe('–');
  });

  it('never shows a negative zero', () => {
    expect(createFormatter().formatValue('Temperature', -0.04)).toBe('0.0');
  });

  it('uses the separators of the locale', () => {
    expect(createFormatter({ locale: 'de-DE' }).formatNumber(1234.5, 1)).toBe('1.234,5');
  });

  it('shows a stored 25.56 °C target as 78 °F', () => {
    expect(createFormatter({ temperatureUnit: 'F' }).formatTarget('Temperature', 25.56)).toBe('78');
  });

  it('converts no other quantity in °F', () => {
    expect(createFormatter({ temperatureUnit: 'F' }).formatValue('Humidity', 60)).toBe('60.0');
  });

  it.each(['en-US', 'de-DE', 'fr-FR', 'ar-EG'])('writes input that parses back in %s', (locale) => {
    const formatter = createFormatter({ locale });

    fc.assert(
      fc.property(fc.integer({ min: -4_000_000, max: 4_000_000 }), (hundredths) => {
        expect(parseDecimal(formatter.formatInput(hundredths / 100))).toBe(hundredths / 100);
      }),
    );
  });
});

describe('times', () => {
  const timeZone = 'America/Los_Angeles';
  const EVENING_MS = Date.parse('2026-05-21T03:30Z');

  it("shows a time in the formatter's zone", () => {
    expect(createFormatter({ timeZone }).formatTime(EVENING_MS)).toBe('20:30');
  });

  it('follows a 12-hour setting in a 24-hour locale', () => {
    expect(createFormatter({ timeZone, uses24HourClock: false }).formatTime(EVENING_MS)).toMatch(
      /^8:30\spm$/,
    );
  });

  it('does not convert a time of day to the zone', () => {
    expect(createFormatter({ timeZone }).formatTimeOfDay('00:00')).toBe('00:00');
  });

  it('does not shift a calendar date to the zone', () => {
    expect(createFormatter({ timeZone }).formatIsoDate('2026-05-20')).toBe('20 May');
  });

  it('omits the date of a timestamp on the same local day', () => {
    expect(createFormatter({ timeZone }).formatTimestamp(EVENING_MS - 8 * HOUR_MS, EVENING_MS)).toBe('12:30');
  });

  it('adds the date of a timestamp on another local day', () => {
    expect(createFormatter({ timeZone }).formatTimestamp(EVENING_MS, EVENING_MS + 4 * HOUR_MS)).toBe(
      '20 May, 20:30',
    );
  });
});

describe('formatDuration', () => {
  it.each([
    [45, '45 min'],
    [59.6, '1 h'],
    [538, '8 h 58 min'],
  ])('formats %d minutes as %s', (minutes, expected) => {
    expect(formatDuration(minutes)).toBe(expected);
  });
});

describe('formatAge', () => {
  it.each([
    [-5000, 'now'],
    [MINUTE_MS, '1 min ago'],
    [47 * HOUR_MS, '47 h ago'],
    [2 * DAY_MS, '2 d ago'],
    [56 * 365 * DAY_MS, 'long ago'],
  ])('formats %d ms as %s', (ageMs, expected) => {
    expect(formatAge(ageMs)).toBe(expected);
  });
});
