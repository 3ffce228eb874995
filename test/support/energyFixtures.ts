import type { EnergyRecord } from '../../src/domain/energy/energyRecord';
import { createChannel } from './liveRecords';

export const LIGHT = createChannel({ level: 40, ratedWatts: 150 });

/** The default date is the one on which `renderApp` starts. */
export function createRecord(fields: Partial<EnergyRecord> = {}): EnergyRecord {
  return { channelId: 'light1', date: '2026-05-20', kWh: 2, runtimeMin: 600, ...fields };
}
