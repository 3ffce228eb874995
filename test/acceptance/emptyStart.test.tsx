import { screen } from '@testing-library/react-native';

import { advanceTime } from '../support/advanceTime';
import { renderApp } from '../support/renderApp';

describe('Empty start', () => {
  it('shows Welcome, and no tabs, on a fresh install', async () => {
    await renderApp({ isPaired: false });

    expect(screen.getByRole('button', { name: 'Find controllers' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Enter address manually' })).toBeOnTheScreen();
    expect(screen.queryByRole('tab')).toBeNull();
  });

  it('has no saved controllers', async () => {
    const app = await renderApp({ isPaired: false });

    expect(await app.getSavedControllers()).toEqual([]);
  });

  it('does not use the network before the grower asks', async () => {
    const app = await renderApp({ isPaired: false });

    await advanceTime(10_000);

    expect(app.network.requestLog).toEqual([]);
    expect(app.services.discovery.activeScanCount).toBe(0);
  });
});
