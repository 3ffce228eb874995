import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../../../src/domain/time';
import { advanceTime } from '../../support/advanceTime';
import { dragSlider } from '../../support/dragSlider';
import { getCommandBodies, withinChannel } from '../../support/screenQueries';
import { enterText, openTab, pressButton, pressElement } from '../../support/userActions';
import { renderControl } from './renderControl';

describe('commands', () => {
  it('sends one PATCH, on release, for 60 slider events ending at 40', async () => {
    const { simulator } = await renderControl();

    await dragSlider('Light 2 level', 40);
    await advanceTime();

    expect(getCommandBodies(simulator)).toEqual([{ on: true, level: 40, overrideMin: 60 }]);
  });

  it('turns a light off when it is dimmed to 0', async () => {
    await renderControl();

    await dragSlider('Light 2 level', 0);
    await advanceTime();

    expect(screen.getByRole('switch', { name: 'Light 2' })).not.toBeChecked();
  });

  it('sends no level to a fan that is not dimmable', async () => {
    const { simulator } = await renderControl();

    await pressElement('switch', 'Fan 2');

    expect(getCommandBodies(simulator)).toEqual([{ on: false, overrideMin: 60 }]);
  });

  it('uses the default override time from the settings', async () => {
    const { simulator } = await renderControl({ settings: { defaultOverrideMin: 15 } });

    await pressElement('switch', 'Light 1');

    expect(getCommandBodies(simulator)).toMatchObject([{ overrideMin: 15 }]);
  });

  it('works while the controller is Stale', async () => {
    const { simulator } = await renderControl();
    simulator.faults.setInterceptor(({ method }, respond) =>
      method === 'GET' ? new Response('', { status: 500 }) : respond(),
    );
    await advanceTime(31_000);

    await pressElement('switch', 'Light 1');

    expect(screen.getByRole('switch', { name: 'Light 1' })).not.toBeChecked();
  });

  it('shows the last known state in the past tense while Offline', async () => {
    const { simulator } = await renderControl();
    simulator.faults.powerOff();

    await advanceTime(45_000);

    expect(withinChannel('light1').getByText('Was on')).toBeOnTheScreen();
  });

  it('says until when the schedule keeps a light on', async () => {
    await renderControl();

    expect(withinChannel('light1').getByText('On until 23:00')).toBeOnTheScreen();
  });
});

describe('overrides', () => {
  it('shows 60 min left across the end of daylight saving time', async () => {
    await renderControl({ now: '2026-10-25T00:30:00Z', timeZone: 'Europe/Berlin' });

    await pressElement('switch', 'Fan 1');

    expect(withinChannel('fan1').getByText('Until 02:30 · 60 min left')).toBeOnTheScreen();
  });

  it.each(['5', '720', ' 45 '])('accepts the time "%s"', async (text) => {
    const { simulator } = await renderControl();
    await pressElement('switch', 'Light 1');

    await pressButton('Change time for Light 1');
    await enterText('Other time', text);
    await pressButton('Set time');

    expect(getCommandBodies(simulator).at(-1)).toMatchObject({ on: false, overrideMin: Number(text) });
  });

  it.each(['4', '721'])('refuses the time "%s"', async (text) => {
    await renderControl();
    await pressElement('switch', 'Light 1');

    await pressButton('Change time for Light 1');
    await enterText('Other time', text);
    await pressButton('Set time');

    expect(screen.getByText('Enter 5 to 720 min.')).toBeOnTheScreen();
  });

  it('keeps the end time when the level changes', async () => {
    await renderControl();
    await dragSlider('Light 2 level', 40);
    await advanceTime();
    await pressButton('Change time for Light 2');
    await pressButton('4 h');

    await dragSlider('Light 2 level', 55);
    await advanceTime();

    expect(withinChannel('light2').getByText('Until 18:02 · 4 h left')).toBeOnTheScreen();
  });

  it('sends overrideMin 0 alone for a release', async () => {
    const { simulator } = await renderControl();
    await pressElement('switch', 'Light 1');

    await pressButton('Release Light 1');

    expect(getCommandBodies(simulator).at(-1)).toEqual({ overrideMin: 0 });
  });

  it('offers a 5 min override when the channel is still Manual after a release', async () => {
    const { simulator } = await renderControl();
    await pressElement('switch', 'Light 1');
    simulator.faults.setInterceptor(({ body }, respond) =>
      body === '{"overrideMin":0}' ? new Response(null, { status: 204 }) : respond(),
    );
    await pressButton('Release Light 1');

    await pressButton('End in 5 min');

    expect(withinChannel('light1').getByText('Until 14:07 · 5 min left')).toBeOnTheScreen();
  });

  it('returns to the reported mode when the override ends', async () => {
    await renderControl({ settings: { defaultOverrideMin: 5 } });
    await pressElement('switch', 'Light 1');

    await advanceTime(6 * MINUTE_MS, MINUTE_MS);

    expect(withinChannel('light1').getByText('Profile')).toBeOnTheScreen();
  });

  it('lists a running override on the Dashboard', async () => {
    await renderControl();
    await dragSlider('Light 2 level', 40);
    await advanceTime();

    await openTab('Dashboard');

    expect(screen.getByText('Light 2 is manually on at 40 %')).toBeOnTheScreen();
  });
});
