import { screen } from '@testing-library/react-native';

import type { Simulator } from '../../../dev/simulator/simulator';
import { REQUEST_TIMEOUT_MS } from '../../../src/api/deadline';
import { advanceTime } from '../../support/advanceTime';
import { stubResponse } from '../../support/stubResponse';
import { enterText, pressButton } from '../../support/userActions';
import { getProfile, getWrites, isEditorOpen, openChiliEditor, openNewProfileEditor } from './profileActions';

const SAVED_TOAST = { title: 'Profile saved', kind: 'success' };

function getFloweringProfiles({ state }: Simulator) {
  return state.profiles.filter(({ name }) => name === 'Flowering');
}

/** Saves while the controller applies the write but answers neither it nor the read-back. */
async function saveWithUnknownOutcome(simulator: Simulator): Promise<void> {
  simulator.faults.setInterceptor(async ({ method }, respond) => {
    const response = await respond();
    if (method === 'GET') {
      return response;
    }
    simulator.faults.setInterceptor(null);
    simulator.faults.dropNextResponse('GET /api/profiles');
    throw new Error('Connection reset');
  });
  await pressButton('Save');
  await advanceTime(REQUEST_TIMEOUT_MS);
}

describe('An update without a response', () => {
  it('is confirmed when the read-back shows it', async () => {
    const { simulator, services } = await openChiliEditor();
    await enterText('Day humidity', '58');
    simulator.faults.dropNextResponse('PUT');

    await pressButton('Save');
    await advanceTime(REQUEST_TIMEOUT_MS);

    expect(services.toaster.toasts).toEqual([SAVED_TOAST]);
  });

  it('is reported, and not retried, when the read-back does not show it', async () => {
    const { simulator } = await openChiliEditor();
    await enterText('Day humidity', '58');
    simulator.faults.setInterceptor(({ method }, respond) =>
      method === 'PUT' ? new Promise(() => undefined) : respond(),
    );

    await pressButton('Save');
    await advanceTime(3 * REQUEST_TIMEOUT_MS);

    expect(screen.getByRole('alert')).toHaveTextContent(/doesn’t have this change/);
    expect(getWrites(simulator)).toEqual(['PUT /api/profiles/chili']);
  });

  it('is reported as unconfirmed when the read-back fails too', async () => {
    const { simulator, services } = await openChiliEditor();
    await enterText('Day humidity', '58');

    await saveWithUnknownOutcome(simulator);

    expect(services.toaster.toasts).toEqual([{ title: 'Change not confirmed', kind: 'error' }]);
    expect(isEditorOpen()).toBe(true);
  });

  it('does not count as a change from elsewhere in the next save', async () => {
    const { simulator } = await openChiliEditor();
    await enterText('Day humidity', '58');
    await saveWithUnknownOutcome(simulator);

    await enterText('Day humidity', '59');
    await pressButton('Save');

    expect(getProfile(simulator, 'chili').humDay).toBe(59);
  });
});

describe('A create without a response', () => {
  it('is found by its name on read-back', async () => {
    const { simulator, services } = await openNewProfileEditor();
    simulator.faults.dropNextResponse('POST');

    await pressButton('Save');
    await advanceTime(REQUEST_TIMEOUT_MS);

    expect(services.toaster.toasts).toEqual([SAVED_TOAST]);
  });

  it('is not sent again by a second Save', async () => {
    const { simulator } = await openNewProfileEditor();
    await saveWithUnknownOutcome(simulator);

    await pressButton('Save');

    expect(getWrites(simulator)).toEqual(['POST /api/profiles']);
    expect(isEditorOpen()).toBe(false);
  });

  it('does not take over a profile of the same name from a second phone', async () => {
    const { simulator } = await openNewProfileEditor();
    stubResponse(simulator, 'POST', 500);
    await pressButton('Save');
    getProfile(simulator, 'chili').name = 'Flowering';

    await pressButton('Save');

    expect(getWrites(simulator)).toEqual(['POST /api/profiles']);
    expect(screen.getByText('That name is already in use.')).toBeOnTheScreen();
  });

  it('is updated, not duplicated, when it is renamed before the second Save', async () => {
    const { simulator } = await openNewProfileEditor();
    await saveWithUnknownOutcome(simulator);

    await enterText('Name', 'Bloom');
    await pressButton('Save');

    expect(simulator.state.profiles.slice(3).map(({ name }) => name)).toEqual(['Bloom']);
  });
});

describe('A create that the OS sends twice', () => {
  it('is confirmed when the controller refuses the second request', async () => {
    const { simulator, services } = await openNewProfileEditor();
    simulator.faults.setInterceptor(async ({ method }, respond) => {
      if (method === 'POST') {
        await respond();
      }
      return respond();
    });

    await pressButton('Save');

    expect(services.toaster.toasts).toEqual([SAVED_TOAST]);
  });

  it('leaves one profile when the controller accepts both requests', async () => {
    const { simulator } = await openNewProfileEditor();
    simulator.faults.setInterceptor(async ({ method }, respond) => {
      const response = await respond();
      if (method === 'POST') {
        simulator.state.profiles.push({ ...getProfile(simulator, 'Flowering'), id: 'resent' });
      }
      return response;
    });

    await pressButton('Save');

    expect(getFloweringProfiles(simulator)).toHaveLength(1);
  });
});
