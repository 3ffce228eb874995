import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../../../src/domain/time';
import { advanceTime } from '../../support/advanceTime';
import { dragSlider } from '../../support/dragSlider';
import { getCommandBodies, withinChannel } from '../../support/screenQueries';
import { openTab, pressButton, pressElement } from '../../support/userActions';
import { renderControl } from './renderControl';

const NIGHT = { now: '2026-05-20T01:00:00Z' };

async function startPumpInDrySoil() {
  const app = await renderControl();
  await pressElement('switch', 'Pump');
  await pressButton('5 min');
  Object.assign(app.simulator.state.profiles[0]!, { soilMin: 95, soilMax: 100 });
  return app;
}

describe('relays', () => {
  it('sends nothing until a time is selected', async () => {
    const { simulator } = await renderControl();

    await pressElement('switch', 'Pump');

    expect(getCommandBodies(simulator)).toEqual([]);
  });

  it('turns on for the selected time', async () => {
    const { simulator } = await startPumpInDrySoil();

    expect(getCommandBodies(simulator)).toEqual([{ on: true, overrideMin: 5 }]);
  });

  it('turns off without a confirmation', async () => {
    await startPumpInDrySoil();

    await pressElement('switch', 'Pump');

    expect(screen.getByRole('switch', { name: 'Pump' })).not.toBeChecked();
  });

  it('says so when the relay is still on after its override ends', async () => {
    await startPumpInDrySoil();

    await advanceTime(5.5 * MINUTE_MS, 30_000);

    expect(withinChannel('relay1').getByText('Still on')).toBeOnTheScreen();
  });

  it('offers Off on the Dashboard when the relay is still on after a release', async () => {
    const { simulator } = await startPumpInDrySoil();
    await advanceTime(10_000);
    await pressButton('Release Pump');
    await openTab('Dashboard');

    await pressButton('Turn off');

    expect(simulator.state.channels.find(({ id }) => id === 'relay1')).toMatchObject({ on: false });
  });
});

describe('the dark period', () => {
  it('asks before a switch turns a light on', async () => {
    await renderControl(NIGHT);

    await pressElement('switch', 'Light 1');

    expect(screen.getByText('It’s the dark period')).toBeOnTheScreen();
  });

  it('asks before a dimmer turns a light on', async () => {
    await renderControl(NIGHT);

    await dragSlider('Light 1 level', 30);

    expect(screen.getByText('It’s the dark period')).toBeOnTheScreen();
  });

  it('sends nothing after Cancel', async () => {
    const { simulator } = await renderControl(NIGHT);
    await pressElement('switch', 'Light 1');

    await pressButton('Cancel');

    expect(getCommandBodies(simulator)).toEqual([]);
  });

  it('turns the light on at its scheduled level after the confirmation', async () => {
    const { simulator } = await renderControl(NIGHT);
    await pressElement('switch', 'Light 1');

    await pressButton('Turn on anyway');

    expect(getCommandBodies(simulator)).toEqual([{ on: true, level: 80, overrideMin: 60 }]);
  });

  it('asks when the schedule could not be loaded', async () => {
    await renderControl({
      ...NIGHT,
      beforeLaunch: ({ simulator }) => simulator.faults.dropNextResponse('/profiles'),
    });

    await pressElement('switch', 'Light 1');

    expect(screen.getByText('It may be the dark period')).toBeOnTheScreen();
  });
});

describe('an override that would last into the dark period at 23:00', () => {
  async function dimLightAt(time: string) {
    const app = await renderControl({ now: `2026-05-20T${time}Z` });
    await dragSlider('Light 1 level', 40);
    return app;
  }

  it('is not sent without an answer', async () => {
    const { simulator } = await dimLightAt('22:29:30');

    expect(getCommandBodies(simulator)).toEqual([]);
  });

  it.each([
    ['22:29:30', 'End it by 23:00', 30],
    ['22:29:30', 'Keep it on for 1 h', 60],
    ['22:57:00', 'End it in 5 min', 5],
  ])('at %s, "%s" sends %i min', async (time, answer, overrideMin) => {
    const { simulator } = await dimLightAt(time);

    await pressButton(answer);

    expect(getCommandBodies(simulator)).toEqual([{ on: true, level: 40, overrideMin }]);
  });

  it('needs no answer when it ends before then', async () => {
    const { simulator } = await dimLightAt('21:59:00');

    expect(getCommandBodies(simulator)).toHaveLength(1);
  });

  it('needs no answer when it turns the light off', async () => {
    const { simulator } = await renderControl({ now: '2026-05-20T22:30:00Z' });

    await pressElement('switch', 'Light 1');

    expect(getCommandBodies(simulator)).toHaveLength(1);
  });
});
