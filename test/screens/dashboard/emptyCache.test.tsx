import { screen } from '@testing-library/react-native';

import { advanceTime } from '../../support/advanceTime';
import { renderApp } from '../../support/renderApp';
import { openTab } from '../../support/userActions';

describe('an unreachable controller with nothing cached', () => {
  it.each([
    ['Dashboard', 'No readings to show'],
    ['Control', 'No channels to show'],
  ])('explains the empty %s tab', async (tabName, expectedTitle) => {
    await renderApp({ beforeLaunch: ({ simulator }) => simulator.faults.powerOff() });
    await advanceTime(45_000);

    await openTab(tabName);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });
});
