import { calculateSeverity, type ReportEvent } from './event';
import { getDurationMs } from './rangeOverlap';

/** The events of one kind and one reading. */
export interface EventGroup {
  id: string;
  /** Worst first. */
  events: [ReportEvent, ...ReportEvent[]];
}

/** The furthest from the range first. Events without a range have equal intensities, so the longest is first. */
function compareEvents(a: ReportEvent, b: ReportEvent): number {
  return b.intensity - a.intensity || getDurationMs(b) - getDurationMs(a);
}

/** Returns the groups, the one with the most severe event first. */
export function groupEvents(events: ReportEvent[]): EventGroup[] {
  const groupsById = new Map<string, EventGroup>();
  for (const event of [...events].sort((a, b) => calculateSeverity(b) - calculateSeverity(a))) {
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
