import { screen } from '@testing-library/react-native';

import storageV1 from '../../fixtures/storageV1.json';
import { openTab, pressButton } from '../../support/userActions';
import { getStoredLockSettings } from '../lock/lockActions';
import { openStoredApp } from './storageActions';

// The fixture is data on users' phones. When one of these tests fails, add a migration and keep the fixture.
describe('storage format 1', () => {
  it('opens the controllers', async () => {
    const app = await openStoredApp();

    expect(await app.getSavedControllers()).toMatchObject(storageV1.items.controllers.data.controllers);
  });

  it('opens the settings', async () => {
    await openStoredApp();

    await pressButton('Settings');

    expect(screen.getByText(/0\.30 GBP/)).toBeOnTheScreen();
  });

  it('opens the lock settings', async () => {
    expect(await getStoredLockSettings(await openStoredApp())).toEqual({ isEnabled: true, timeoutMin: 5 });
  });

  it('sends the stored token', async () => {
    const { network } = await openStoredApp();

    expect(network.requestLog[0]?.headers.authorization).toBe('Bearer first-token');
  });

  it('shows the cached readings and profile', async () => {
    await openStoredApp();

    expect(screen.getByRole('button', { name: /^Temperature, 75\.9 °F/ })).toBeOnTheScreen();
    expect(screen.getByText('Basil 18/6')).toBeOnTheScreen();
  });

  it('shows the cached rules', async () => {
    await openStoredApp();

    await openTab('Automation');
    await openTab('Rules');

    expect(screen.getByText('Cold night guard')).toBeOnTheScreen();
  });

  it('shows the cached energy use', async () => {
    await openStoredApp();

    await openTab('Energy');

    expect(screen.getByRole('button', { name: /^Light 1, .*0\.43/ })).toBeOnTheScreen();
  });

  it('shows the cached history', async () => {
    await openStoredApp();

    await pressButton(/^Tent RH/);

    expect(screen.getByLabelText(/^Max: 65\.6|^Max: 66/)).toBeOnTheScreen();
  });
});
