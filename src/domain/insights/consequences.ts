import { mergeRanges } from '../history/timeRanges';
import { MINUTE_MS, type TimeRange } from '../time';
import type { EventKind, ReportEvent } from './event';
import { getDurationMs, measureOverlapMs } from './rangeOverlap';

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

/** Returns the first of `candidates` that overlaps `event`, if together they explain most of it. */
function findCause(event: ReportEvent, candidates: ReportEvent[]): ReportEvent | undefined {
  const causes = candidates.filter(
    (cause) =>
      measureOverlapMs(event, [getInfluenceRange(cause)]) > 0 &&
      // A problem that outlasts its cause needs attention now.
      (cause.isOngoing || !event.isOngoing),
  );
  const explainedMs = measureOverlapMs(event, mergeRanges(causes.map(getInfluenceRange)));
  return explainedMs >= MIN_EXPLAINED_SHARE * getDurationMs(event) ? causes[0] : undefined;
}

/** Moves each event that another one explains into the `consequences` of that one. */
export function mergeConsequences(events: ReportEvent[]): ReportEvent[] {
  const remainingEvents = new Set(events.map((event) => ({ ...event })));
  const listEvents = (kind: EventKind): ReportEvent[] =>
    [...remainingEvents].filter((event) => event.kind === kind);
  for (const [kind, causeKinds] of CAUSES) {
    const candidates = causeKinds.flatMap(listEvents);
    for (const event of listEvents(kind)) {
      const cause = findCause(event, candidates);
      if (cause) {
        cause.consequences = [...cause.consequences, event, ...event.consequences];
        remainingEvents.delete(event);
      }
    }
  }
  return [...remainingEvents];
}
