import fc from 'fast-check';

import { calculateSaturationPressure, calculateVpd } from './vpd';

const temperatureC = fc.double({ min: -40, max: 80, noNaN: true });
const humidity = fc.double({ min: 0, max: 110, noNaN: true });

describe('calculateSaturationPressure', () => {
  it.each([
    [5, 0.8726],
    [15, 1.7056],
    [20, 2.3388],
    [25, 3.169],
    [30, 4.2455],
    [40, 7.3814],
  ])('is within 0.1 percent of the CRC Handbook at %d °C', (temperature, expectedKpa) => {
    expect(Math.abs(calculateSaturationPressure(temperature) / expectedKpa - 1)).toBeLessThan(0.001);
  });
});

describe('calculateVpd', () => {
  it.each([
    [25, 60, 1.27],
    [24.9, 55, 1.42],
  ])('converts %d °C and %d percent to %d kPa', (temperature, humidityPercent, expectedKpa) => {
    expect(calculateVpd(temperature, humidityPercent)).toBeCloseTo(expectedKpa, 2);
  });

  it('is 0 above 100 % humidity', () => {
    expect(calculateVpd(25, 104)).toBe(0);
  });

  it('never rises with humidity', () => {
    fc.assert(
      fc.property(temperatureC, humidity, humidity, (temperature, first, second) => {
        expect(calculateVpd(temperature, Math.max(first, second))).toBeLessThanOrEqual(
          calculateVpd(temperature, Math.min(first, second)),
        );
      }),
    );
  });
});
