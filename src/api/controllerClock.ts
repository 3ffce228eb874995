import type { Sensor } from '../domain/sensor';
import { MINUTE_MS } from '../domain/time';

/** A smaller difference between the two clocks is not corrected. */
export const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;
const EARLIEST_PLAUSIBLE_MS = Date.UTC(2020, 0, 1);
/** After a longer pause, a newer timestamp may come from a sensor that has since stopped reporting. */
const MAX_CONSECUTIVE_POLL_GAP_MS = MINUTE_MS;

interface Observation {
  controllerTimeMs: number;
  phoneTimeMs: number;
}

/** Estimates the offset of a controller's clock from its sensors' timestamps. */
export class ControllerClock {
  /** Phone time minus controller time. */
  offsetMs = 0;
  private previousPoll: Observation | null = null;
  /** By sensor id: its latest timestamp, and when the phone first saw that timestamp. */
  private firstObservations = new Map<string, Observation>();

  /** Updates the offset, and returns `sensors` with timestamps on the phone's clock. */
  synchronize(sensors: Sensor[], nowMs: number): Sensor[] {
    const timestamps = sensors.flatMap(({ updatedAtMs }) => updatedAtMs ?? []);
    if (timestamps.length > 0) {
      this.updateOffset({ controllerTimeMs: Math.max(...timestamps), phoneTimeMs: nowMs });
    }
    return sensors.map((sensor) => ({ ...sensor, updatedAtMs: this.convertTimestamp(sensor, nowMs) }));
  }

  private updateOffset(poll: Observation): void {
    const { controllerTimeMs, phoneTimeMs } = poll;
    const skewMs = phoneTimeMs - controllerTimeMs;
    const correctedTimeMs = controllerTimeMs + this.offsetMs;
    const isFuture = correctedTimeMs > phoneTimeMs + MAX_CLOCK_SKEW_MS;
    const isBehind = correctedTimeMs < phoneTimeMs - MAX_CLOCK_SKEW_MS && this.isAdvancing(poll);

    if (Math.abs(skewMs) <= MAX_CLOCK_SKEW_MS) {
      this.offsetMs = 0;
    } else if (isFuture || isBehind || correctedTimeMs < EARLIEST_PLAUSIBLE_MS) {
      this.offsetMs = skewMs;
    }
    this.previousPoll = poll;
  }

  private isAdvancing({ controllerTimeMs, phoneTimeMs }: Observation): boolean {
    return (
      this.previousPoll !== null &&
      controllerTimeMs > this.previousPoll.controllerTimeMs &&
      phoneTimeMs - this.previousPoll.phoneTimeMs <= MAX_CONSECUTIVE_POLL_GAP_MS
    );
  }

  /** A reading is never newer than the poll that first returned it, whatever the controller's clock says. */
  private convertTimestamp({ id, updatedAtMs }: Sensor, nowMs: number): number | null {
    if (updatedAtMs === null) {
      return null;
    }
    let observation = this.firstObservations.get(id);
    if (observation?.controllerTimeMs !== updatedAtMs) {
      observation = { controllerTimeMs: updatedAtMs, phoneTimeMs: nowMs };
      this.firstObservations.set(id, observation);
    }
    return Math.min(updatedAtMs + this.offsetMs, observation.phoneTimeMs);
  }
}
