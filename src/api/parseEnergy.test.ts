import fc from 'fast-check';

import { parseEnergy } from './parseEnergy';
import { RequestError } from './requestError';

const RANGE = { firstDate: '2026-05-19', lastDate: '2026-05-20' };
const RECORD = { channelId: 'light1', date: '2026-05-20', kWh: 0, runtimeMin: 60 };

describe('parseEnergy', () => {
  it('keeps only the dates of the inclusive range', () => {
    const body = [18, 19, 20, 21].map((day) => ({ ...RECORD, date: `2026-05-${day}` }));

    expect(parseEnergy(body, RANGE).map(({ date }) => date)).toEqual(['2026-05-19', '2026-05-20']);
  });

  it('reads a kWh of 0 as metered', () => {
    expect(parseEnergy([RECORD], RANGE)).toEqual([RECORD]);
  });

  it.each([null, undefined, 'n/a'])('reads a kWh of %s as unmetered', (kWh) => {
    expect(parseEnergy([{ ...RECORD, kWh }], RANGE)).toEqual([{ ...RECORD, kWh: null }]);
  });

  it.each([{ channelId: '' }, { date: '20.05.2026' }, { kWh: -1 }, { runtimeMin: -1 }, { runtimeMin: '60' }])(
    'rejects a record with %j',
    (fields) => {
      expect(() => parseEnergy([{ ...RECORD, ...fields }], RANGE)).toThrow(RequestError);
    },
  );

  it('rejects an arbitrary JSON item with a RequestError', () => {
    fc.assert(
      fc.property(fc.jsonValue(), (item) => {
        expect(() => parseEnergy([item], RANGE)).toThrow(RequestError);
      }),
    );
  });
});
