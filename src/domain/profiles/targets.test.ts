import { createProfileDraft } from '../../../test/support/liveRecords';
import { getRangePosition, getTargetRange } from './targets';

describe('getTargetRange', () => {
  it.each([
    ['Temperature', 'day', { min: 23, target: 25, max: 27 }],
    ['Temperature', 'night', { min: 18, target: 20, max: 22 }],
    ['Humidity', 'day', { min: 58, target: 63, max: 68 }],
    ['Humidity', 'night', { min: 50, target: 55, max: 60 }],
    ['CO2', 'day', { min: 600, target: 800, max: 1000 }],
    ['CO2', 'night', null],
    ['VPD', 'night', { min: 0.8, target: null, max: 1.2 }],
    ['SoilMoisture', 'day', { min: 35, target: null, max: 65 }],
    ['Light', 'day', null],
  ] as const)('returns the %s range by %s', (type, period, expected) => {
    expect(getTargetRange(type, createProfileDraft(), period === 'day')).toEqual(expected);
  });

  it('has no floating-point error in its limits', () => {
    expect(getTargetRange('Temperature', createProfileDraft({ tempDayC: 17.1 }), true)?.min).toBe(15.1);
  });
});

describe('getRangePosition', () => {
  it.each([
    [0.79, 'low'],
    [0.8, 'inRange'],
    [1.2, 'inRange'],
    [1.21, 'high'],
  ])('rates %d against 0.8 to 1.2 as %s', (value, expected) => {
    expect(getRangePosition(value, { min: 0.8, max: 1.2 })).toBe(expected);
  });
});
