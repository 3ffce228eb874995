import type { Channel } from '../channel';
import type { Sensor } from '../sensor';
import type { RuleDraft } from './rule';

export type RuleSensor = Omit<Sensor, 'value' | 'updatedAtMs'>;
export type RuleChannel = Pick<Channel, 'id' | 'kind' | 'label' | 'dimmable'>;

/** What a rule can refer to, without live values. Calculated VPD is absent: the controller does not know it. */
export interface Equipment {
  sensors: RuleSensor[];
  channels: RuleChannel[];
}

export function findRuleSensor(
  { sensorId }: Pick<RuleDraft, 'sensorId'>,
  { sensors }: Equipment,
): RuleSensor | undefined {
  return sensors.find(({ id }) => id === sensorId);
}

export function findRuleChannel(
  { channelId }: Pick<RuleDraft, 'channelId'>,
  { channels }: Equipment,
): RuleChannel | undefined {
  return channels.find(({ id }) => id === channelId);
}
