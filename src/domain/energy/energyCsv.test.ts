import { createFormatter } from '../../../test/support/createFormatter';
import { createRecord, LIGHT } from '../../../test/support/energyFixtures';
import type { Channel } from '../channel';
import { createEnergyCsv } from './energyCsv';
import type { EnergyRecord } from './energyRecord';
import { getDateRange } from './period';
import { summarizeEnergy } from './summary';

function getFirstRow(record: EnergyRecord, channel: Channel, energyPrice: number | null = 0.3) {
  const range = getDateRange(record.date, 1);
  const summary = summarizeEnergy({ records: [record], range, channels: [channel], lightSchedule: [] });
  return createEnergyCsv(summary, { energyPrice, currency: 'EUR' }, createFormatter()).split('\r\n')[1];
}

describe('createEnergyCsv', () => {
  it('keeps the label =1+1 as text', () => {
    expect(getFirstRow(createRecord(), { ...LIGHT, label: '=1+1' })).toContain(",'=1+1,");
  });

  it('leaves the cost empty without a price', () => {
    expect(getFirstRow(createRecord(), LIGHT, null)).toBe('2026-05-20,Light 1,600,2,,metered,,');
  });

  it('leaves an unknown figure empty', () => {
    expect(getFirstRow(createRecord({ channelId: 'fan9', kWh: null }), LIGHT)).toBe(
      '2026-05-20,fan9 (removed),600,,,unknown,,',
    );
  });
});
