import { screen } from '@testing-library/react-native';

import { MAIN_TENT, SEEDLING_SHELF } from '../../../dev/simulator/definitions';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/domain/time';
import { advanceTime } from '../../support/advanceTime';
import { NOW_MS } from '../../support/fixture';
import type { TestApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';
import { openInsights, renderDashboard, renderInsights, selectPeriod } from './insightsActions';

function injectHotAfternoons({ simulator }: TestApp): void {
  [
    [2, 5],
    [3, 9],
    [4, 6],
  ].forEach(([ageDays = 0, temperatureC]) => {
    const startMs = NOW_MS - ageDays * DAY_MS;
    simulator.faults.addDisturbance({ startMs, endMs: startMs + HOUR_MS, change: { temperatureC } });
  });
}

describe('Insights report', () => {
  it('is all clear for a healthy week', async () => {
    await renderInsights();

    await selectPeriod('7 d');

    expect(screen.getByText('Nothing went wrong in the last 7 days.')).toBeOnTheScreen();
  });

  it('states once that the app cannot alert while closed', async () => {
    await renderInsights();

    expect(screen.getAllByText(/can’t alert you while it’s closed/)).toHaveLength(1);
  });

  it('shows time in range for day and night', async () => {
    await renderInsights();

    expect(screen.getByLabelText('Soil, pot 1: 100 % in range. Day 100 %, Night 100 %')).toBeOnTheScreen();
  });

  it.each([
    ['heatSpike', 'Too warm', /Today 12:\d\d for \d\d min.*Up to 3\d\.\d °C · Also high VPD/s],
    ['lightLeak', 'Light in the dark period', /Today 03:20 for 40 min.*Up to 6\d µmol/s],
    ['powerCut', 'Possible power cut', /Today 11:05 for 2 h/s],
    ['humidNight', 'Too humid', /Today 01:\d\d for 2 h/s],
  ] as const)('shows only the injected %s', async (scenario, title, details) => {
    await renderInsights({ beforeLaunch: ({ simulator }) => void simulator.faults.injectScenario(scenario) });

    expect(screen.getByText('1 thing to look at')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: title })).toHaveTextContent(details);
  });

  it('shows a peak in °F', async () => {
    await renderInsights({
      settings: { temperatureUnit: 'F' },
      beforeLaunch: ({ simulator }) => void simulator.faults.injectScenario('heatSpike'),
    });

    expect(screen.getByText(/Up to 8\d\.\d °F/)).toBeOnTheScreen();
  });

  it('opens Sensor detail at the time of an event', async () => {
    await renderInsights({
      beforeLaunch: ({ simulator }) => void simulator.faults.injectScenario('lightLeak'),
    });

    await pressButton(/^Light in the dark period/);

    expect(
      screen.getByRole('img', { name: /Canopy light around the event.*Highest 6\d .* at 03:/ }),
    ).toBeOnTheScreen();
  });

  it('groups repeats and names the worst', async () => {
    await renderInsights({ beforeLaunch: injectHotAfternoons });

    await selectPeriod('7 d');

    expect(screen.getByRole('button', { name: 'Too warm on 3 afternoons' })).toHaveTextContent(
      /Worst Sunday, up to 3[34]\.\d °C/,
    );
  });

  it('lists each event of a group on request', async () => {
    await renderInsights({ beforeLaunch: injectHotAfternoons });
    await selectPeriod('7 d');

    await pressButton('Show all 3: Too warm on 3 afternoons');

    expect(screen.getAllByRole('button', { name: /^(Saturday|Sunday|Monday) 14:\d\d for/ })).toHaveLength(3);
  });

  it('marks an event that has not ended', async () => {
    await renderInsights({
      beforeLaunch: ({ simulator }) => void simulator.faults.injectScenario('humidNight', NOW_MS - HOUR_MS),
    });

    expect(screen.getByText('Still going on')).toBeOnTheScreen();
  });

  it('does not turn the week before a shorter light period into light leaks', async () => {
    const { simulator } = await renderDashboard();
    simulator.state.profiles.forEach((profile) => (profile.active = profile.id === 'chili'));
    await advanceTime(2 * MINUTE_MS, 5000);

    await openInsights();
    await selectPeriod('7 d');

    expect(screen.queryByText(/to look at/)).toBeNull();
    expect(screen.getByText(/The profile changed today 14:03, so earlier readings/)).toBeOnTheScreen();
  });

  it('says that light is not checked without a light sensor', async () => {
    await renderInsights({ definitions: [SEEDLING_SHELF] });

    expect(screen.getByText(/Light leaks aren’t checked/)).toBeOnTheScreen();
  });

  it('downloads only the current day when it is opened again', async () => {
    const { network } = await renderInsights();
    await selectPeriod('7 d');
    await pressButton('Back');
    await advanceTime(2 * MINUTE_MS, 5000);
    network.requestLog.length = 0;

    await openInsights();
    await selectPeriod('7 d');

    const dates = network.requestLog.flatMap(
      ({ url }) => new URL(url).searchParams.get('from')?.slice(0, 10) ?? [],
    );
    expect(new Set(dates)).toEqual(new Set(['2026-05-20']));
  });

  it('still reports a power cut without an active profile', async () => {
    await renderInsights({
      definitions: [{ ...MAIN_TENT, profiles: [] }],
      beforeLaunch: ({ simulator }) => void simulator.faults.injectScenario('powerCut', NOW_MS - 5 * HOUR_MS),
    });

    expect(screen.getByText('Possible power cut')).toBeOnTheScreen();
  });
});
