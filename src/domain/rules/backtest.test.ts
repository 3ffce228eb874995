import fc from 'fast-check';

import { createRule } from '../../../test/support/ruleFixtures';
import { createMinuteRange, createRegularSeries, createSeries } from '../../../test/support/series';
import { createHistory } from '../history/history';
import type { Series } from '../history/series';
import { MINUTE_MS } from '../time';
import { mergeCloseRuns, runBacktest } from './backtest';
import type { Rule } from './rule';

/** Returns `[startMinute, endMinute]` pairs for a rule whose condition is humidity > 70. */
function getRuns(overrides: Partial<Rule>, series: Series, endMinute: number, timeZone = 'UTC') {
  const history = createHistory(series, 'Humidity', createMinuteRange(0, endMinute));
  const runs = runBacktest(createRule(overrides), history, timeZone);
  return runs.map(({ startMs, endMs }) => [startMs / MINUTE_MS, endMs / MINUTE_MS]);
}

/** Above 70 in minutes [5, 10) and [20, 40); equal to 70 in [10, 15). */
const TWO_PEAKS = createRegularSeries([60, 80, 70, 60, 80, 80, 80, 80, 60, 60], 5);

it.each<[string, Partial<Rule>, number[][]]>([
  [
    'runs while the condition is met',
    {},
    [
      [5, 10],
      [20, 40],
    ],
  ],
  [
    'includes an equal value for >=',
    { operator: '>=' },
    [
      [5, 15],
      [20, 40],
    ],
  ],
  [
    'starts between samples when the hold time ends there',
    { holdSec: 30 },
    [
      [5.5, 10],
      [20.5, 40],
    ],
  ],
  ['skips a peak that is shorter than the hold time', { holdSec: 360 }, [[26, 40]]],
  [
    'runs for the whole duration',
    { durationMin: 12 },
    [
      [5, 17],
      [20, 32],
      [32, 44],
    ],
  ],
  [
    'starts the cooldown at the end of a run',
    { durationMin: 2, cooldownMin: 14 },
    [
      [5, 7],
      [21, 23],
      [37, 39],
    ],
  ],
  ['runs only within the active hours', { activeFrom: '00:22', activeTo: '00:33' }, [[22, 33]]],
  ['supports active hours across midnight', { activeFrom: '23:00', activeTo: '00:08' }, [[5, 8]]],
  ['cuts a run off at the end of the history', { durationMin: 600 }, [[5, 50]]],
  ['has no runs when the condition is never met', { threshold: 80 }, []],
])('%s', (_title, overrides, expected) => {
  expect(getRuns(overrides, TWO_PEAKS, 50)).toEqual(expected);
});

it('reads the active hours in the time zone of the controller', () => {
  expect(getRuns({ activeFrom: '09:00', activeTo: '09:15' }, TWO_PEAKS, 50, 'Asia/Tokyo')).toEqual([[5, 10]]);
});

describe('with a gap from minute 15 to 60', () => {
  const series = createSeries([0, 5, 10, 60, 65, 70].map((minute) => [minute, 80]));

  it('ends a run without a duration at the gap', () => {
    expect(getRuns({}, series, 75)).toEqual([
      [0, 15],
      [60, 75],
    ]);
  });

  it('restarts the hold time after the gap', () => {
    expect(getRuns({ holdSec: 1200 }, series, 75)).toEqual([]);
  });

  it('starts no run in the gap', () => {
    expect(getRuns({ durationMin: 20 }, series, 75)).toEqual([
      [0, 20],
      [60, 75],
    ]);
  });
});

it('does not trigger on a sensor fault', () => {
  expect(getRuns({}, createRegularSeries([60, 255, 60]), 3)).toEqual([]);
});

it('has no runs without samples', () => {
  expect(getRuns({}, createSeries([]), 60)).toEqual([]);
});

/** An independent model that scans one value per minute and jumps over each run and its cooldown. */
function calculateExpectedRuns(
  values: number[],
  holdMin: number,
  durationMin: number | null,
  cooldownMin: number,
) {
  const runs = [];
  let minute = holdMin;
  while (minute < values.length) {
    const startMinute = minute;
    if (values.slice(startMinute - holdMin, startMinute + 1).every((value) => value > 70)) {
      const dropMinute = [...values, 0].findIndex((value, index) => index > startMinute && value <= 70);
      const endMinute = durationMin === null ? dropMinute : startMinute + durationMin;
      runs.push([startMinute, Math.min(endMinute, values.length)]);
      minute = endMinute + cooldownMin;
    } else {
      minute += 1;
    }
  }
  return runs;
}

it('matches an independent model for any hold time, duration and cooldown', () => {
  const samples = fc.array(fc.constantFrom(70, 71, 90, 95), { minLength: 2, maxLength: 200, size: 'max' });
  const duration = fc.option(fc.integer({ min: 1, max: 15 }));

  fc.assert(
    fc.property(samples, fc.nat(5), duration, fc.nat(15), (values, holdMin, durationMin, cooldownMin) => {
      const rule = { holdSec: holdMin * 60, durationMin, cooldownMin };

      expect(getRuns(rule, createRegularSeries(values), values.length)).toEqual(
        calculateExpectedRuns(values, holdMin, durationMin, cooldownMin),
      );
    }),
  );
});

it('merges only the runs that are within the separation', () => {
  const runs = [createMinuteRange(0, 1), createMinuteRange(2, 3), createMinuteRange(8, 9)];

  expect(mergeCloseRuns(runs, 4 * MINUTE_MS)).toEqual([createMinuteRange(0, 3), createMinuteRange(8, 9)]);
});
