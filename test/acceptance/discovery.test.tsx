import { screen } from '@testing-library/react-native';

import { advanceTime } from '../support/advanceTime';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

describe('Discovery', () => {
  it.each([300, 14_000])('lists a controller that answers after %i ms within 15 s', async (delayMs) => {
    const app = await renderApp({ isPaired: false });
    app.services.discovery.resultDelayMs = delayMs;

    await pressButton('Find controllers');
    await advanceTime(14_900);

    expect(screen.getByText('Main tent')).toBeOnTheScreen();
    expect(screen.getByText('192.168.1.50 · Firmware 2.4.1')).toBeOnTheScreen();
  });
});
