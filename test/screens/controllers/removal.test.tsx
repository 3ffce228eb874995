import { screen } from '@testing-library/react-native';

import { MAIN_TENT } from '../../../dev/simulator/definitions';
import { advanceTime } from '../../support/advanceTime';
import { renderApp, type TestApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';
import { openControllerDetail } from './controllerActions';
import { TWO_CONTROLLERS } from './controllerFixtures';

async function openRemovalSheet(definitions = TWO_CONTROLLERS) {
  const app = await renderApp({ definitions });
  await openControllerDetail('Main tent');
  await pressButton('Remove controller');
  return app;
}

/** Returns the keys of the stored items that mention the main tent's serial. */
function findStoredKeys({ services }: TestApp) {
  return [...services.keyValueStore.entries, ...services.tokenStore.entries]
    .filter((entry) => entry.join().includes(MAIN_TENT.serial))
    .map(([key]) => key);
}

describe('removing a controller', () => {
  it('says first that the automation keeps running', async () => {
    await openRemovalSheet();

    expect(screen.getByText(/keeps running its profile and rules/)).toBeOnTheScreen();
  });

  it('does nothing on Cancel', async () => {
    const app = await openRemovalSheet();

    await pressButton('Cancel');

    expect(await app.getSavedControllers()).toHaveLength(2);
  });

  it('deletes its record, token and cache', async () => {
    const app = await openRemovalSheet();
    await app.enterBackground();
    await app.enterForeground();
    expect(findStoredKeys(app)).toHaveLength(3);

    await pressButton('Remove');

    expect(findStoredKeys(app)).toEqual([]);
  });

  it('does not let a late response recreate its data', async () => {
    const app = await openRemovalSheet();
    app.simulator.faults.setLatency(1500);
    await advanceTime(5000);

    await pressButton('Remove');
    await advanceTime(5000);
    await app.enterBackground();

    expect(findStoredKeys(app)).toEqual([]);
  });

  it('returns to the list of the remaining controllers', async () => {
    await openRemovalSheet();

    await pressButton('Remove');

    expect(screen.getByRole('heading', { name: 'Controllers' })).toBeOnTheScreen();
    expect(screen.queryByText('Main tent')).toBeNull();
  });

  it('shows the next controller on the Dashboard when the active one was removed', async () => {
    await openRemovalSheet();

    await pressButton('Remove');
    await pressButton('Back');

    expect(screen.getByText('Shelf air')).toBeOnTheScreen();
  });

  it('returns to Welcome after the last one', async () => {
    await openRemovalSheet([MAIN_TENT]);

    await pressButton('Remove');

    expect(screen.getByRole('button', { name: 'Find controllers' })).toBeOnTheScreen();
  });

  it.each(['tokenStore', 'keyValueStore'] as const)('reports a failure of the %s', async (storeName) => {
    const app = await openRemovalSheet();
    app.services[storeName].writeError = new Error('Disk full');

    await pressButton('Remove');

    expect(screen.getByText('Not removed')).toBeOnTheScreen();
  });

  it('succeeds on a retry after a storage failure', async () => {
    const app = await openRemovalSheet();
    app.services.keyValueStore.writeError = new Error('Disk full');
    await pressButton('Remove');
    app.services.keyValueStore.writeError = null;

    await pressButton('Remove');

    expect(findStoredKeys(app)).toEqual([]);
  });
});
