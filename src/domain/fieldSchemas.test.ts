import fc from 'fast-check';

import { createNameSchema, findNumberError } from './fieldSchemas';

const LIMITS = { min: 5, max: 720, unit: 'min' };

describe('findNumberError', () => {
  it.each(['5', '720', ' 7,5 ', '7.5'])('accepts "%s"', (text) => {
    expect(findNumberError(text, LIMITS)).toBeNull();
  });

  it.each([
    [' ', 'Enter a number.'],
    ['4,99', 'Enter 5 to 720 min.'],
    ['721', 'Enter 5 to 720 min.'],
    ['1,2,3', 'Use digits only, with one comma or point for decimals.'],
    ['12abc', 'Use digits only, with one comma or point for decimals.'],
  ])('names the cause for "%s"', (text, expected) => {
    expect(findNumberError(text, LIMITS)).toBe(expected);
  });

  it('refuses a fraction in an integer field', () => {
    expect(findNumberError('7,5', { ...LIMITS, isInteger: true })).toBe('Enter a whole number.');
  });

  it('accepts an empty optional field', () => {
    expect(findNumberError('', { ...LIMITS, isOptional: true })).toBeNull();
  });

  it('accepts exactly the integers within the limits', () => {
    fc.assert(
      fc.property(fc.integer({ min: -100, max: 1000 }), (value) => {
        expect(findNumberError(String(value), LIMITS) === null).toBe(value >= 5 && value <= 720);
      }),
    );
  });
});

describe('createNameSchema', () => {
  const schema = createNameSchema(['Main tent']);

  it('trims a name', () => {
    expect(schema.validateSync('  Attic ')).toBe('Attic');
  });

  it('counts an emoji as one of 40 characters', () => {
    expect(schema.isValidSync('🌱'.repeat(40))).toBe(true);
  });

  it('refuses 41 characters', () => {
    expect(() => schema.validateSync('a'.repeat(41))).toThrow('Use at most 40 characters.');
  });

  it('refuses an existing name in other letter case', () => {
    expect(() => schema.validateSync(' MAIN TENT')).toThrow('That name is already in use.');
  });
});
