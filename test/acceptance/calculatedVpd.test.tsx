import { SEEDLING_SHELF } from '../../dev/simulator/definitions';
import { renderApp } from '../support/renderApp';
import { getTile } from '../support/screenQueries';

describe('Calculated VPD', () => {
  it('shows 1.27 kPa with the tag "calculated" at 25 °C and 60 %', async () => {
    await renderApp({
      definitions: [SEEDLING_SHELF],
      beforeLaunch({ simulator }) {
        simulator.faults.forceSensorValue('temperature', 25);
        simulator.faults.forceSensorValue('humidity', 60);
      },
    });

    expect(getTile('VPD')).toHaveTextContent(/^VPDcalculated1\.27kPa/);
  });
});
