import { screen } from '@testing-library/react-native';

import { drawChart } from '../../support/charts';
import { renderApp, type TestApp } from '../../support/renderApp';
import { openTab, pressButton } from '../../support/userActions';
import { leaveAndReturn, queryLockScreen, renderUnlockedApp } from '../lock/lockActions';

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));
afterEach(() => jest.restoreAllMocks());

function throwRenderError(): never {
  throw new Error('The native view failed to render');
}

const FAULTY_PICKER = {
  beforeLaunch: ({ services }: TestApp) => void (services.TimePicker = throwRenderError),
};

async function causeRenderError(): Promise<void> {
  await openTab('Automation');
  await pressButton('Edit Chili 12/12');
  await pressButton('Lights on');
}

function queryRecoveryScreen() {
  return screen.queryByRole('heading', { name: 'Something went wrong', includeHiddenElements: true });
}

it('shows the recovery screen without the error text', async () => {
  await renderApp(FAULTY_PICKER);

  await causeRenderError();

  expect(queryRecoveryScreen()).toBeVisible();
  expect(screen.queryByText(/failed to render/)).toBeNull();
});

it('restarts on a live Dashboard', async () => {
  await renderApp(FAULTY_PICKER);
  await causeRenderError();

  await pressButton('Restart the app');

  expect(screen.getByText('Online')).toBeOnTheScreen();
  expect(screen.getByText('Tent RH')).toBeOnTheScreen();
});

it('is replaced by the lock screen', async () => {
  const app = await renderUnlockedApp(FAULTY_PICKER);
  await causeRenderError();

  await leaveAndReturn(app);

  expect(queryLockScreen()).toBeOnTheScreen();
  expect(queryRecoveryScreen()).toBeNull();
});

describe('a cached chart that passes validation and fails to draw', () => {
  async function openFailingChart(): Promise<TestApp> {
    const app = await renderApp({
      beforeLaunch: ({ services }) => void (services.ChartSurface = throwRenderError),
    });
    await pressButton(/^Tent RH/);
    await app.enterBackground();
    app.simulator.faults.powerOff();
    await app.relaunch();
    await pressButton(/^Tent RH/);
    drawChart(/Tent RH/);
    expect(queryRecoveryScreen()).toBeVisible();
    return app;
  }

  it('is deleted by the restart, which keeps everything else', async () => {
    const { services } = await openFailingChart();

    await pressButton('Restart the app');

    expect([...services.keyValueStore.entries.keys()]).toEqual(['controllers']);
  });

  it('is not restored when it cannot be deleted', async () => {
    const { services } = await openFailingChart();
    services.keyValueStore.writeError = new Error('Disk is read-only');

    await pressButton('Restart the app');

    expect(screen.getByText('Main tent')).toBeOnTheScreen();
    expect(screen.queryByText('Tent RH')).toBeNull();
  });
});
