import { screen } from '@testing-library/react-native';

import { advanceTime } from '../../support/advanceTime';
import type { RenderOptions } from '../../support/renderApp';
import { stubResponse } from '../../support/stubResponse';
import { pressButton } from '../../support/userActions';
import { getProfile, getWrites, openProfileList } from './profileActions';

/** Basil's lights are on and Chili's are off. */
const EVENING = '2026-05-20T20:00:00Z';

async function previewChili(options?: RenderOptions) {
  const app = await openProfileList(options);
  await pressButton('Apply Chili 12/12');
  return app;
}

describe('Apply preview', () => {
  it('compares the light hours and targets before anything is sent', async () => {
    const { simulator } = await previewChili();

    expect(screen.getByLabelText('Light per day: from 18 h to 12 h')).toBeOnTheScreen();
    expect(screen.getByLabelText('Humidity: from 63 / 60 % to 54 / 42 %')).toBeOnTheScreen();
    expect(getWrites(simulator)).toEqual([]);
  });

  it('says which lights switch off now', async () => {
    await previewChili({ now: EVENING });

    expect(screen.getByText('Turning off: Light 1, Light 2, Light 3, Light 4')).toBeOnTheScreen();
  });

  it('says which lights switch on now when no profile is active', async () => {
    await previewChili({
      beforeLaunch: ({ simulator }) => void (getProfile(simulator, 'basil').active = false),
    });

    expect(screen.getByText('Turning on at 100 %: Light 1, Light 2, Light 3, Light 4')).toBeOnTheScreen();
  });

  it('says that no light changes in the dark period of both profiles', async () => {
    await previewChili({ now: '2026-05-20T02:00:00Z' });

    expect(screen.getByText('No light changes now')).toBeOnTheScreen();
  });

  it('judges the schedule in the controller’s time zone', async () => {
    await previewChili({ now: '2026-05-20T18:00:00Z', timeZone: 'Europe/Berlin' });

    expect(screen.getByText(/Turning off/)).toBeOnTheScreen();
  });

  it('says that an overridden light does not follow the profile', async () => {
    const override = { mode: 'Manual', on: true, overrideUntil: '2026-05-20T21:00:00Z' };
    await previewChili({
      now: EVENING,
      beforeLaunch: ({ simulator }) => void Object.assign(simulator.state.channels[1]!, override),
    });

    expect(screen.getByText('Turning off: Light 1, Light 3, Light 4')).toBeOnTheScreen();
    expect(screen.getByText('Light 2 stays on until 21:00.')).toBeOnTheScreen();
  });

  it('says that watering may start when the soil is below the new minimum', async () => {
    await previewChili({ beforeLaunch: ({ simulator }) => simulator.faults.forceSensorValue('soil', 29) });

    expect(screen.getByText('Soil, pot 1 last read 29 %, below the minimum of 30 %.')).toBeOnTheScreen();
  });

  it.each([30, null])('does not mention watering for a soil reading of %s', async (value) => {
    await previewChili({ beforeLaunch: ({ simulator }) => simulator.faults.forceSensorValue('soil', value) });

    expect(screen.queryByText('Watering may start now')).toBeNull();
  });

  it.each([
    ['22:00', 1],
    ['18:45', 0],
  ])(
    'for a 15 min light rule that is active until %s, shows %i dark period warnings',
    async (activeTo, expectedCount) => {
      const lightRule = { channelId: 'light2', activeFrom: '07:00', activeTo };
      await previewChili({
        beforeLaunch: ({ simulator }) => void Object.assign(simulator.state.rules[0]!, lightRule),
      });

      expect(screen.queryAllByText(/“Mould guard” can turn Light 2 on/)).toHaveLength(expectedCount);
    },
  );

  it('names the enabled rules', async () => {
    await previewChili({ beforeLaunch: ({ simulator }) => void (simulator.state.rules[1]!.enabled = false) });

    expect(screen.getByText('“Mould guard” can switch Fan 1.')).toBeOnTheScreen();
  });

  it('names the rule that drives a channel now', async () => {
    const { simulator } = await previewChili();

    simulator.faults.forceSensorValue('humidity', 90);
    await advanceTime(150_000, 5000);

    expect(screen.getByText(/“Mould guard” is driving Fan 1 now/)).toBeOnTheScreen();
  });
});

describe('Applying a profile', () => {
  it('makes it the only active profile in the list', async () => {
    await previewChili();

    await pressButton('Apply profile');

    expect(screen.getAllByText('Active')).toHaveLength(1);
    expect(screen.getByRole('button', { name: 'Apply Basil 18/6' })).toBeOnTheScreen();
  });

  it('switches the lights as previewed', async () => {
    const { simulator } = await previewChili({ now: EVENING });

    await pressButton('Apply profile');

    expect(simulator.state.channels.slice(0, 4).map(({ on }) => on)).toEqual([false, false, false, false]);
  });

  it('updates the preview instead when the profile was changed elsewhere', async () => {
    const { simulator } = await previewChili();
    getProfile(simulator, 'chili').co2Target = 1200;

    await pressButton('Apply profile');

    expect(screen.getByLabelText('CO₂: from 800 ppm to 1,200 ppm')).toBeOnTheScreen();
    expect(getWrites(simulator)).toEqual([]);
  });

  it('confirms by read-back when the response is lost', async () => {
    const { simulator, services } = await previewChili();
    simulator.faults.dropNextResponse('/apply');

    await pressButton('Apply profile');
    await advanceTime(4000);

    expect(services.toaster.toasts).toEqual([{ title: 'Profile applied', kind: 'success' }]);
  });

  it('shows the cause when the controller fails', async () => {
    const { simulator } = await previewChili();
    stubResponse(simulator, 'POST', 500);

    await pressButton('Apply profile');

    expect(screen.getByRole('alert')).toHaveTextContent(/Profile not applied.*a problem of its own/);
  });
});
