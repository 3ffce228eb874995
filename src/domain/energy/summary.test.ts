import fc from 'fast-check';

import { createRecord, LIGHT } from '../../../test/support/energyFixtures';
import type { EnergyRecord } from './energyRecord';
import { getDateRange, listDates } from './period';
import { summarizeEnergy } from './summary';
import type { Usage } from './usage';

const RANGE = getDateRange('2026-05-20', 7);
const CHANNELS = [LIGHT, { ...LIGHT, id: 'unrated', ratedWatts: null }];

const recordLists = fc.array(
  fc.record({
    channelId: fc.constantFrom('light1', 'unrated', 'removed', '__proto__'),
    date: fc.constantFrom(...listDates(getDateRange('2026-05-21', 9))),
    kWh: fc.option(fc.double({ min: 0, max: 50, noNaN: true }), { freq: 2 }),
    runtimeMin: fc.nat(1440),
  }),
  { maxLength: 40, size: 'max' },
);

function summarizeRecords(records: EnergyRecord[]) {
  return summarizeEnergy({ records, range: RANGE, channels: CHANNELS, lightSchedule: [] });
}

function sumKWh(usages: Usage[]): number {
  return usages.reduce((sum, { kWh }) => sum + (kWh ?? 0), 0);
}

describe('summarizeEnergy', () => {
  it('gives the same sum by channel and by date', () => {
    fc.assert(
      fc.property(recordLists, (records) => {
        const { total, channels, days } = summarizeRecords(records);

        expect(sumKWh(channels)).toBeCloseTo(sumKWh([total]), 9);
        expect(sumKWh(days)).toBeCloseTo(sumKWh([total]), 9);
      }),
    );
  });

  it('gives the same total for reordered and repeated records', () => {
    fc.assert(
      fc.property(recordLists, (records) => {
        const { total } = summarizeRecords([...records].reverse().concat(records));

        expect(sumKWh([total])).toBeCloseTo(sumKWh([summarizeRecords(records).total]), 9);
      }),
    );
  });

  it('does not count identical records as a conflict', () => {
    expect(summarizeRecords([createRecord(), createRecord()]).channels[0]?.conflictCount).toBe(0);
  });

  it('prefers the metered one of two records with the same runtime', () => {
    expect(summarizeRecords([createRecord({ kWh: null }), createRecord({ kWh: 0 })]).total.kWh).toBe(0);
  });

  it('orders the channels as the controller does, with removed channels last', () => {
    const records = ['removed', 'unrated', 'light1'].map((channelId) => createRecord({ channelId }));

    const { channels } = summarizeRecords(records);

    expect(channels.map(({ channelId }) => channelId)).toEqual(['light1', 'unrated', 'removed']);
  });

  it('does not estimate a removed channel', () => {
    expect(summarizeRecords([createRecord({ channelId: 'removed', kWh: null })]).total.kWh).toBeNull();
  });

  it('counts an unrated channel that did not run as 0 kWh', () => {
    const { total } = summarizeRecords([createRecord({ channelId: 'unrated', kWh: null, runtimeMin: 0 })]);

    expect(total).toMatchObject({ kWh: 0, entryCounts: { unknown: 0 } });
  });
});
