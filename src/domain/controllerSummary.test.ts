import fc from 'fast-check';

import { MAIN_TENT } from '../../dev/simulator/definitions';
import { assessReadings } from './controllerSummary';
import type { Reading } from './reading';
import { MINUTE_MS } from './time';

/** Its temperature targets are 25 °C from 05:00 to 23:00, otherwise 20 °C. */
const PROFILE = MAIN_TENT.profiles[0]!;
const NOON_MS = Date.parse('2026-05-20T12:00:00Z');

function findProblem(changes: Partial<Reading>, timeZone = 'UTC') {
  const reading: Reading = {
    id: 'air',
    type: 'Temperature',
    label: 'Air',
    unit: '°C',
    reportsFahrenheit: false,
    value: 25,
    updatedAtMs: NOON_MS,
    hasTarget: true,
    calculatedFrom: null,
    ...changes,
  };
  return assessReadings([reading], { profile: PROFILE, polledAtMs: NOON_MS, timeZone })[0]?.problem;
}

describe('assessReadings', () => {
  it.each([
    [22.9, 'low'],
    [23, null],
    [27.04, null],
    [27.1, 'high'],
    [85, 'fault'],
    [null, null],
  ])('assesses %s °C by day as %s', (value, expectedProblem) => {
    expect(findProblem({ value })).toBe(expectedProblem);
  });

  it("uses the night target when it is night in the controller's time zone", () => {
    expect(findProblem({ value: 25 }, 'Pacific/Auckland')).toBe('high');
  });

  it('does not compare a sensor that is not primary with the target', () => {
    expect(findProblem({ value: 35, hasTarget: false })).toBeNull();
  });

  it('never compares an outdated value with the target', () => {
    fc.assert(
      fc.property(fc.double({ min: -40, max: 80, noNaN: true }), (value) => {
        expect(findProblem({ value, updatedAtMs: NOON_MS - 6 * MINUTE_MS })).toBe('outdated');
      }),
    );
  });
});
