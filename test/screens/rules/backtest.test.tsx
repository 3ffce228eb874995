import { screen } from '@testing-library/react-native';

import { MAIN_TENT } from '../../../dev/simulator/definitions';
import { MINUTE_MS } from '../../../src/domain/time';
import { advanceTime } from '../../support/advanceTime';
import { drawChart, getChartLabels } from '../../support/charts';
import type { TestApp } from '../../support/renderApp';
import { stubResponse } from '../../support/stubResponse';
import { enterText, openTab, pressButton, selectTime } from '../../support/userActions';
import { openRuleEditor, openRuleList, openTemplate } from './ruleActions';

/** Serves 5 min samples for 7 d: 80 in the first 20 min of every sixth hour (UTC), otherwise 60. */
function serveHistory({ simulator }: TestApp): void {
  const startMs = Date.parse('2026-05-13T00:00:00Z');
  const points = Array.from({ length: 8 * 288 }, (_, index) => ({
    t: new Date(startMs + index * 5 * MINUTE_MS).toISOString(),
    value: index % 72 < 4 ? 80 : 60,
  }));
  simulator.faults.setInterceptor(({ path }, respond) =>
    path.endsWith('/history') ? new Response(JSON.stringify(points)) : respond(),
  );
}

const WITH_HISTORY = { now: '2026-05-20T14:02:00Z', beforeLaunch: serveHistory };

it('shows how often and how long the rule would have run in 24 h', async () => {
  await openRuleEditor({}, WITH_HISTORY);

  expect(screen.getByText('Would have run 4 times')).toBeVisible();
  expect(screen.getByText('1 h 20 min in total')).toBeVisible();
});

it('lists the start times of the latest runs', async () => {
  await openRuleEditor({}, WITH_HISTORY);

  expect(screen.getAllByText(/^(00|06|12):00$/)).toHaveLength(3);
});

it('replays 7 d', async () => {
  await openRuleEditor({}, WITH_HISTORY);

  await openTab('Last 7 d');
  await advanceTime(100, 10);

  expect(screen.getByText('Would have run 28 times')).toBeVisible();
});

it.each([
  ['Value', '80', 'Would not have run'],
  ['For at least', '1200', 'Would not have run'],
  ['Duration', '5', 'Would have run 16 times'],
  ['Cooldown', '400', 'Would have run 2 times'],
  ['Value', 'abc', 'Complete the numbers above first.'],
])('follows a change of %s to %s', async (label, text, expected) => {
  await openRuleEditor({}, WITH_HISTORY);

  await enterText(label, text);

  expect(screen.getByText(expected)).toBeVisible();
});

it('follows a change of the active hours', async () => {
  await openRuleEditor({}, WITH_HISTORY);

  await selectTime('From', '23:00');
  await selectTime('Until', '01:00');

  expect(screen.getByText('Would have run once')).toBeVisible();
});

it('compares the threshold of a sensor that reports °F with its history', async () => {
  const sensors = [{ id: 'temperature', type: 'Temperature', label: 'Air', unit: '°F' } as const];

  await openRuleEditor(
    { sensorId: 'temperature', operator: '>=', threshold: 80 },
    { ...WITH_HISTORY, definitions: [{ ...MAIN_TENT, sensors }] },
  );

  expect(screen.getByText('Would have run 4 times')).toBeVisible();
});

it('draws the threshold on the chart', async () => {
  await openRuleEditor({}, { hasNativeCharts: true });

  const chart = drawChart(/^Chart of Tent RH/);
  await advanceTime(100);

  expect(getChartLabels(chart)).toContain('70 %');
});

it('says that the effect on the climate is not modelled', async () => {
  await openRuleEditor();

  expect(screen.getByText(/own effect on the climate isn’t modelled/)).toBeVisible();
});

it('sends no request for a keystroke', async () => {
  const { simulator } = await openRuleEditor();
  const requestCount = simulator.requestLog.length;

  await enterText('Value', '55');

  expect(simulator.requestLog).toHaveLength(requestCount);
});

it('asks for a sensor in a blank rule', async () => {
  await openRuleList([]);

  await openTemplate('Start from scratch');

  expect(screen.getByText('Choose a sensor first.')).toBeVisible();
});

it('shows progress while the history loads', async () => {
  const { simulator } = await openRuleList();
  simulator.faults.setLatency(2000, '/history');

  await pressButton(/^Vent/);

  expect(screen.getByLabelText('Loading past readings')).toBeVisible();
});

it('does not claim zero runs without readings', async () => {
  await openRuleEditor({}, { beforeLaunch: ({ simulator }) => stubResponse(simulator, 'history', 200, []) });

  expect(screen.getByText('No past readings')).toBeVisible();
});

it('loads the history on a retry after a failure', async () => {
  const app = await openRuleEditor(
    {},
    { beforeLaunch: ({ simulator }) => stubResponse(simulator, 'history', 500) },
  );
  expect(screen.getByText('Couldn’t load past readings')).toBeVisible();
  serveHistory(app);

  await pressButton('Try again');

  expect(screen.getByText('Would have run 4 times')).toBeVisible();
});

it('reports a day that failed to load', async () => {
  await openRuleEditor(
    {},
    { beforeLaunch: ({ simulator }) => stubResponse(simulator, 'history?from=2026-05-16', 500) },
  );

  await openTab('Last 7 d');
  await advanceTime(100, 10);

  expect(screen.getByText('Some days didn’t load')).toBeVisible();
  expect(screen.getByText('No readings for 24 h, so it may have run more often.')).toBeVisible();
});

it('says that it needs a connection while offline', async () => {
  const { simulator } = await openRuleList();
  simulator.faults.powerOff();
  await advanceTime(45_000);

  await pressButton(/^Vent/);

  expect(screen.getByText('No connection')).toBeVisible();
});
