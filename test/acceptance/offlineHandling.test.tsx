import { screen, within } from '@testing-library/react-native';

import type { Simulator } from '../../dev/simulator/simulator';
import { LIGHT_THEME } from '../../src/ui/theme';
import { advanceTime } from '../support/advanceTime';
import { renderApp } from '../support/renderApp';
import { getConnectionBadge, getTile } from '../support/screenQueries';
import { openTab } from '../support/userActions';

describe('Offline handling', () => {
  describe.each([
    ['refused', (simulator: Simulator) => simulator.faults.powerOff()],
    ['hung', (simulator: Simulator) => simulator.faults.setHang(true)],
  ])('after 45 s of %s connections', (_name, injectFault) => {
    beforeEach(async () => {
      const { simulator } = await renderApp({
        beforeLaunch: (app) => app.simulator.faults.forceSensorValue('temperature', 24.5),
      });
      injectFault(simulator);
      await advanceTime(45_000);
    });

    it('shows the Offline badge', () => {
      expect(getConnectionBadge()).toHaveTextContent('Offline');
    });

    it('greys out the last value', () => {
      expect(within(getTile('Temperature')).getByText('24.5')).toHaveStyle({
        color: LIGHT_THEME.colors.textMuted,
      });
    });

    it('shows the time of the last value', () => {
      expect(within(getTile('Temperature')).getByText('14:02')).toBeOnTheScreen();
    });

    it('disables every control', async () => {
      await openTab('Control');

      const controls = [...screen.getAllByRole('switch'), ...screen.getAllByRole('adjustable')];
      expect(controls).toHaveLength(13);
      controls.forEach((control) => expect(control).toBeDisabled());
    });
  });
});
