import * as yup from 'yup';

import { CHANNEL_KINDS, CHANNEL_MODES, type Channel } from '../domain/channel';
import { clampNumber } from '../domain/number';
import {
  createEnumField,
  lenientNumber,
  lenientText,
  lenientTimestamp,
  parseRecords,
  recordFields,
  requiredBoolean,
  requiredNumber,
  requiredText,
  toPhoneTime,
  type ParseContext,
} from './schemaFields';

const channelSchema = yup.object({
  ...recordFields,
  // An unknown kind gets a relay's confirmations, which are the strictest.
  kind: createEnumField(CHANNEL_KINDS, 'Relay'),
  index: requiredNumber,
  label: lenientText,
  on: requiredBoolean,
  level: lenientNumber,
  dimmable: requiredBoolean,
  ratedWatts: lenientNumber,
  mode: requiredText.oneOf(CHANNEL_MODES),
  overrideUntil: lenientTimestamp,
});

export function parseChannels(body: unknown, context: ParseContext): Channel[] {
  return parseRecords(channelSchema, body, context.serial).map(({ overrideUntil, ...channel }) => ({
    ...channel,
    label: channel.label.trim() || `${channel.kind} ${channel.index}`,
    level: channel.level === null ? null : clampNumber(channel.level, 0, 100),
    overrideUntilMs: toPhoneTime(overrideUntil, context),
  }));
}

/** Returns null unless `body` is the record of `channelId`. A write may answer with any JSON, or none. */
export function parseCommandResponse(
  body: unknown,
  channelId: string,
  context: ParseContext,
): Channel | null {
  try {
    return parseChannels([body], context).find(({ id }) => id === channelId) ?? null;
  } catch {
    return null;
  }
}
