import { MINUTE_MS } from '../time';

/** A shorter absence continues the visit. */
const MIN_ABSENCE_MS = 30 * MINUTE_MS;

export interface Visit {
  startedAtMs: number;
  /** When the visit before this one ended. Null during the first visit. */
  previousVisitAtMs: number | null;
}

/** Returns `visit` itself while it continues. `lastVisitAtMs` is when the grower was last present. */
export function continueVisit(visit: Visit | undefined, lastVisitAtMs: number | null, nowMs: number): Visit {
  const absenceMs = nowMs - (lastVisitAtMs ?? visit?.startedAtMs ?? nowMs);
  // The absence is negative after the phone's clock was set back.
  if (visit && Math.abs(absenceMs) < MIN_ABSENCE_MS) {
    return visit;
  }
  return { startedAtMs: nowMs, previousVisitAtMs: absenceMs > 0 ? lastVisitAtMs : null };
}
