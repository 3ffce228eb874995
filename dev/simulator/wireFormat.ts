import type { Channel } from '../../src/domain/channel';
import type { EnergyRecord } from '../../src/domain/energy/energyRecord';
import type { Profile } from '../../src/domain/profiles/profile';
import type { RuleDraft } from '../../src/domain/rules/rule';
import type { SensorType } from '../../src/domain/sensor';

export interface WireSensor {
  id: string;
  type: SensorType;
  label: string;
  unit: string;
  value: number | null;
  updatedAt: string;
}

export interface WireChannel extends Omit<Channel, 'overrideUntilMs'> {
  overrideUntil: string | null;
}

export interface WireRule extends RuleDraft {
  id: string;
  lastTriggeredAt: string | null;
}

/** The controller's records as it serves them. */
export interface ControllerState {
  sensors: WireSensor[];
  channels: WireChannel[];
  profiles: Profile[];
  rules: WireRule[];
  energy: EnergyRecord[];
}

/** Returns a UTC ISO timestamp with a resolution of one second. */
export function formatTimestamp(epochMs: number): string {
  return `${new Date(epochMs).toISOString().slice(0, -5)}Z`;
}

export function findActiveProfile({ profiles }: Pick<ControllerState, 'profiles'>): Profile | undefined {
  return profiles.find(({ active }) => active);
}
