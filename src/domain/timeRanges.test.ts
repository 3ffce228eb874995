import fc from 'fast-check';
import type { TimeRange } from './time';

import { mergeRanges, subtractRanges } from './timeRanges';

const TIMES_MS = Array.from({ length: 40 }, (_, timeMs) => timeMs);
const rangesArbitrary = fc.array(
  fc
    .tuple(fc.nat(30), fc.integer({ min: 1, max: 9 }))
    .map(([startMs, lengthMs]) => ({ startMs, endMs: startMs + lengthMs })),
  { maxLength: 5 },
);

const listCoveredTimes = (ranges: TimeRange[]) =>
  TIMES_MS.filter((timeMs) => ranges.some(({ startMs, endMs }) => timeMs >= startMs && timeMs < endMs));

describe('mergeRanges', () => {
  it('covers the same times', () => {
    fc.assert(
      fc.property(rangesArbitrary, (ranges) => {
        expect(listCoveredTimes(mergeRanges(ranges))).toEqual(listCoveredTimes(ranges));
      }),
    );
  });

  it('joins adjacent ranges', () => {
    expect(
      mergeRanges([
        { startMs: 2, endMs: 3 },
        { startMs: 1, endMs: 2 },
      ]),
    ).toEqual([{ startMs: 1, endMs: 3 }]);
  });
});

describe('subtractRanges', () => {
  it('covers the times that are not excluded', () => {
    fc.assert(
      fc.property(rangesArbitrary, rangesArbitrary, (ranges, excludedRanges) => {
        const excludedTimesMs = listCoveredTimes(excludedRanges);

        expect(listCoveredTimes(subtractRanges(ranges, excludedRanges))).toEqual(
          listCoveredTimes(ranges).filter((timeMs) => !excludedTimesMs.includes(timeMs)),
        );
      }),
    );
  });
});
