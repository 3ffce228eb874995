import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from '../../support/advanceTime';
import { stubResponse } from '../../support/stubResponse';
import { enterText, pressButton, pressElement } from '../../support/userActions';
import {
  getFieldHint,
  getProfile,
  getWrites,
  isEditorOpen,
  openChiliEditor,
  openNewProfileEditor,
} from './profileActions';

async function renameChili() {
  const app = await openChiliEditor();
  await enterText('Name', 'Renamed');
  return app;
}

describe('Saving a profile', () => {
  it('saves once on a double tap', async () => {
    const { simulator } = await openNewProfileEditor();
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    await advanceTime();

    expect(getWrites(simulator)).toEqual(['POST /api/profiles']);
  });

  it('reads the profiles before and after a PUT', async () => {
    const { simulator } = await renameChili();
    simulator.requestLog.length = 0;

    await pressButton('Save');

    const requests = simulator.requestLog.filter(({ path }) => path.startsWith('/api/profiles'));
    expect(requests.map(({ method }) => method)).toEqual(['GET', 'PUT', 'GET']);
  });

  it('keeps a field that the app does not know', async () => {
    const { simulator } = await renameChili();
    Object.assign(getProfile(simulator, 'chili'), { sunriseMin: 15 });

    await pressButton('Save');

    expect(getProfile(simulator, 'Renamed')).toMatchObject({ sunriseMin: 15 });
  });

  it('shows a confirmed change even when the refetch fails', async () => {
    const { simulator, services } = await renameChili();
    simulator.faults.setInterceptor(({ method }, respond) => {
      if (method === 'PUT') {
        stubResponse(simulator, 'GET', 500);
      }
      return respond();
    });

    await pressButton('Save');

    expect(services.toaster.toasts).toEqual([{ title: 'Profile saved', kind: 'success' }]);
    expect(screen.getByRole('button', { name: 'Edit Renamed' })).toBeOnTheScreen();
  });
});

describe('A confirmed create whose refetch fails', () => {
  it('closes the editor, and the list says that it is out of date', async () => {
    const { simulator } = await openNewProfileEditor();
    simulator.faults.setInterceptor(({ method }, respond) => {
      if (method === 'POST') {
        stubResponse(simulator, 'GET', 500);
      }
      return respond();
    });

    await pressButton('Save');

    expect(isEditorOpen()).toBe(false);
    expect(screen.getByText('Showing profiles as of 14:02')).toBeOnTheScreen();
  });
});

describe('A refused save', () => {
  it('shows a 422 message at its field, and others at form level', async () => {
    const { simulator } = await renameChili();
    stubResponse(simulator, 'PUT', 422, { errors: { humDay: 'Too dry', storage: 'Flash is full' } });

    await pressButton('Save');

    expect(getFieldHint('Day humidity')).toBe('Too dry');
    expect(screen.getByText(/Flash is full/)).toBeOnTheScreen();
  });

  it('shows a 422 message about one light at that light', async () => {
    const { simulator } = await renameChili();
    await pressElement('switch', 'Same for all lights');
    stubResponse(simulator, 'PUT', 422, { errors: { 'lightSchedule[1].level': 'Too bright' } });

    await pressButton('Save');

    expect(getFieldHint('Light 2 intensity')).toBe('Too bright');
  });

  it('can be repeated after a 422', async () => {
    const { simulator } = await renameChili();
    stubResponse(simulator, 'PUT', 422, { errors: { humDay: 'Too dry' } });
    await pressButton('Save');

    simulator.faults.setInterceptor(null);
    await pressButton('Save');

    expect(getProfile(simulator, 'chili').name).toBe('Renamed');
  });

  it('shows a toast and an inline error while offline, and keeps the form', async () => {
    const { simulator, services } = await renameChili();
    simulator.faults.powerOff();
    await advanceTime(45_000);

    await pressButton('Save');

    expect(services.toaster.toasts).toEqual([{ title: 'Profile not saved', kind: 'error' }]);
    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be reached/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Renamed');
  });

  it('can be repeated after the password is entered again', async () => {
    const { simulator } = await renameChili();
    simulator.faults.revokeTokens();
    await pressButton('Save');

    await pressButton('Enter password');
    await enterText('Password', simulator.definition.password);
    await pressButton('Pair');
    await pressButton('Save');

    expect(getProfile(simulator, 'chili').name).toBe('Renamed');
  });
});

describe('No save is sent late', () => {
  async function startSlowSave() {
    const app = await renameChili();
    app.simulator.faults.setLatency(3000, 'GET /api/profiles');
    await pressButton('Save');
    return app;
  }

  it('after the controller comes back online', async () => {
    const { simulator } = await renameChili();
    simulator.faults.powerOff();
    await pressButton('Save');

    simulator.faults.powerOn();
    await advanceTime(15_000);

    expect(getWrites(simulator)).toEqual([]);
  });

  it('after the app was in the background during the refetch', async () => {
    const app = await startSlowSave();

    await app.enterBackground();
    await app.enterForeground();
    await advanceTime(10_000);

    expect(getWrites(app.simulator)).toEqual([]);
    expect(screen.getByRole('alert')).toHaveTextContent(/Nothing was sent/);
  });

  it('after the draft was discarded during the refetch', async () => {
    const { simulator } = await startSlowSave();

    await pressButton('Back');
    await pressButton('Discard changes');
    await advanceTime(10_000);

    expect(isEditorOpen()).toBe(false);
    expect(getWrites(simulator)).toEqual([]);
  });
});
