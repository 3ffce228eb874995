import type { History } from '../history/history';
import type { Reading } from '../reading';
import { HOUR_MS, type TimeRange } from '../time';

export type EventKind =
  | 'tooWarm'
  | 'tooCold'
  | 'tooHumid'
  | 'tooDry'
  | 'vpdHigh'
  | 'vpdLow'
  | 'co2High'
  | 'co2Low'
  | 'soilWet'
  | 'soilDry'
  | 'lightLeak'
  | 'darkness'
  | 'condensation'
  | 'powerCut';

/** Kinds whose peak is the lowest value. */
export const LOW_KINDS: ReadonlySet<EventKind> = new Set([
  'tooCold',
  'tooDry',
  'vpdLow',
  'co2Low',
  'soilDry',
  'condensation',
]);

export interface RecordedReading {
  reading: Reading;
  /** `missingRanges` are the parts that could not be downloaded. `gaps` includes them. */
  history: History & { missingRanges: TimeRange[] };
}

export interface Peak {
  timeMs: number;
  value: number;
}

export interface ReportEvent extends TimeRange {
  kind: EventKind;
  /** The reading whose chart shows the event. */
  reading: Reading;
  /** Null for darkness and a power cut. For condensation, the value is the distance to the dew point in °C. */
  peak: Peak | null;
  /** Comparable across kinds. A temperature 2 °C outside its range is 1. */
  intensity: number;
  isOngoing: boolean;
  /** The events that this one explains. */
  consequences: ReportEvent[];
}

/** The intensity of an event that has no target range. */
export const INCIDENT_INTENSITY = 3;

/** Grows with intensity and, more slowly, with duration. A cause is as severe as its worst consequence. */
export function calculateSeverity({ startMs, endMs, intensity, consequences }: ReportEvent): number {
  return Math.max(intensity * Math.sqrt((endMs - startMs) / HOUR_MS), ...consequences.map(calculateSeverity));
}
