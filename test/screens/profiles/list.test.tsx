import { screen } from '@testing-library/react-native';

import { MAIN_TENT } from '../../../dev/simulator/definitions';
import { advanceTime } from '../../support/advanceTime';
import { stubResponse } from '../../support/stubResponse';
import { openTab, pressButton } from '../../support/userActions';
import { getProfile, getWrites, isEditorOpen, openChiliEditor, openProfileList } from './profileActions';

describe('Profile list', () => {
  it('shows the phase, light times and key targets', async () => {
    await openProfileList();

    expect(screen.getByText('Vegetative · 18 h light')).toBeOnTheScreen();
    expect(screen.getByLabelText('Lights: 05:00–23:00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Day / night: 25 / 20 °C')).toBeOnTheScreen();
    expect(screen.getByLabelText('Humidity: 63 / 60 %')).toBeOnTheScreen();
    expect(screen.getByLabelText('VPD: 0.8–1.2')).toBeOnTheScreen();
  });

  it('shows Active instead of Apply on the active profile', async () => {
    await openProfileList();

    expect(screen.getByText('Active')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Apply Basil 18/6' })).toBeNull();
  });

  it('shows temperatures in °F', async () => {
    await openProfileList({ settings: { temperatureUnit: 'F' } });

    expect(screen.getByLabelText('Day / night: 77 / 68 °F')).toBeOnTheScreen();
  });

  it('shows a loading state until the profiles arrive', async () => {
    await openProfileList({
      beforeLaunch: ({ simulator }) => simulator.faults.setLatency(2000, '/profiles'),
    });

    expect(screen.getByLabelText('Loading profiles')).toBeOnTheScreen();
  });

  it('offers a new profile when the controller has none', async () => {
    await openProfileList({ definitions: [{ ...MAIN_TENT, profiles: [] }] });

    expect(screen.getByText('No profiles yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'New profile' })).toBeOnTheScreen();
  });

  it('loads the profiles on a retry after an error', async () => {
    const { simulator } = await openProfileList({
      beforeLaunch: (app) =>
        app.simulator.faults.setInterceptor(({ path }, respond) =>
          path === '/api/profiles' ? new Response('', { status: 500 }) : respond(),
        ),
    });
    expect(screen.getByText('Couldn’t load the profiles')).toBeOnTheScreen();

    simulator.faults.setInterceptor(null);
    await pressButton('Try again');

    expect(screen.getByText('Chili 12/12')).toBeOnTheScreen();
  });

  it('shows the cached profiles with their time after an offline launch', async () => {
    const app = await openProfileList();
    await app.enterBackground();
    app.simulator.faults.powerOff();

    await app.relaunch();
    await advanceTime(20_000);
    await openTab('Automation');

    expect(screen.getByText('Showing profiles as of 14:02')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Apply Chili 12/12' })).toBeDisabled();
  });

  it('says that the profiles will load later when it is offline without a cache', async () => {
    await openProfileList({ beforeLaunch: ({ simulator }) => simulator.faults.powerOff() });

    await advanceTime(20_000);

    expect(screen.getByText('No profiles to show')).toBeOnTheScreen();
  });
});

describe('Duplicating a profile', () => {
  it('saves an inactive copy under an unused name', async () => {
    const { simulator } = await openProfileList();

    await pressButton('More actions for Basil 18/6');
    await pressButton('Duplicate');
    await pressButton('Save');

    expect(getProfile(simulator, 'Basil 18/6 copy')).toEqual({
      ...getProfile(simulator, 'basil'),
      id: expect.not.stringMatching('basil'),
      name: 'Basil 18/6 copy',
      active: false,
    });
  });
});

describe('Deleting a profile', () => {
  async function openDeleteSheet() {
    const app = await openProfileList();
    await pressButton('More actions for Chili 12/12');
    await pressButton('Delete');
    return app;
  }

  it('deletes after a confirmation', async () => {
    const { simulator } = await openDeleteSheet();
    expect(getWrites(simulator)).toEqual([]);

    await pressButton('Delete');

    expect(getWrites(simulator)).toEqual(['DELETE /api/profiles/chili']);
    expect(screen.queryByText('Chili 12/12')).toBeNull();
  });

  it('closes the editor of the deleted profile', async () => {
    await openChiliEditor();

    await pressButton('Delete profile');
    await pressButton('Delete');

    expect(isEditorOpen()).toBe(false);
  });

  it.each(['More actions for Basil 18/6', 'Edit Basil 18/6'])(
    'says why the active profile cannot be deleted, under "%s"',
    async (buttonName) => {
      await openProfileList();

      await pressButton(buttonName);

      expect(screen.getByText(/The active profile can’t be deleted/)).toBeOnTheScreen();
      expect(screen.queryByRole('button', { name: /^Delete/ })).toBeNull();
    },
  );

  it('does not delete a profile that was applied elsewhere in the meantime', async () => {
    const { simulator } = await openDeleteSheet();
    getProfile(simulator, 'basil').active = false;
    getProfile(simulator, 'chili').active = true;

    await pressButton('Delete');

    expect(screen.getByRole('alert')).toHaveTextContent(/The active profile can’t be deleted/);
    expect(getWrites(simulator)).toEqual([]);
  });

  it('confirms by read-back when the response is lost', async () => {
    const { simulator, services } = await openDeleteSheet();
    simulator.faults.dropNextResponse('DELETE');

    await pressButton('Delete');
    await advanceTime(4000);

    expect(services.toaster.toasts).toEqual([{ title: 'Profile deleted', kind: 'success' }]);
  });

  it('shows the cause when the controller refuses', async () => {
    const { simulator } = await openDeleteSheet();
    stubResponse(simulator, 'DELETE', 403);

    await pressButton('Delete');

    expect(screen.getByRole('alert')).toHaveTextContent(/The controller refused the request/);
  });
});
