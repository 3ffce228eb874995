import { screen } from '@testing-library/react-native';

import { MAIN_TENT, SEEDLING_SHELF } from '../../../dev/simulator/definitions';
import { renderApp, type TestApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';
import { openDiscoveredController, submitPairForm } from '../pairing/pairingActions';
import { replaceEntries } from './storageActions';

const DEFINITIONS = [MAIN_TENT, SEEDLING_SHELF];

/** Runs `operation`, then launches the app on the storage as it was after each write, and returns what it kept. */
async function launchAfterEachWrite(app: TestApp, operation: () => Promise<void>) {
  const { keyValueStore, tokenStore } = app.services;
  const snapshots: { items: [string, string][]; tokens: [string, string][] }[] = [];
  const takeSnapshot = () =>
    snapshots.push({ items: [...keyValueStore.entries], tokens: [...tokenStore.entries] });
  keyValueStore.onWrite = tokenStore.onWrite = takeSnapshot;
  await operation();
  keyValueStore.onWrite = tokenStore.onWrite = null;

  const outcomes = [];
  for (const { items, tokens } of snapshots) {
    replaceEntries(keyValueStore, items);
    replaceEntries(tokenStore, tokens);
    await app.relaunch();
    outcomes.push({
      controllers: (await app.getSavedControllers()).map(({ id }) => id),
      tokens: [...tokenStore.entries.keys()],
      hasCache: keyValueStore.entries.has(`cache:${MAIN_TENT.serial}`),
      isOnline: screen.queryByText('Online') !== null,
    });
  }
  return outcomes;
}

it('has either nothing or a working controller after a kill during pairing', async () => {
  const app = await renderApp({ isPaired: false });
  await openDiscoveredController();

  const [afterToken, ...afterRecord] = await launchAfterEachWrite(app, () => submitPairForm());

  const serials = [MAIN_TENT.serial];
  expect(afterToken).toMatchObject({ controllers: [], tokens: [] });
  expect(afterRecord).not.toHaveLength(0);
  afterRecord.forEach((outcome) =>
    expect(outcome).toMatchObject({ controllers: serials, tokens: serials, isOnline: true }),
  );
});

it('has no token or cache without its controller after a kill during removal', async () => {
  const app = await renderApp({ definitions: DEFINITIONS });
  await app.enterBackground();
  await app.enterForeground();
  for (const name of ['Settings', /^Controllers/, /^Main tent/, 'Remove controller']) {
    await pressButton(name);
  }

  const outcomes = await launchAfterEachWrite(app, () => pressButton('Remove'));

  const bothSerials = DEFINITIONS.map(({ serial }) => serial);
  const tokens = [SEEDLING_SHELF.serial];
  expect(outcomes.slice(0, 3)).toEqual([
    { controllers: bothSerials, tokens, hasCache: true, isOnline: false },
    { controllers: bothSerials, tokens, hasCache: false, isOnline: false },
    { controllers: tokens, tokens, hasCache: false, isOnline: true },
  ]);
});

it('deletes an orphaned token at launch and keeps those of saved controllers', async () => {
  const { services } = await renderApp({
    beforeLaunch: ({ services }) => services.tokenStore.setToken('GC:99:99:99', 'orphaned-token'),
  });

  expect([...services.tokenStore.entries.keys()]).toEqual([MAIN_TENT.serial]);
});

it('launches when an orphaned token cannot be deleted', async () => {
  await renderApp({
    async beforeLaunch({ services }) {
      await services.tokenStore.setToken('GC:99:99:99', 'orphaned-token');
      services.tokenStore.writeError = new Error('Keychain is locked');
    },
  });

  expect(screen.getByText('Online')).toBeOnTheScreen();
});
