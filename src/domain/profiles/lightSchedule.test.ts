import fc from 'fast-check';

import { isDayPeriod } from './lightSchedule';

const NIGHT_LIGHT = { channelIndex: 1, onTime: '18:00', offTime: '10:00', level: 80 };
const timeArbitrary = fc.integer({ min: Date.parse('2026-01-01'), max: Date.parse('2027-01-01') });

describe('isDayPeriod', () => {
  it.each([
    ['17:59', false],
    ['18:00', true],
    ['00:00', true],
    ['09:59', true],
    ['10:00', false],
  ])('for lights 18:00–10:00 at %s is %s', (time, expected) => {
    expect(isDayPeriod([NIGHT_LIGHT], Date.parse(`2026-05-20T${time}Z`), 'UTC')).toBe(expected);
  });

  it.each(['2026-03-29T18:00+02:00', '2026-10-25T18:00+01:00'])('starts on the wall clock at %s', (start) => {
    const startMs = Date.parse(start);

    const results = [startMs - 1, startMs].map((timeMs) =>
      isDayPeriod([NIGHT_LIGHT], timeMs, 'Europe/Berlin'),
    );

    expect(results).toEqual([false, true]);
  });

  it('is never true for a light at level 0', () => {
    fc.assert(
      fc.property(timeArbitrary, (timeMs) => !isDayPeriod([{ ...NIGHT_LIGHT, level: 0 }], timeMs, 'UTC')),
    );
  });

  it('is always true when two lights alternate', () => {
    const schedule = [NIGHT_LIGHT, { channelIndex: 2, onTime: '10:00', offTime: '18:00', level: 1 }];
    fc.assert(fc.property(timeArbitrary, (timeMs) => isDayPeriod(schedule, timeMs, 'Europe/Berlin')));
  });
});
