import type { Channel } from '../../domain/channel';
import type { ConnectionStatus } from '../../domain/connection';
import { assessReadings, type AssessedReading, type ReadingProblem } from '../../domain/controllerSummary';
import type { Formatter } from '../../domain/formatter';
import { describeOutput, getChannelOutput } from '../../domain/override';
import { getValidValue } from '../../domain/sensor';
import { MINUTE_MS } from '../../domain/time';
import { useController, useFormatter } from '../../state/ControllerScope';
import { useLiveState, useReadings } from '../../state/liveHooks';
import { useActiveProfile } from '../../state/queries/profiles';
import { useNow } from '../../state/useNow';
import type { TagTone } from '../../ui/Tag';
import { CONNECTION_BADGES } from './ConnectionBadge';

const CLIMATE_TYPES = ['Temperature', 'Humidity', 'VPD'] as const;
const MAX_FLAG_COUNT = 6;

const PROBLEM_FLAGS: Record<ReadingProblem, { suffix: string; tone: TagTone }> = {
  low: { suffix: 'low', tone: 'warning' },
  high: { suffix: 'high', tone: 'warning' },
  fault: { suffix: 'faulty', tone: 'danger' },
  outdated: { suffix: 'outdated', tone: 'textMuted' },
};

interface Flag {
  label: string;
  tone: TagTone;
}

interface ClimateValue {
  type: (typeof CLIMATE_TYPES)[number];
  text: string;
  isLive: boolean;
}

export interface SummaryModel {
  name: string;
  status: ConnectionStatus;
  /** Empty until a poll has succeeded. */
  climateValues: ClimateValue[];
  /** Running overrides and readings with a problem. */
  flags: Flag[];
  /** Null while the controller is Online. */
  lastSeenText: string | null;
}

function getClimateValues(
  readings: AssessedReading[],
  isOnline: boolean,
  formatter: Formatter,
): ClimateValue[] {
  return CLIMATE_TYPES.flatMap((type) => {
    const reading = readings.find((candidate) => candidate.type === type && candidate.hasTarget);
    if (!reading) {
      return [];
    }
    const text = formatter.formatValueWithUnit(reading, getValidValue(reading));
    return { type, text, isLive: isOnline && reading.problem !== 'outdated' };
  });
}

function getFlags(readings: AssessedReading[], channels: Channel[], isOnline: boolean): Flag[] {
  const overrideFlags = channels
    .filter(({ mode }) => mode === 'Manual')
    // A relay may be a pump, so it comes first.
    .sort((first, second) => Number(second.kind === 'Relay') - Number(first.kind === 'Relay'))
    .map<Flag>((channel) => ({
      label: `${channel.label} manually ${describeOutput(getChannelOutput(channel))}`,
      tone: 'warning',
    }));
  const readingFlags = readings.flatMap<Flag>(({ label, problem }) =>
    problem ? { label: `${label} ${PROBLEM_FLAGS[problem].suffix}`, tone: PROBLEM_FLAGS[problem].tone } : [],
  );
  const flags = [...overrideFlags, ...readingFlags];
  const hiddenCount = flags.length - MAX_FLAG_COUNT;
  const shownFlags: Flag[] =
    hiddenCount > 1
      ? [...flags.slice(0, MAX_FLAG_COUNT), { label: `${hiddenCount} more`, tone: 'warning' }]
      : flags;
  return isOnline ? shownFlags : shownFlags.map(({ label }) => ({ label, tone: 'textMuted' }));
}

export function useSummaryModel(): SummaryModel {
  const { name, timeZone } = useController();
  const formatter = useFormatter();
  const nowMs = useNow(MINUTE_MS);
  const status = useLiveState((state) => state.status);
  const channels = useLiveState((state) => state.channels);
  const lastSeenAtMs = useLiveState((state) => state.lastSeenAtMs);
  const profile = useActiveProfile() ?? null;
  const readings = assessReadings(useReadings(), { profile, timeZone, polledAtMs: lastSeenAtMs ?? nowMs });
  const isOnline = status === 'Online';
  const lastSeenText =
    lastSeenAtMs === null ? 'No readings yet' : `Last seen ${formatter.formatTimestamp(lastSeenAtMs, nowMs)}`;
  return {
    name,
    status,
    climateValues: getClimateValues(readings, isOnline, formatter),
    flags: getFlags(readings, channels, isOnline),
    lastSeenText: isOnline ? null : lastSeenText,
  };
}

/** Returns the text for screen readers, which cannot see that a value is grey. */
export function describeSummary({ name, status, climateValues, flags, lastSeenText }: SummaryModel): string {
  const parts = [
    name,
    CONNECTION_BADGES[status].label,
    lastSeenText,
    ...climateValues.map(({ type, text, isLive }) => `${type} ${text}${isLive ? '' : ' (not live)'}`),
    ...flags.map(({ label }) => label),
  ];
  return parts.filter(Boolean).join(', ');
}
