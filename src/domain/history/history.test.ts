import { createMinuteRange, createRegularSeries, createSeries } from '../../../test/support/series';
import { MINUTE_MS } from '../time';
import { createHistory } from './history';

const createHistoryAt = (minutes: number[], range: ReturnType<typeof createMinuteRange>) =>
  createHistory(createSeries(minutes.map((minute) => [minute, 20])), 'Temperature', range);

describe('createHistory', () => {
  it('finds the gap in 5 min samples with none from 02:00 to 05:00', () => {
    const minutes = Array.from({ length: 72 }, (_, index) => index * 5).filter((m) => m < 120 || m >= 300);

    expect(createHistoryAt(minutes, createMinuteRange(0, 360)).gaps).toEqual([createMinuteRange(120, 300)]);
  });

  it('does not treat exactly three median intervals as a gap', () => {
    expect(createHistoryAt([0, 1, 2, 5], createMinuteRange(0, 6)).gaps).toEqual([]);
  });

  it('finds gaps at both edges of the range', () => {
    expect(createHistoryAt([10, 11, 12], createMinuteRange(0, 20)).gaps).toEqual([
      createMinuteRange(0, 10),
      createMinuteRange(13, 20),
    ]);
  });

  it('reports a range without samples as one gap', () => {
    expect(createHistoryAt([30], createMinuteRange(0, 20)).gaps).toEqual([createMinuteRange(0, 20)]);
  });

  it('counts the last sample and a sample before a gap for the median interval', () => {
    const { durationsMs } = createHistoryAt([0, 1, 2, 4, 20, 21], createMinuteRange(0, 23));

    expect([...durationsMs].map((durationMs) => durationMs / MINUTE_MS)).toEqual([1, 1, 2, 1, 1, 1]);
  });

  it('removes and counts faults, and keeps 41 °C', () => {
    const history = createHistory(
      createRegularSeries([41, 85, -127]),
      'Temperature',
      createMinuteRange(0, 3),
    );

    expect(history).toMatchObject({ values: Float64Array.of(41), faultCount: 2 });
  });

  it('treats a long run of faults as a gap', () => {
    const series = createRegularSeries([20, 85, 85, 85, 85, 20]);

    expect(createHistory(series, 'Temperature', createMinuteRange(0, 6)).gaps).toEqual([
      createMinuteRange(1, 5),
    ]);
  });
});
