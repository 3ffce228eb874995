import fc from 'fast-check';
import { parse } from 'papaparse';

import { createCsv } from './csv';

const parseRows = (csv: string) => parse<string[]>(csv, { delimiter: ',', newline: '\r\n' }).data;

describe('createCsv', () => {
  it.each(['=1+1', '+1', '-1+1', '@SUM(A1)', ' =1+1', '=1+1\nrest', '\t=1'])(
    'keeps %j as text in the header and in a row',
    (text) => {
      expect(parseRows(createCsv([text], [[text]]))).toEqual([[`'${text}`], [`'${text}`]]);
    },
  );

  it('keeps a negative number a number', () => {
    expect(createCsv(['Value'], [[-2.5]])).toMatch(/\r\n-2\.5$/);
  });

  it('writes null as an empty cell', () => {
    expect(createCsv(['A', 'B'], [[null, 0]])).toMatch(/\r\n,0$/);
  });

  it('starts with a byte order mark', () => {
    expect(createCsv(['CO₂ (ppm)'], [])).toBe('\uFEFFCO₂ (ppm)');
  });

  it('keeps any text within its cell', () => {
    const text = fc.string({ unit: fc.constantFrom('a', ',', '"', '\n', '\r', ';', '°') });

    fc.assert(
      fc.property(text, (suffix) => {
        expect(parseRows(createCsv(['A', 'B'], [[`a${suffix}`, 1]]))[1]).toEqual([`a${suffix}`, '1']);
      }),
    );
  });
});
