import { getDurationMs } from '../timeRanges';
import { calculateSeverity, LOW_KINDS, type ReportEvent } from './event';

/** The events of one kind and one reading. */
export interface EventGroup {
  id: string;
  /** Worst first. */
  events: [ReportEvent, ...ReportEvent[]];
}

/** The most extreme peak first, and of equal or absent peaks the longest. */
function compareEvents(a: ReportEvent, b: ReportEvent): number {
  const peakDifference = (b.peak?.value ?? 0) - (a.peak?.value ?? 0);
  return (LOW_KINDS.has(a.kind) ? -peakDifference : peakDifference) || getDurationMs(b) - getDurationMs(a);
}

/** Returns the groups, the one with the most severe event first. */
export function groupEvents(events: ReportEvent[]): EventGroup[] {
  const groupsById = new Map<string, EventGroup>();
  const ratedEvents = events.map((event) => ({ event, severity: calculateSeverity(event) }));
  for (const { event } of ratedEvents.sort((a, b) => b.severity - a.severity)) {
    const id = `${event.kind}:${event.reading.id}`;
    const group = groupsById.get(id);
    if (group) {
      group.events.push(event);
    } else {
      groupsById.set(id, { id, events: [event] });
    }
  }
  groupsById.forEach((group) => group.events.sort(compareEvents));
  return [...groupsById.values()];
}
