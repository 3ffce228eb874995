import fc from 'fast-check';

import { createMinuteRange, createSeries } from '../../../test/support/series';
import { MINUTE_MS } from '../time';
import { downsampleHistory } from './downsample';
import { createHistory } from './history';

/** Returns 1 min samples, with a 10 min gap after every `segmentLength` of them. */
function createSamples(sampleCount: number, segmentLength: number) {
  return Array.from({ length: sampleCount }, (_, index): [number, number] => [
    index + 10 * Math.floor(index / segmentLength),
    20 + Math.sin(index),
  ]);
}

const downsampleSamples = (samples: [number, number][]) =>
  downsampleHistory(createHistory(createSeries(samples), 'Other', createMinuteRange(0, 1e6)));

const samplesArbitrary = fc
  .tuple(fc.integer({ min: 1, max: 5000 }), fc.oneof(fc.integer({ min: 3, max: 40 }), fc.constant(5000)))
  .map(([sampleCount, segmentLength]) => createSamples(sampleCount, segmentLength));

describe('downsampleHistory', () => {
  it('keeps every sample of a short history and breaks the line at a gap', () => {
    const points = downsampleSamples([
      [0, 1],
      [1, 2],
      [2, 3],
      [30, 4],
    ]);

    expect(points.map(([timeMs, value]) => [timeMs / MINUTE_MS, value])).toEqual([
      [0, 1],
      [1, 2],
      [2, 3],
      [3, null],
      [30, 4],
    ]);
  });

  it('returns at most 1,000 points in time order', () => {
    fc.assert(
      fc.property(samplesArbitrary, (samples) => {
        const timesMs = downsampleSamples(samples).map(([timeMs]) => timeMs);

        expect(timesMs.length).toBeLessThanOrEqual(1000);
        expect(timesMs).toEqual([...new Set(timesMs)].sort((a, b) => a - b));
      }),
    );
  });

  it('keeps a single-sample peak in either direction', () => {
    fc.assert(
      fc.property(samplesArbitrary, fc.nat(), fc.constantFrom(-50, 90), (samples, position, peak) => {
        const sample = samples[position % samples.length]!;
        sample[1] = peak;

        expect(downsampleSamples(samples)).toContainEqual([sample[0] * MINUTE_MS, peak]);
      }),
    );
  });

  it('keeps the longest gap among hundreds', () => {
    const samples = createSamples(5000, 10).filter(([minute]) => minute < 3000 || minute >= 4000);

    expect(downsampleSamples(samples)).toContainEqual([2990 * MINUTE_MS, null]);
  });
});
