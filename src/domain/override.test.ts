import fc from 'fast-check';
import { createFormatter } from '../../test/support/createFormatter';

import { createChannel } from '../../test/support/liveRecords';
import { describeOverrideEnd, getOverrideMinutes } from './override';
import { DAY_MS, MINUTE_MS } from './time';

const NOW_MS = Date.parse('2026-05-20T14:00Z');
const OPTIONS = { defaultMin: 60, nowMs: NOW_MS };
const DIMMED = { on: true, level: 40 };

function createManualChannel(remainingMin: number) {
  return createChannel({ mode: 'Manual', overrideUntilMs: NOW_MS + remainingMin * MINUTE_MS });
}

describe('getOverrideMinutes', () => {
  it('keeps the remaining time for a level change', () => {
    expect(getOverrideMinutes(createManualChannel(25), DIMMED, OPTIONS)).toBe(25);
  });

  it.each([
    ['without an override', createChannel(), DIMMED],
    ['after the override has ended', createManualChannel(-1), DIMMED],
    ['when the channel is switched', createManualChannel(25), { on: false, level: 80 }],
  ])('returns the default %s', (_title, channel, output) => {
    expect(getOverrideMinutes(channel, output, OPTIONS)).toBe(60);
  });

  it('returns whole minutes from 5 to 720 for any end time', () => {
    fc.assert(
      fc.property(fc.integer({ min: -DAY_MS, max: DAY_MS }), (remainingMs) => {
        const minutes = getOverrideMinutes(createManualChannel(remainingMs / MINUTE_MS), DIMMED, OPTIONS);
        return Number.isInteger(minutes) && minutes >= 5 && minutes <= 720;
      }),
    );
  });
});

describe('describeOverrideEnd', () => {
  it.each([
    [0.2, 'Until 14:00 · 1 min left'],
    [90, 'Until 15:30 · 90 min left'],
    [135, 'Until 16:15 · 2 h 15 min left'],
    [-10, 'Was due to end 13:50'],
  ])('describes %d remaining minutes', (remainingMin, expected) => {
    expect(describeOverrideEnd(createManualChannel(remainingMin), NOW_MS, createFormatter())).toBe(expected);
  });

  it('promises no end without an end time', () => {
    const channel = createChannel({ mode: 'Manual' });

    expect(describeOverrideEnd(channel, NOW_MS, createFormatter())).toBe('Until you release it');
  });
});
