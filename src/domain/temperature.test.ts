import fc from 'fast-check';

import { roundTo } from './number';
import {
  convertDifferenceFromCelsius,
  convertDifferenceToCelsius,
  convertFromCelsius,
  convertToCelsius,
  TEMPERATURE_UNITS,
} from './temperature';

const celsiusArbitrary = fc.double({ min: -40, max: 80, noNaN: true });
const unitArbitrary = fc.constantFrom(...TEMPERATURE_UNITS);

describe('temperature conversion', () => {
  it.each([
    [-40, -40],
    [0, 32],
    [100, 212],
  ])('converts %i °C to %i °F', (celsius, fahrenheit) => {
    expect(convertFromCelsius(celsius, 'F')).toBeCloseTo(fahrenheit, 10);
  });

  it('round-trips a temperature', () => {
    fc.assert(
      fc.property(celsiusArbitrary, unitArbitrary, (celsius, unit) => {
        expect(convertToCelsius(convertFromCelsius(celsius, unit), unit)).toBeCloseTo(celsius, 10);
      }),
    );
  });

  it('keeps one decimal of °F through storage with two decimals of °C', () => {
    fc.assert(
      fc.property(fc.integer({ min: -400, max: 1760 }), (tenths) => {
        const storedC = roundTo(convertToCelsius(tenths / 10, 'F'), 2);
        expect(roundTo(convertFromCelsius(storedC, 'F'), 1)).toBe(tenths / 10);
      }),
    );
  });
});

describe('temperature difference conversion', () => {
  it('converts −3.6 °F to −2 °C', () => {
    expect(convertDifferenceToCelsius(-3.6, 'F')).toBeCloseTo(-2, 10);
  });

  it('equals the difference of the converted temperatures', () => {
    fc.assert(
      fc.property(celsiusArbitrary, celsiusArbitrary, unitArbitrary, (first, second, unit) => {
        const expected = convertFromCelsius(first, unit) - convertFromCelsius(second, unit);
        expect(convertDifferenceFromCelsius(first - second, unit)).toBeCloseTo(expected, 10);
      }),
    );
  });
});
