import { MINUTE_MS, type TimeRange } from '../time';
import { getDurationMs, measureOverlapMs, mergeRanges } from '../timeRanges';
import type { EventKind, ReportEvent } from './event';

/** A consequence may cross its own limit before its cause does. */
const LEAD_MS = 30 * MINUTE_MS;
const RECOVERY_MS = 60 * MINUTE_MS;
const MIN_EXPLAINED_SHARE = 0.5;

/** Each kind with its possible causes, the most likely first. A kind is listed before all of its causes. */
const CAUSES: [consequence: EventKind, causes: EventKind[]][] = [
  ['vpdHigh', ['tooWarm', 'tooDry', 'powerCut']],
  ['vpdLow', ['tooHumid', 'tooCold', 'condensation', 'darkness', 'powerCut']],
  ['condensation', ['tooHumid', 'powerCut']],
  ['co2High', ['powerCut']],
  ['co2Low', ['powerCut']],
  ['soilDry', ['powerCut']],
  ['tooDry', ['tooWarm', 'powerCut']],
  ['tooHumid', ['powerCut']],
  ['tooWarm', ['powerCut']],
  ['tooCold', ['darkness', 'powerCut']],
  ['darkness', ['powerCut']],
];

function getInfluenceRange({ kind, startMs, endMs }: ReportEvent): TimeRange {
  return { startMs: kind === 'powerCut' ? startMs : startMs - LEAD_MS, endMs: endMs + RECOVERY_MS };
}

/** Returns a function that finds the first candidate overlapping an event, if together they explain most of it. */
function createCauseFinder(candidates: ReportEvent[]): (event: ReportEvent) => ReportEvent | undefined {
  const influences = candidates.map((cause) => ({ cause, ...getInfluenceRange(cause) }));
  const influenceRanges = mergeRanges(influences);
  return (event) =>
    measureOverlapMs(event, influenceRanges) >= MIN_EXPLAINED_SHARE * getDurationMs(event)
      ? influences.find(({ startMs, endMs }) => startMs < event.endMs && endMs > event.startMs)?.cause
      : undefined;
}

/**
 * Adds each event that another one explains to the `consequences` of that one. It is also kept as an event
 * when its reading has an unexplained event of the same kind, so that their count and worst value are complete.
 */
export function mergeConsequences(events: ReportEvent[]): ReportEvent[] {
  let remainingEvents = events.map<ReportEvent>((event) => ({ ...event, consequences: [] }));
  const listEvents = (kind: EventKind): ReportEvent[] =>
    remainingEvents.filter((event) => event.kind === kind);
  for (const [kind, causeKinds] of CAUSES) {
    const candidates = causeKinds.flatMap(listEvents);
    const findCause = createCauseFinder(candidates);
    // A problem that outlasts its cause needs attention now.
    const findOngoingCause = createCauseFinder(candidates.filter(({ isOngoing }) => isOngoing));
    const unexplainedReadingIds = new Set<string>();
    for (const event of listEvents(kind)) {
      const cause = event.isOngoing ? findOngoingCause(event) : findCause(event);
      if (cause) {
        cause.consequences.push(event, ...event.consequences);
      } else {
        unexplainedReadingIds.add(event.reading.id);
      }
    }
    remainingEvents = remainingEvents.filter(
      (event) => event.kind !== kind || unexplainedReadingIds.has(event.reading.id),
    );
  }
  return remainingEvents;
}
