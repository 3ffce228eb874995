import fc from 'fast-check';

import { createSensor } from '../../test/support/liveRecords';
import { MINUTE_MS } from './time';
import { appendSample, findBaseline, getTrend, type Sample } from './trend';

const NOW_MS = 100 * MINUTE_MS;

function createSample(ageMin: number, value: number): Sample {
  return { timeMs: NOW_MS - ageMin * MINUTE_MS, value };
}

describe('appendSample', () => {
  it('keeps at most one sample a minute for 20 min, at any poll interval', () => {
    fc.assert(
      fc.property(fc.integer({ min: 5000, max: 120_000 }), (intervalMs) => {
        let samples: Sample[] = [];
        for (let nowMs = 0; nowMs < 30 * MINUTE_MS; nowMs += intervalMs) {
          samples = appendSample(samples, createSensor('Humidity', 60, { updatedAtMs: nowMs }), nowMs);
        }
        expect(samples.length).toBeLessThanOrEqual(21);
      }),
    );
  });

  it('dates a sample by its reading', () => {
    const sensor = createSensor('Humidity', 60, { updatedAtMs: NOW_MS - MINUTE_MS });

    expect(appendSample([], sensor, NOW_MS)).toEqual([createSample(1, 60)]);
  });

  it.each([null, 85])('skips the temperature %p', (value) => {
    expect(appendSample([], createSensor('Temperature', value, { updatedAtMs: NOW_MS }), NOW_MS)).toEqual([]);
  });
});

describe('findBaseline', () => {
  it('returns the oldest value of the last 20 min, in any order', () => {
    expect(findBaseline([createSample(5, 24), createSample(21, 22), createSample(20, 23)], NOW_MS)).toBe(23);
  });

  it('returns null while every sample is under a minute old', () => {
    expect(findBaseline([createSample(0.5, 24)], NOW_MS)).toBeNull();
  });
});

describe('getTrend', () => {
  it.each([
    ['Temperature', 25, 25.2, 'steady'],
    ['Temperature', 25, 25.4, 'rising'],
    ['CO2', 800, 760, 'steady'],
    ['CO2', 800, 759, 'falling'],
    ['Light', 400, 415, 'steady'],
    ['Light', 0, 1, 'rising'],
    ['Other', -100, -104, 'steady'],
  ] as const)('rates %s from %d to %d as %s', (type, baseline, value, expected) => {
    expect(getTrend(type, value, baseline)).toBe(expected);
  });
});
