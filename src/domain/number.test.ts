import fc from 'fast-check';

import { parseDecimal, roundTo } from './number';

describe('parseDecimal', () => {
  it('reads a number with either separator and surrounding spaces', () => {
    fc.assert(
      fc.property(fc.integer({ min: -1e7, max: 1e7 }), fc.constantFrom('.', ','), (hundredths, separator) => {
        const value = hundredths / 100;
        expect(parseDecimal(` ${String(value).replace('.', separator)} `)).toBe(value);
      }),
    );
  });

  it.each(['', ' ', '-', ',', '1,2,3', '1.2,3', '12abc', '1 2', '1e3', '0x10', 'Infinity', '9'.repeat(400)])(
    'refuses the text at index %#',
    (text) => {
      expect(parseDecimal(text)).toBeNull();
    },
  );

  it('returns null or a finite number for any text', () => {
    fc.assert(fc.property(fc.string({ unit: 'binary' }), (text) => Number.isFinite(parseDecimal(text) ?? 0)));
  });
});

describe('roundTo', () => {
  it('changes a value by at most half of the last decimal', () => {
    fc.assert(
      fc.property(fc.double({ min: -1e4, max: 1e4, noNaN: true }), (value) => {
        expect(Math.abs(roundTo(value, 2) - value)).toBeLessThan(0.005 + 1e-9);
      }),
    );
  });

  it('never returns negative zero', () => {
    expect(roundTo(-0.001, 1)).toBe(0);
  });
});
