import { fireEvent, screen } from '@testing-library/react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { enterText, pressButton, pressElement } from '../../support/userActions';
import {
  getProfile,
  getWrites,
  isEditorOpen,
  openChiliEditor,
  openNewProfileEditor,
  openProfileList,
} from './profileActions';

describe('Profile editor', () => {
  it('writes nothing when a template is chosen', async () => {
    const { simulator } = await openNewProfileEditor();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Flowering');
    expect(getWrites(simulator)).toEqual([]);
  });

  it('fills in whole degrees from a template in °F', async () => {
    await openProfileList({ settings: { temperatureUnit: 'F' } });

    await pressButton('New profile');
    await pressButton(/^Seedling/);

    expect(screen.getByLabelText('Day temperature')).toHaveDisplayValue('73');
    expect(screen.getByLabelText('Night temperature')).toHaveDisplayValue('70');
  });

  it('adds a saved template to the list', async () => {
    await openProfileList();

    await pressButton('New profile');
    await pressButton(/^Drying/);
    await pressButton('Save');

    expect(screen.getByText('Drying · No light')).toBeOnTheScreen();
  });

  it('saves a new phase without changing the targets', async () => {
    const { simulator } = await openChiliEditor();
    const previousProfile = getProfile(simulator, 'chili');

    await pressButton('Phase');
    await pressElement('radio', 'Custom');
    await pressButton('Save');

    expect(getProfile(simulator, 'chili')).toEqual({ ...previousProfile, phase: 'Custom' });
  });

  it('moves to the next target on the return key', async () => {
    await openChiliEditor();

    fireEvent(screen.getByLabelText('Day humidity'), 'submitEditing');

    expect(KeyboardController.setFocusTo).toHaveBeenCalledWith('next');
  });

  it('says that saving the active profile takes effect at once', async () => {
    await openProfileList();

    await pressButton('Edit Basil 18/6');

    expect(screen.getByText('Saved changes take effect at once.')).toBeOnTheScreen();
  });

  it('changes the lights when the active profile is saved', async () => {
    const { simulator } = await openProfileList();
    await pressButton('Edit Basil 18/6');

    await enterText('Light intensity', '35');
    await pressButton('Save');

    expect(simulator.state.channels[0]).toMatchObject({ on: true, level: 35 });
  });
});

describe('Implied VPD', () => {
  it('shows 1.27 kPa for 25 °C and 60 %', async () => {
    await openChiliEditor();

    await enterText('Day humidity', '60');

    expect(screen.getByText(/Day: 1.27 kPa, in range/)).toBeOnTheScreen();
  });

  it('says when it is outside the VPD range', async () => {
    await openChiliEditor();

    await enterText('Night humidity', '80');

    expect(screen.getByText(/Night: 0.50 kPa, below your range/)).toBeOnTheScreen();
  });

  it('shows a dash while a target is invalid', async () => {
    await openChiliEditor();

    await enterText('Day temperature', '250');

    expect(screen.getByText(/Day: –/)).toBeOnTheScreen();
  });
});

describe('Projected energy', () => {
  it('prices four 60 W lights at 50 % for 12 h', async () => {
    await openChiliEditor({ settings: { energyPrice: 0.3 } });

    await enterText('Light intensity', '50');

    expect(screen.getByLabelText('Energy per day: 1.44 kWh')).toBeOnTheScreen();
    expect(screen.getByLabelText('Cost per day: €0.43')).toBeOnTheScreen();
  });

  it('shows no cost while no price is set', async () => {
    await openChiliEditor();

    expect(screen.getByText(/Set an energy price/)).toBeOnTheScreen();
    expect(screen.queryByText('Cost per day')).toBeNull();
  });

  it('names a light that has no rated watts', async () => {
    await openChiliEditor({
      beforeLaunch: ({ simulator }) => void (simulator.state.channels[3]!.ratedWatts = null),
    });

    expect(screen.getByLabelText('Energy per day: 2.16 kWh')).toBeOnTheScreen();
    expect(screen.getByText(/Not counted.*Light 4/)).toBeOnTheScreen();
  });
});

describe('Leaving the editor', () => {
  async function leaveEditedForm() {
    const app = await openChiliEditor();
    await enterText('Name', 'Renamed');
    await pressButton('Back');
    return app;
  }

  it('does not ask without changes', async () => {
    await openChiliEditor();

    await pressButton('Back');

    expect(isEditorOpen()).toBe(false);
  });

  it('keeps the changes on "Keep editing"', async () => {
    await leaveEditedForm();

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Renamed');
  });

  it('closes without saving on "Discard changes"', async () => {
    const { simulator } = await leaveEditedForm();

    await pressButton('Discard changes');

    expect(isEditorOpen()).toBe(false);
    expect(getWrites(simulator)).toEqual([]);
  });
});
