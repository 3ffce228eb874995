import type { Formatter } from '../../domain/formatter';
import { LOW_KINDS, type ReportEvent } from '../../domain/insights/event';
import { groupEvents, type EventGroup } from '../../domain/insights/eventGroups';
import { convertDifferenceFromCelsius } from '../../domain/temperature';
import { getDurationMs, getTotalDurationMs } from '../../domain/timeRanges';
import {
  capitalizeText,
  describeDay,
  describeDuration,
  describeRepeats,
  describeTime,
  joinWords,
  type TextContext,
} from './describeTime';
import { EVENT_APPEARANCE } from './eventAppearance';

export function formatTemperatureDifference(differenceC: number, formatter: Formatter): string {
  const { temperatureUnit } = formatter.options;
  const difference = convertDifferenceFromCelsius(differenceC, temperatureUnit);
  return `${formatter.formatNumber(difference, 1)} °${temperatureUnit}`;
}

/** Returns text such as "up to 32.6 °C", or null for an event without a peak. */
function describePeak({ kind, reading, peak }: ReportEvent, formatter: Formatter): string | null {
  if (!peak) {
    return null;
  }
  if (kind === 'condensation') {
    return `${formatTemperatureDifference(peak.value, formatter)} from the dew point`;
  }
  return `${LOW_KINDS.has(kind) ? 'down' : 'up'} to ${formatter.formatValueWithUnit(reading, peak.value)}`;
}

/** Returns text such as "Today 12:15 for 35 min". */
export function describeEventTime(event: ReportEvent, context: TextContext): string {
  const start = describeTime(event.startMs, context);
  return `${capitalizeText(start)} for ${describeDuration(getDurationMs(event))}`;
}

export function describeEventPeak(event: ReportEvent, formatter: Formatter): string | undefined {
  const peak = event.kind === 'powerCut' ? 'no sensor recorded anything' : describePeak(event, formatter);
  return peak === null ? undefined : capitalizeText(peak);
}

function getPeakTimeMs({ peak, startMs }: ReportEvent): number {
  return peak?.timeMs ?? startMs;
}

/** Returns text such as "Too warm on 6 afternoons". */
export function describeGroupTitle({ events }: EventGroup, { formatter }: TextContext): string {
  const { title } = EVENT_APPEARANCE[events[0].kind];
  return events.length === 1
    ? title
    : `${title} ${describeRepeats(events.map(getPeakTimeMs), formatter.options.timeZone)}`;
}

function describeConsequences({ events }: EventGroup, formatter: Formatter): string | undefined {
  const phrases = groupEvents(events.flatMap(({ consequences }) => consequences)).map(
    ({ events: [worst] }) => {
      const { kind, reading, peak } = worst;
      const { phrase } = EVENT_APPEARANCE[kind];
      // A temperature can harm the crop by itself, so it is never reported without its value.
      return reading.type === 'Temperature' && peak
        ? `${phrase} (${formatter.formatValueWithUnit(reading, peak.value)})`
        : phrase;
    },
  );
  return phrases.length > 0 ? `Also ${joinWords([...new Set(phrases)])}` : undefined;
}

function describeRepeatedEvents({ events }: EventGroup, context: TextContext): string[] {
  const [worst] = events;
  const totalMs = getTotalDurationMs(events);
  const peak = describePeak(worst, context.formatter);
  const worstText = peak
    ? `Worst ${describeDay(getPeakTimeMs(worst), context)}, ${peak}`
    : `Longest ${describeDay(worst.startMs, context)}, ${describeDuration(getDurationMs(worst))}`;
  return [worstText, `${describeDuration(totalMs)} in total`];
}

/** Returns the lines under a group's title. */
export function listGroupDetails(group: EventGroup, context: TextContext): string[] {
  const [worst] = group.events;
  const lines =
    group.events.length > 1
      ? describeRepeatedEvents(group, context)
      : [describeEventTime(worst, context), describeEventPeak(worst, context.formatter)];
  const [firstLine, ...details] = [...lines, describeConsequences(group, context.formatter)];
  return [firstLine ?? '', details.filter(Boolean).join(' · ')].filter(Boolean);
}
