import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../../../src/domain/time';
import storageV1 from '../../fixtures/storageV1.json';
import { advanceTime } from '../../support/advanceTime';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';
import { answerPrompt, queryLockScreen } from '../lock/lockActions';
import { openStoredApp, renderStoredApp } from './storageActions';

const CORRUPT_TEXT = '{"version":1,"da';

describe.each([
  ['controllers', 'Can’t open your saved controllers', 'Reset saved controllers'],
  ['settings', 'Can’t open your settings', 'Reset settings'],
])('the %s item', (key, title, resetLabel) => {
  it.each([
    [CORRUPT_TEXT, /damaged/],
    ['{"version":1,"data":{}}', /damaged/],
    ['{"version":2,"data":{}}', /newer version/],
  ])('explains why %s cannot be opened', async (text, message) => {
    await openStoredApp({ [key]: text });

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('causes no write until a reset is confirmed', async () => {
    const app = await openStoredApp({ [key]: CORRUPT_TEXT });

    await pressButton('Try again');
    await pressButton(resetLabel);
    await pressButton('Cancel');
    await advanceTime(2 * MINUTE_MS, MINUTE_MS);
    await app.enterBackground();

    expect([...app.services.keyValueStore.writeLog, ...app.services.tokenStore.writeLog]).toEqual([]);
  });
});

it('resets the settings and keeps everything else', async () => {
  const { services } = await openStoredApp({ settings: CORRUPT_TEXT });

  await pressButton('Reset settings');
  await pressButton('Reset');

  expect(screen.getByRole('button', { name: /^Temperature, 24\.4 °C/ })).toBeOnTheScreen();
  expect(services.keyValueStore.writeLog).toEqual([{ key: 'settings', value: null }]);
});

it('resets the controllers with their tokens and caches, and keeps the settings and the lock', async () => {
  const { services } = await openStoredApp({ controllers: CORRUPT_TEXT });

  await pressButton('Reset saved controllers');
  await pressButton('Reset');

  expect(screen.getByRole('button', { name: 'Find controllers' })).toBeOnTheScreen();
  expect([...services.keyValueStore.entries.keys()]).toEqual(['settings', 'lock']);
  expect(services.tokenStore.entries.size).toBe(0);
});

it('reports a reset that fails', async () => {
  const { services } = await openStoredApp({ settings: CORRUPT_TEXT });
  services.keyValueStore.writeError = new Error('Disk full');

  await pressButton('Reset settings');
  await pressButton('Reset');

  expect(services.toaster.toasts).toEqual([{ title: 'Can’t save to this phone', kind: 'error' }]);
});

it('says so when a retry fails', async () => {
  await openStoredApp({ settings: CORRUPT_TEXT });

  await pressButton('Try again');

  expect(screen.getByRole('alert')).toHaveTextContent('That didn’t help.');
});

it('offers no reset while locked', async () => {
  await renderStoredApp({ controllers: CORRUPT_TEXT });

  expect(queryLockScreen()).toBeOnTheScreen();
  expect(screen.queryByText(/Reset/, { includeHiddenElements: true })).toBeNull();
});

it('opens the app on a retry once the storage answers again', async () => {
  const app = await renderApp({
    beforeLaunch: ({ services }) => void (services.keyValueStore.readError = new Error('Database is locked')),
  });
  await answerPrompt(app, 'success');
  expect(screen.getByText(/storage didn’t answer/)).toBeOnTheScreen();

  app.services.keyValueStore.readError = null;
  await pressButton('Try again');

  expect(screen.getByText('Online')).toBeOnTheScreen();
});

it('keeps the controllers when the keychain is unreadable', async () => {
  const app = await openStoredApp();
  app.services.tokenStore.readError = new Error('Keychain is locked');

  await app.relaunch();
  await answerPrompt(app, 'success');

  expect(screen.getByText('Main tent')).toBeOnTheScreen();
  expect(Object.fromEntries(app.services.tokenStore.entries)).toEqual(storageV1.tokens);
});
