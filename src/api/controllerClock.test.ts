import type { Sensor } from '../domain/sensor';
import { HOUR_MS, MINUTE_MS } from '../domain/time';
import { ControllerClock } from './controllerClock';

const NOW_MS = Date.parse('2026-05-20T14:00:00Z');

/** Each poll is a phone time and the sensor's timestamp. */
function runPolls(...polls: [phoneTimeMs: number, updatedAtMs: number][]) {
  const clock = new ControllerClock();
  const results = polls.map(([phoneTimeMs, updatedAtMs]) =>
    clock.synchronize([{ id: 's1', updatedAtMs } as Sensor], phoneTimeMs),
  );
  return { offsetMs: clock.offsetMs, updatedAtMs: results.at(-1)?.[0]?.updatedAtMs };
}

describe('ControllerClock', () => {
  it('tolerates a skew of 5 min', () => {
    expect(runPolls([NOW_MS, NOW_MS + 5 * MINUTE_MS]).offsetMs).toBe(0);
  });

  it('corrects a clock in the future on the first poll', () => {
    expect(runPolls([NOW_MS, NOW_MS + HOUR_MS])).toEqual({ offsetMs: -HOUR_MS, updatedAtMs: NOW_MS });
  });

  it('corrects a clock before 2020 on the first poll', () => {
    expect(runPolls([NOW_MS, 0])).toEqual({ offsetMs: NOW_MS, updatedAtMs: NOW_MS });
  });

  it('corrects a slow clock once it advances', () => {
    expect(runPolls([NOW_MS, NOW_MS - HOUR_MS], [NOW_MS + 5000, NOW_MS - HOUR_MS + 5000]).offsetMs).toBe(
      HOUR_MS,
    );
  });

  it('treats an old timestamp that does not advance as an old reading', () => {
    expect(runPolls([NOW_MS, NOW_MS - HOUR_MS], [NOW_MS + 5000, NOW_MS - HOUR_MS])).toEqual({
      offsetMs: 0,
      updatedAtMs: NOW_MS - HOUR_MS,
    });
  });

  it('does not mistake a sensor that stopped during a pause in polling for a slow clock', () => {
    expect(runPolls([NOW_MS, NOW_MS], [NOW_MS + 2 * HOUR_MS, NOW_MS + HOUR_MS]).offsetMs).toBe(0);
  });

  it('lets a frozen timestamp age on a corrected clock', () => {
    expect(runPolls([NOW_MS, 0], [NOW_MS + 10 * MINUTE_MS, 0]).updatedAtMs).toBe(NOW_MS);
  });

  it('lets a frozen timestamp age after the phone has caught up with it', () => {
    const frozenMs = NOW_MS + 10 * MINUTE_MS;

    expect(runPolls([NOW_MS, frozenMs], [frozenMs, frozenMs]).updatedAtMs).toBe(NOW_MS);
  });

  it('drops the offset when the clock is set right', () => {
    expect(runPolls([NOW_MS, 0], [NOW_MS + 5000, NOW_MS + 5000]).offsetMs).toBe(0);
  });
});
