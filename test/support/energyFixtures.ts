import type { Channel } from '../../src/domain/channel';
import type { EnergyRecord } from '../../src/domain/energyRecord';

export const LIGHT: Channel = {
  id: 'light1',
  kind: 'Light',
  index: 1,
  label: 'Light 1',
  on: true,
  level: 40,
  dimmable: true,
  ratedWatts: 150,
  mode: 'Profile',
  overrideUntilMs: null,
};

/** The default date is the one on which `renderApp` starts. */
export function createRecord(fields: Partial<EnergyRecord> = {}): EnergyRecord {
  return { channelId: 'light1', date: '2026-05-20', kWh: 2, runtimeMin: 600, ...fields };
}
