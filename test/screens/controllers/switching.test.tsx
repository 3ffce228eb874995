import { screen } from '@testing-library/react-native';

import { openControllersStore } from '../../../src/state/controllersStore';
import { advanceTime } from '../../support/advanceTime';
import { renderApp } from '../../support/renderApp';
import { openTab, pressButton, pressElement } from '../../support/userActions';
import { openControllersScreen, openSwitcher, switchController } from './controllerActions';
import { TWO_CONTROLLERS } from './controllerFixtures';

function queryHeader(name: string) {
  return screen.queryByRole('button', { name: `${name}, switch controller` });
}

describe('switching the active controller', () => {
  it('shows cached values, marked as not live, before the controller answers', async () => {
    const app = await renderApp({ definitions: TWO_CONTROLLERS });
    await openSwitcher();
    await app.enterBackground();
    app.simulators[1]!.faults.setHang(true);
    await app.relaunch();

    await switchController('Seedling shelf');

    expect(screen.getByRole('button', { name: /^Shelf air, \d+\.\d °C, .*not live/ })).toBeOnTheScreen();
  });

  it("shows none of the previous controller's data while the new one has none", async () => {
    const app = await renderApp({ definitions: TWO_CONTROLLERS });
    app.simulators[1]!.faults.setHang(true);

    await switchController('Seedling shelf');

    expect(screen.queryByText(/Tent RH|Basil 18\/6/, { includeHiddenElements: true })).toBeNull();
  });

  it('stops polling the previous controller', async () => {
    const app = await renderApp({ definitions: TWO_CONTROLLERS });
    await switchController('Seedling shelf');
    await advanceTime(5000);
    const requestCount = app.simulator.requestLog.length;

    await advanceTime(15_000, 5000);

    expect(app.simulator.requestLog).toHaveLength(requestCount);
  });

  it('keeps the selected tab', async () => {
    await renderApp({ definitions: TWO_CONTROLLERS });
    await openTab('Control');

    await switchController('Seedling shelf');

    expect(screen.getByRole('tab', { name: 'Control' })).toBeSelected();
  });

  it('is kept across a relaunch', async () => {
    const app = await renderApp({ definitions: TWO_CONTROLLERS });
    await switchController('Seedling shelf');

    await app.relaunch();

    expect(queryHeader('Seedling shelf')).toBeOnTheScreen();
  });

  it.each([null, 'GC:99:99:99'])('falls back to the first when the stored id is %s', async (id) => {
    await renderApp({
      definitions: TWO_CONTROLLERS,
      async beforeLaunch({ services }) {
        const store = await openControllersStore(services.keyValueStore);
        await store.saveState((state) => ({ ...state, activeControllerId: id }));
      },
    });

    expect(queryHeader('Main tent')).toBeOnTheScreen();
  });

  it('works from the Controllers screen', async () => {
    await renderApp({ definitions: TWO_CONTROLLERS });
    await openControllersScreen();

    await pressButton('Set active: Seedling shelf');
    await pressButton('Back');

    expect(queryHeader('Seedling shelf')).toBeOnTheScreen();
  });

  it('reports a storage failure', async () => {
    const app = await renderApp({ definitions: TWO_CONTROLLERS });
    app.services.keyValueStore.writeError = new Error('Disk full');

    await switchController('Seedling shelf');

    expect(app.services.toaster.toasts).toEqual([{ title: 'Can’t save to this phone', kind: 'error' }]);
  });
});

describe('a command that is in flight during a switch', () => {
  beforeEach(async () => {
    const app = await renderApp({ definitions: TWO_CONTROLLERS });
    app.simulator.faults.setLatency(2000, 'PATCH');
    await openTab('Control');
    await pressElement('switch', 'Light 1');
    await switchController('Seedling shelf');
    await advanceTime(3000);
  });

  it("does not change the new controller's channel with the same id", () => {
    expect(screen.getByRole('switch', { name: 'Light 1' })).toBeChecked();
  });

  it('is confirmed for its own controller', async () => {
    await switchController('Main tent');

    expect(screen.getByRole('switch', { name: 'Light 1' })).not.toBeChecked();
  });
});
