import fc from 'fast-check';

import { DAY_MS, getMinuteOfDay, HOUR_MS, MINUTE_MS, MINUTES_PER_DAY } from './time';
import {
  createTimeWindow,
  getCoveredMinutes,
  getNextWindowChangeMs,
  getWindowPeriods,
  isWithinWindow,
  mergeWindows,
  parseTimeOfDay,
  toTimeOfDay,
  type TimeWindow,
} from './timeWindow';

const minuteArbitrary = fc.integer({ min: 0, max: MINUTES_PER_DAY - 1 });
const windowArbitrary = fc.record({ startMinute: minuteArbitrary, endMinute: minuteArbitrary });
const windowsArbitrary = fc.array(windowArbitrary, { maxLength: 4 });

function isCovered(minute: number, windows: TimeWindow[]): boolean {
  return windows.some((window) => isWithinWindow(minute, window));
}

describe('time of day', () => {
  it('round-trips through HH:mm', () => {
    fc.assert(fc.property(minuteArbitrary, (minute) => parseTimeOfDay(toTimeOfDay(minute)) === minute));
  });
});

describe('isWithinWindow', () => {
  it('puts each minute in exactly one of a window and its reverse', () => {
    fc.assert(
      fc.property(windowArbitrary, minuteArbitrary, (window, minute) => {
        fc.pre(window.startMinute !== window.endMinute);
        const reverse = { startMinute: window.endMinute, endMinute: window.startMinute };
        expect(isWithinWindow(minute, window)).toBe(!isWithinWindow(minute, reverse));
      }),
    );
  });
});

describe('mergeWindows', () => {
  it('covers the same minutes as its input', () => {
    fc.assert(
      fc.property(windowsArbitrary, minuteArbitrary, (windows, minute) => {
        expect(isCovered(minute, mergeWindows(windows))).toBe(isCovered(minute, windows));
      }),
    );
  });

  it('returns strictly increasing boundaries', () => {
    fc.assert(
      fc.property(windowsArbitrary, (windows) => {
        const boundaries = mergeWindows(windows).flatMap(({ startMinute, endMinute }) => [
          startMinute,
          endMinute,
        ]);
        expect(boundaries).toEqual([...new Set(boundaries)].sort((a, b) => a - b));
      }),
    );
  });
});

describe('getCoveredMinutes', () => {
  it('equals a count of the covered minutes', () => {
    const allMinutes = Array.from({ length: MINUTES_PER_DAY }, (_, minute) => minute);
    fc.assert(
      fc.property(windowsArbitrary, (windows) => {
        expect(getCoveredMinutes(windows)).toBe(
          allMinutes.filter((minute) => isCovered(minute, windows)).length,
        );
      }),
    );
  });
});

describe('getWindowPeriods', () => {
  const DAYS = [
    ['an ordinary day', 'America/Los_Angeles', '2026-05-20T07:00:00Z'],
    ['a 23 h day', 'Europe/Berlin', '2026-03-29T01:00:00Z'],
    ['a 25 h day', 'Europe/Berlin', '2026-10-25T01:00:00Z'],
    ['a day without a midnight', 'America/Santiago', '2026-09-06T04:00:00Z'],
    ['a day with 23:00 twice', 'America/Santiago', '2026-04-05T03:00:00Z'],
    ['a 30 min shift', 'Australia/Lord_Howe', '2026-04-04T15:00:00Z'],
  ];

  it.each(DAYS)('agrees with the wall clock around %s', (_title, timeZone, transition) => {
    const transitionMs = Date.parse(transition);
    const range = { startMs: transitionMs - DAY_MS, endMs: transitionMs + DAY_MS };
    const nearbyMinute = fc
      .integer({ min: -90, max: 90 })
      .map((offset) => (getMinuteOfDay(transitionMs, timeZone) + offset + MINUTES_PER_DAY) % MINUTES_PER_DAY);
    const boundary = fc.oneof(minuteArbitrary, nearbyMinute);
    const windows = fc.array(fc.record({ startMinute: boundary, endMinute: boundary }), { maxLength: 3 });
    const offsetMin = fc.oneof(fc.integer({ min: -90, max: 90 }), fc.integer({ min: -1440, max: 1439 }));
    fc.assert(
      fc.property(windows, offsetMin, (dailyWindows, offset) => {
        const timeMs = transitionMs + offset * MINUTE_MS;
        const periods = getWindowPeriods(dailyWindows, range, timeZone);
        expect(periods.some(({ startMs, endMs }) => timeMs >= startMs && timeMs < endMs)).toBe(
          isCovered(getMinuteOfDay(timeMs, timeZone), dailyWindows),
        );
      }),
      { numRuns: 300 },
    );
  });

  it.each([
    ['2026-03-28T12:00:00Z', 15],
    ['2026-10-24T12:00:00Z', 17],
  ])('makes 18:00–10:00 in Berlin, from %s, last %i h', (start, expectedHours) => {
    const range = { startMs: Date.parse(start), endMs: Date.parse(start) + DAY_MS };

    const periods = getWindowPeriods([createTimeWindow('18:00', '10:00')], range, 'Europe/Berlin');

    expect(periods.map(({ startMs, endMs }) => (endMs - startMs) / HOUR_MS)).toEqual([expectedHours]);
  });
});

describe('getNextWindowChangeMs', () => {
  const windows = [createTimeWindow('18:00', '10:00')];

  it.each([
    ['2026-05-20T12:00:00Z', '2026-05-20T18:00:00Z'],
    ['2026-05-20T18:00:00Z', '2026-05-21T10:00:00Z'],
  ])('finds the change after %s', (now, expectedChange) => {
    expect(getNextWindowChangeMs(windows, Date.parse(now), 'UTC')).toBe(Date.parse(expectedChange));
  });

  it('returns null when the windows cover the whole day', () => {
    expect(getNextWindowChangeMs([...windows, createTimeWindow('10:00', '18:00')], 0, 'UTC')).toBeNull();
  });
});
