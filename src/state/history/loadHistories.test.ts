import { QueryClient } from '@tanstack/react-query';

import { RequestError } from '../../api/requestError';
import { sliceSeries, type Series } from '../../domain/history/series';
import type { Reading } from '../../domain/reading';
import { DAY_MS, HOUR_MS, MINUTE_MS, type TimeRange } from '../../domain/time';
import type { ControllerSession } from '../session/controllerSession';
import { HistoryDayCache } from './historyDays';
import { loadHistories } from './loadHistories';

const NOW_MS = Date.parse('2026-05-20T14:00:00Z');
const READING = { id: 'air', type: 'Temperature', calculatedFrom: null } as Reading;

function createSeriesAt(timesMs: number[]): Series {
  return { timesMs: Float64Array.from(timesMs), values: new Float64Array(timesMs.length) };
}

function createLoader() {
  const controller = {
    clockOffsetMs: 0,
    requestedRanges: [] as TimeRange[],
    respond: (_range: TimeRange) => createSeriesAt([]),
  };
  const session = {
    controllerId: 'serial',
    liveStore: { getState: () => controller },
    client: {
      async getHistory(_sensor: unknown, range: TimeRange) {
        controller.requestedRanges.push(range);
        return controller.respond(range);
      },
    },
  } as unknown as ControllerSession;
  const cache = new HistoryDayCache(new QueryClient(), session);

  async function loadHistory(durationMs: number) {
    const range = { startMs: Date.now() - durationMs, endMs: Date.now() };
    const options = { cache, range, isBackground: false, canRequest: () => true, onProgress: () => {} };
    return (await loadHistories([READING], options)).histories.get(READING.id)!;
  }
  return { controller, loadHistory };
}

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));

describe('loadHistories', () => {
  it('requests only one hour for a 1 h range', async () => {
    const { controller, loadHistory } = createLoader();

    await loadHistory(HOUR_MS);

    expect(controller.requestedRanges).toEqual([{ startMs: NOW_MS - HOUR_MS, endMs: NOW_MS }]);
  });

  it('requests only the newest samples the second time', async () => {
    const { controller, loadHistory } = createLoader();
    await loadHistory(7 * DAY_MS);
    controller.requestedRanges.length = 0;

    await loadHistory(7 * DAY_MS);

    expect(controller.requestedRanges).toEqual([{ startMs: NOW_MS - 10 * MINUTE_MS, endMs: NOW_MS }]);
  });

  it('adds a sample that was logged after midnight for the day before, once', async () => {
    const midnightMs = Date.parse('2026-05-21');
    const timesMs = [midnightMs - 20 * MINUTE_MS, midnightMs - 5 * MINUTE_MS];
    const { controller, loadHistory } = createLoader();
    controller.respond = (range) => sliceSeries(createSeriesAt(timesMs), range);
    jest.setSystemTime(midnightMs + MINUTE_MS);
    await loadHistory(DAY_MS);
    timesMs.push(midnightMs - MINUTE_MS);

    const history = await loadHistory(DAY_MS);

    expect([...history.timesMs]).toEqual(timesMs);
  });

  it('shares the downloads of two simultaneous loads', async () => {
    const { controller, loadHistory } = createLoader();

    await Promise.all([loadHistory(7 * DAY_MS), loadHistory(7 * DAY_MS)]);

    expect(controller.requestedRanges).toHaveLength(8);
  });

  it('completes a day whose last hour another load is downloading', async () => {
    const { controller, loadHistory } = createLoader();
    controller.respond = (range) => sliceSeries(createSeriesAt([NOW_MS - 5 * HOUR_MS]), range);

    const [, dayHistory] = await Promise.all([loadHistory(HOUR_MS), loadHistory(DAY_MS)]);

    expect(dayHistory.values).toHaveLength(1);
  });

  it("loads an earlier hour after the phone's clock moves backward", async () => {
    const { controller, loadHistory } = createLoader();
    controller.respond = (range) => sliceSeries(createSeriesAt([NOW_MS - 90 * MINUTE_MS]), range);
    await loadHistory(HOUR_MS);

    jest.setSystemTime(NOW_MS - HOUR_MS);

    expect((await loadHistory(HOUR_MS)).values).toHaveLength(1);
  });

  it('downloads every day again after the clock offset changes', async () => {
    const { controller, loadHistory } = createLoader();
    await loadHistory(7 * DAY_MS);

    controller.clockOffsetMs = HOUR_MS;
    await loadHistory(7 * DAY_MS);

    expect(controller.requestedRanges).toHaveLength(16);
  });

  it('stops after three timeouts in a row and reports the range as missing', async () => {
    const { controller, loadHistory } = createLoader();
    controller.respond = () => {
      throw new RequestError({ kind: 'timeout' });
    };

    const { range, missingRanges } = await loadHistory(7 * DAY_MS);

    expect(controller.requestedRanges).toHaveLength(3);
    expect(missingRanges).toEqual([range]);
  });

  it('evicts days beyond 1.5 million samples', async () => {
    const { controller, loadHistory } = createLoader();
    controller.respond = () => ({ timesMs: new Float64Array(700_000), values: new Float64Array(700_000) });
    await loadHistory(2 * DAY_MS);
    controller.requestedRanges.length = 0;

    await loadHistory(2 * DAY_MS);

    expect(
      controller.requestedRanges.filter(({ startMs, endMs }) => endMs - startMs === DAY_MS),
    ).toHaveLength(1);
  });
});
