import fc from 'fast-check';

import { calculateMedianInterval } from './medianInterval';

describe('calculateMedianInterval', () => {
  it('equals the lower median of the sorted intervals', () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: 1, max: 12 }), { minLength: 1 }), (intervals) => {
        let timeMs = 0;
        const timesMs = Float64Array.from([0, ...intervals], (interval) => (timeMs += interval));
        const sortedIntervals = [...intervals].sort((a, b) => a - b);

        expect(calculateMedianInterval(timesMs)).toBe(sortedIntervals[(intervals.length - 1) >> 1]);
      }),
    );
  });
});
