import type { Channel } from '../../domain/channel';
import type { ChannelOutput } from '../../domain/override';
import { getLightWindows, isDayPeriod } from '../../domain/profiles/lightSchedule';
import type { Profile } from '../../domain/profiles/profile';
import { MINUTE_MS } from '../../domain/time';
import { getNextWindowChangeMs } from '../../domain/timeWindow';

/** A question that the grower answers before a command is sent. */
export type ChannelPrompt =
  | { type: 'relayTime' | 'darkPeriod' | 'unknownSchedule'; output: ChannelOutput }
  /** The override would still be running when the dark period starts. */
  | { type: 'darkPeriodAhead'; output: ChannelOutput; darkStartMs: number }
  | { type: 'changeTime' };

interface PromptContext {
  /** Undefined while the profiles are not loaded, and null when none is active. */
  profile: Profile | null | undefined;
  overrideMin: number;
  nowMs: number;
  timeZone: string;
}

/** Returns the question to ask before `channel` is set to `output`, or null when there is none. */
export function findOutputPrompt(
  channel: Channel,
  output: ChannelOutput,
  { profile, overrideMin, nowMs, timeZone }: PromptContext,
): ChannelPrompt | null {
  // A level change on an automatic channel starts an override too, which keeps it running.
  const startsOverrideOn = output.on && !(channel.on && channel.mode === 'Manual');
  if (!startsOverrideOn) {
    return null;
  }
  if (channel.kind === 'Relay') {
    return { type: 'relayTime', output };
  }
  if (channel.kind !== 'Light' || profile === null) {
    return null;
  }
  if (profile === undefined) {
    return { type: 'unknownSchedule', output };
  }
  if (!isDayPeriod(profile.lightSchedule, nowMs, timeZone)) {
    return { type: 'darkPeriod', output };
  }
  const darkStartMs = getNextWindowChangeMs(getLightWindows(profile.lightSchedule), nowMs, timeZone);
  return darkStartMs !== null && darkStartMs < nowMs + overrideMin * MINUTE_MS
    ? { type: 'darkPeriodAhead', output, darkStartMs }
    : null;
}
