import { DAY_MS, MINUTE_MS } from '../../src/domain/time';
import { renderControl } from '../screens/control/renderControl';
import { advanceTime } from '../support/advanceTime';
import { renderApp } from '../support/renderApp';
import { getTile, withinChannel } from '../support/screenQueries';
import { pressButton, pressElement } from '../support/userActions';

it('reports a lost change of the pump’s time although the controller’s clock moved its end', async () => {
  const { simulator } = await renderControl();
  await pressElement('switch', 'Pump');
  await pressButton('4 h');
  simulator.faults.setInterceptor(({ method }, respond) =>
    method === 'PATCH' ? new Promise(() => undefined) : respond(),
  );
  await pressButton('Change time for Pump');
  await pressButton('5 min');

  simulator.faults.setClockOffset(MINUTE_MS);
  await advanceTime(5000);

  expect(withinChannel('relay1').getByText('Not changed')).toBeOnTheScreen();
});

it('shows trends again after the phone’s clock is set back by a day', async () => {
  const { simulator } = await renderApp();
  simulator.faults.forceSensorValue('co2', 800);
  await advanceTime(MINUTE_MS, 5000);
  jest.setSystemTime(Date.now() - DAY_MS);
  await advanceTime(2 * MINUTE_MS, 5000);

  simulator.faults.forceSensorValue('co2', 1200);
  await advanceTime(5000);

  expect(getTile('CO₂')).toHaveAccessibleName(/rising/i);
});
