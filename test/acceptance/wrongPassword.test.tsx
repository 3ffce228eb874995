import { screen } from '@testing-library/react-native';

import { openDiscoveredController, submitPairForm } from '../screens/pairing/pairingActions';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

async function submitWrongPassword() {
  const app = await renderApp({ isPaired: false });
  await openDiscoveredController();
  await submitPairForm('incorrect');
  return app;
}

describe('Wrong password', () => {
  it('shows an inline error', async () => {
    await submitWrongPassword();

    expect(screen.getByRole('alert')).toHaveTextContent(/^Wrong password/);
  });

  it('shows the error again when the same password is submitted twice', async () => {
    await submitWrongPassword();

    await pressButton('Pair');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Wrong password/);
  });

  it('saves no controller and no token', async () => {
    const app = await submitWrongPassword();

    expect(await app.getSavedControllers()).toEqual([]);
    expect(app.services.tokenStore.entries.size).toBe(0);
  });

  it('accepts the right password afterwards', async () => {
    await submitWrongPassword();

    await submitPairForm();

    expect(screen.getByText('Online')).toBeOnTheScreen();
  });
});
