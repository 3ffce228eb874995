import fc from 'fast-check';
import { parse } from 'papaparse';

import { createFormatter } from '../../test/support/createFormatter';
import { createCsv } from './csv';

const ENGLISH = createFormatter();
const GERMAN = createFormatter({ locale: 'de-DE' });

const parseRows = (csv: string) => parse<string[]>(csv, { delimiter: ',', newline: '\r\n' }).data;

describe('createCsv', () => {
  it.each(['=1+1', '+1', '-1+1', '@SUM(A1)', ' =1+1', '=1+1\nrest'])(
    'keeps %j as text in the header and in a row',
    (text) => {
      expect(parseRows(createCsv([text], [[text]], ENGLISH))).toEqual([[`'${text}`], [`'${text}`]]);
    },
  );

  it('starts no cell with a formula, whichever separator a spreadsheet splits at', () => {
    const text = fc.string({ unit: fc.constantFrom(...'a =+-@,;"\t\r\n') });

    fc.assert(
      fc.property(text, fc.constantFrom(ENGLISH, GERMAN), (label, formatter) => {
        const csv = createCsv(['A', 'B'], [[label, label]], formatter);

        expect(csv).not.toMatch(/[,;\t\r\n][ "]*[=+\-@]/);
      }),
    );
  });

  it('keeps a negative number a number', () => {
    expect(createCsv(['Value'], [[-2.5]], ENGLISH)).toMatch(/\r\n-2\.5$/);
  });

  it('writes semicolons and decimal commas for a decimal-comma locale', () => {
    expect(createCsv(['A', 'B'], [['No. 1', -1234.5]], GERMAN)).toBe('\uFEFFA;B\r\nNo. 1;-1234,5');
  });

  it('removes floating-point noise', () => {
    expect(createCsv(['Value'], [[0.1 + 0.2]], ENGLISH)).toMatch(/\r\n0\.3$/);
  });

  it('writes null as an empty cell', () => {
    expect(createCsv(['A', 'B'], [[null, 0]], ENGLISH)).toMatch(/\r\n,0$/);
  });

  it('starts with a byte order mark', () => {
    expect(createCsv(['CO₂ (ppm)'], [], ENGLISH)).toBe('\uFEFFCO₂ (ppm)');
  });

  it('keeps any text within its cell', () => {
    const text = fc.string({ unit: fc.constantFrom(...'a,"\n\r;°') });

    fc.assert(
      fc.property(text, (suffix) => {
        const csv = createCsv(['A', 'B'], [[`a${suffix}`, 1]], ENGLISH);

        expect(parseRows(csv)[1]).toEqual([`a${suffix}`, '1']);
      }),
    );
  });
});
