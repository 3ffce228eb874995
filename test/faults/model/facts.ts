import type { Channel } from '../../../src/domain/channel';
import type { Profile } from '../../../src/domain/profiles/profile';
import type { RuleDraft } from '../../../src/domain/rules/rule';

/** Comparable values by subject, such as `channel light1`. The app's and the simulator's records give the same. */
export type Facts = Map<string, string>;

export type NamedRecord = (Profile | RuleDraft) & { id: string };

export const ACTIVE_PROFILE_SUBJECT = 'active profile';

export function getChannelSubject(id: string): string {
  return `channel ${id}`;
}

export function getRecordSubject(name: string): string {
  return `record ${name}`;
}

function describeChannel({ label, on, level, mode }: Omit<Channel, 'overrideUntilMs'>): string {
  return `${label}: on ${on}, level ${level}, ${mode}`;
}

/** Returns the field that every save sets to a new value. */
function getRevision(record: NamedRecord): number {
  return 'co2Target' in record ? record.co2Target : record.cooldownMin;
}

export function listChannelFacts(channels: Omit<Channel, 'overrideUntilMs'>[]): Facts {
  return new Map(channels.map((channel) => [getChannelSubject(channel.id), describeChannel(channel)]));
}

export function listRecordFacts(records: NamedRecord[]): Facts {
  const facts = new Map(records.map((record) => [getRecordSubject(record.name), `${getRevision(record)}`]));
  const activeProfile = records.find((record) => 'active' in record && record.active);
  return activeProfile ? facts.set(ACTIVE_PROFILE_SUBJECT, activeProfile.name) : facts;
}
