import { createMinuteRange, createRegularSeries, createSeries } from '../../../test/support/series';
import { MINUTE_MS } from '../time';
import { createHistory } from './history';
import { calculateStatistics, calculateTimeInRange, getInRangePercent } from './statistics';

const RANGE = createMinuteRange(0, 100);
const createTemperatureHistory = (values: number[]) =>
  createHistory(createRegularSeries(values), 'Temperature', RANGE);

describe('calculateStatistics', () => {
  it('leaves a fault out of 24.0, 24.2, 85.0, 24.4 °C', () => {
    expect(calculateStatistics(createTemperatureHistory([24, 24.2, 85, 24.4]))).toMatchObject({
      min: 24,
      average: expect.closeTo(24.2, 5),
      max: 24.4,
    });
  });

  it('weights each sample by its duration', () => {
    const series = createSeries([
      [0, 10],
      [1, 10],
      [2, 40],
      [5, 10],
    ]);

    expect(calculateStatistics(createHistory(series, 'Temperature', RANGE))?.average).toBe(25);
  });

  it('counts a gap toward nothing', () => {
    const series = createSeries([
      [0, 10],
      [1, 40],
      [60, 10],
      [61, 20],
    ]);

    expect(calculateStatistics(createHistory(series, 'Temperature', RANGE))).toMatchObject({
      average: 20,
      coveredMs: 4 * MINUTE_MS,
    });
  });

  it('uses only the samples within the periods', () => {
    const periods = [createMinuteRange(0, 1), createMinuteRange(2, 3)];

    expect(calculateStatistics(createTemperatureHistory([10, 50, 20, 50]), periods)?.average).toBe(15);
  });

  it('returns null without samples', () => {
    expect(calculateStatistics(createTemperatureHistory([]))).toBeNull();
  });
});

describe('calculateTimeInRange', () => {
  const day = { ...createMinuteRange(0, 2), isDay: true, target: { target: 25, min: 23, max: 27 } };
  const night = { ...createMinuteRange(2, 4), isDay: false, target: { target: 20, min: 18, max: 22 } };

  it('compares each sample with the inclusive target of its period', () => {
    expect(calculateTimeInRange(createTemperatureHistory([23, 27, 25, 22]), [day, night])).toEqual({
      inRangeMs: 3 * MINUTE_MS,
      scoredMs: 4 * MINUTE_MS,
    });
  });

  it('does not score time without a target', () => {
    expect(calculateTimeInRange(createTemperatureHistory([25, 25, 5, 5]), [day]).scoredMs).toBe(
      2 * MINUTE_MS,
    );
  });
});

describe('getInRangePercent', () => {
  it.each([
    [0, 0, null],
    [61, 96, 64],
    [999, 1000, 99],
    [1000, 1000, 100],
  ])('turns %d of %d ms into %p', (inRangeMs, scoredMs, expected) => {
    expect(getInRangePercent({ inRangeMs, scoredMs })).toBe(expected);
  });
});
