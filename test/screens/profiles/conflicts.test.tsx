import { screen } from '@testing-library/react-native';

import { advanceTime } from '../../support/advanceTime';
import { enterText, pressButton } from '../../support/userActions';
import { getFieldHint, getProfile, getWrites, openChiliEditor, openNewProfileEditor } from './profileActions';

async function editHumidity() {
  const app = await openChiliEditor();
  await enterText('Day humidity', '58');
  return app;
}

describe('A profile that was changed on a second phone', () => {
  async function saveOverChange() {
    const app = await editHumidity();
    getProfile(app.simulator, 'chili').humDay = 45;
    await pressButton('Save');
    return app;
  }

  it('is not overwritten before the grower chooses', async () => {
    const { simulator } = await saveOverChange();

    expect(screen.getByText('This profile was changed elsewhere')).toBeOnTheScreen();
    expect(getWrites(simulator)).toEqual([]);
  });

  it('is overwritten on "Save my version"', async () => {
    const { simulator } = await saveOverChange();

    await pressButton(/^Save my version/);

    expect(getProfile(simulator, 'chili').humDay).toBe(58);
  });

  it('fills the form on "Load the other version"', async () => {
    await saveOverChange();

    await pressButton(/^Load the other version/);

    expect(screen.getByLabelText('Day humidity')).toHaveDisplayValue('45');
  });

  it('asks again when it changes once more before the choice', async () => {
    const { simulator } = await saveOverChange();
    getProfile(simulator, 'chili').humDay = 46;

    await pressButton(/^Save my version/);

    expect(screen.getByText('This profile was changed elsewhere')).toBeOnTheScreen();
    expect(getWrites(simulator)).toEqual([]);
  });

  it('is detected after a periodic refetch has already cached the change', async () => {
    const { simulator } = await editHumidity();
    getProfile(simulator, 'chili').humDay = 45;
    await advanceTime(65_000, 5000);

    await pressButton('Save');

    expect(screen.getByText('This profile was changed elsewhere')).toBeOnTheScreen();
  });
});

describe('Other activity on a second phone', () => {
  it('does not count applying the profile as a change', async () => {
    const { simulator } = await editHumidity();
    getProfile(simulator, 'basil').active = false;
    getProfile(simulator, 'chili').active = true;

    await pressButton('Save');

    expect(getProfile(simulator, 'chili')).toMatchObject({ humDay: 58, active: true });
  });

  it('offers to save a deleted profile as new', async () => {
    const { simulator } = await editHumidity();
    simulator.state.profiles.splice(1, 1);

    await pressButton('Save');
    await pressButton('Save as new');

    expect(getProfile(simulator, 'Chili 12/12').humDay).toBe(58);
  });

  it('refuses a name that was taken after the editor opened', async () => {
    const { simulator } = await openNewProfileEditor();
    getProfile(simulator, 'chili').name = 'FLOWERING';

    await pressButton('Save');

    expect(getFieldHint('Name')).toBe('That name is already in use.');
    expect(getWrites(simulator)).toEqual([]);
  });
});
