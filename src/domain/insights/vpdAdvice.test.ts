import fc from 'fast-check';

import { calculateVpd } from '../vpd';
import { calculateLeafVpd, getHumidityRange } from './vpdAdvice';

describe('calculateLeafVpd', () => {
  it('is 1.06 kPa at 24.9 °C and 55 percent with an offset of −2 °C', () => {
    expect(calculateLeafVpd(24.9, 55, -2)).toBeCloseTo(1.06, 2);
  });

  it('is negative for a leaf below the dew point', () => {
    expect(calculateLeafVpd(20, 95, -2)).toBeLessThan(0);
  });
});

describe('getHumidityRange', () => {
  it('returns only humidities that put VPD in range', () => {
    fc.assert(
      fc.property(fc.double({ min: 10, max: 40, noNaN: true }), (temperatureC) => {
        const { min, max } = getHumidityRange(temperatureC, { min: 0.8, max: 1.2 })!;

        expect(calculateVpd(temperatureC, min)).toBeLessThanOrEqual(1.2);
        expect(calculateVpd(temperatureC, max)).toBeGreaterThanOrEqual(0.8);
      }),
    );
  });

  it('returns null when the air is too cold to reach the range', () => {
    expect(getHumidityRange(5, { min: 1.2, max: 1.5 })).toBeNull();
  });
});
