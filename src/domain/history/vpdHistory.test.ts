import { createMinuteRange, createRegularSeries, createSeries } from '../../../test/support/series';
import { createHistory } from './history';
import type { Series } from './series';
import { calculateVpdHistory } from './vpdHistory';

const RANGE = createMinuteRange(0, 10);
const STEADY_TEMPERATURE = createRegularSeries(Array(10).fill(25));

const calculateFrom = (temperature: Series, humidity: Series) =>
  calculateVpdHistory(
    createHistory(temperature, 'Temperature', RANGE),
    createHistory(humidity, 'Humidity', RANGE),
  );

describe('calculateVpdHistory', () => {
  it('pairs each sample with the nearest one when timestamps differ', () => {
    const humidity = createSeries([
      [0.2, 60],
      [1.2, 100],
    ]);

    expect([...calculateFrom(createRegularSeries([25, 25]), humidity).values]).toEqual([1.27, 0]);
  });

  it('keeps every sample of the more frequently logged source', () => {
    const history = calculateFrom(createRegularSeries([25, 25], 5), createRegularSeries([60, 100, 60]));

    expect([...history.values]).toEqual([1.27, 0, 1.27]);
  });

  it('has a gap where one source has a gap', () => {
    const humidity = createSeries([
      [0, 60],
      [1, 60],
      [8, 60],
      [9, 60],
    ]);

    expect(calculateFrom(STEADY_TEMPERATURE, humidity).gaps).toEqual([createMinuteRange(2, 8)]);
  });

  it('leaves out and counts the faults of both sources', () => {
    const history = calculateFrom(createRegularSeries([25, 85, 25]), createRegularSeries([60, 60, 250]));

    expect(history).toMatchObject({ values: Float64Array.of(1.27), faultCount: 2 });
  });

  it('is never negative', () => {
    expect([...calculateFrom(createRegularSeries([25]), createRegularSeries([104])).values]).toEqual([0]);
  });

  it('is empty when one source is empty', () => {
    expect(calculateFrom(STEADY_TEMPERATURE, createSeries([])).values).toHaveLength(0);
  });
});
