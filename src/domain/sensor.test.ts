import { isFaultyValue, isPpfdSensor } from './sensor';

describe('isFaultyValue', () => {
  describe.each([
    ['Temperature', -40, 80],
    ['Humidity', 0, 110],
    ['CO2', 0, 40_000],
  ] as const)('for %s', (type, min, max) => {
    it.each([min, max])('accepts %d', (value) => {
      expect(isFaultyValue(type, value)).toBe(false);
    });

    it.each([min - 0.1, max + 0.1])('flags %d', (value) => {
      expect(isFaultyValue(type, value)).toBe(true);
    });
  });
});

describe('isPpfdSensor', () => {
  it.each([
    ['µmol/m²/s', true],
    ['umol m-2 s-1', true],
    ['PPFD', true],
    ['lux', false],
  ])('for the unit %s is %p', (unit, expected) => {
    expect(isPpfdSensor({ type: 'Light', unit })).toBe(expected);
  });
});
