import { OVERRIDE_MINUTES, type Channel, type ChannelCommand } from './channel';
import { formatDuration, type Formatter } from './formatter';
import { clampNumber } from './number';
import { MINUTE_MS } from './time';

export interface ChannelOutput {
  on: boolean;
  /** Ignored for a channel that is not dimmable. */
  level: number | null;
}

export function createOverrideCommand(
  { dimmable }: Channel,
  { on, level }: ChannelOutput,
  overrideMin: number,
): ChannelCommand {
  return { type: 'override', on, level: dimmable ? level : null, overrideMin };
}

/** Returns the duration for a change to `output`. A level change keeps the end of a running override. */
export function getOverrideMinutes(
  channel: Channel,
  output: ChannelOutput,
  { defaultMin, nowMs }: { defaultMin: number; nowMs: number },
): number {
  const { mode, on, overrideUntilMs } = channel;
  if (mode !== 'Manual' || on !== output.on || overrideUntilMs === null || overrideUntilMs <= nowMs) {
    return defaultMin;
  }
  return clampNumber(
    Math.round((overrideUntilMs - nowMs) / MINUTE_MS),
    OVERRIDE_MINUTES.min,
    OVERRIDE_MINUTES.max,
  );
}

/** Returns text such as "Until 15:02 · 60 min left". */
export function describeOverrideEnd(
  { overrideUntilMs }: Channel,
  nowMs: number,
  formatter: Formatter,
): string {
  if (overrideUntilMs === null) {
    return 'Until you release it';
  }
  if (overrideUntilMs <= nowMs) {
    return `Was due to end ${formatter.formatTimestamp(overrideUntilMs, nowMs)}`;
  }
  const remainingMin = Math.max(1, Math.round((overrideUntilMs - nowMs) / MINUTE_MS));
  const remainingText = remainingMin <= 90 ? `${remainingMin} min` : formatDuration(remainingMin);
  return `Until ${formatter.formatTime(overrideUntilMs)} · ${remainingText} left`;
}

/** Returns text such as "on at 40 %" or "off". */
export function describeOutput({ on, level }: ChannelOutput): string {
  if (!on) {
    return 'off';
  }
  return level === null ? 'on' : `on at ${Math.round(level)} %`;
}

export function getChannelOutput({ on, level, dimmable }: Channel): ChannelOutput {
  return { on, level: dimmable ? level : null };
}
