import { screen } from '@testing-library/react-native';

import { enterText, pressButton, pressElement, selectTime } from '../../support/userActions';
import { getProfile, isEditorOpen, openChiliEditor } from './profileActions';

function toggleSameForAllLights(): Promise<void> {
  return pressElement('switch', 'Same for all lights');
}

describe('Light schedule', () => {
  it.each([
    ['18:00', '10:00', '16 h light'],
    ['06:00', '00:00', '18 h light'],
  ])('counts %s–%s as %s', async (onTime, offTime, expectedHours) => {
    await openChiliEditor();

    await selectTime('Lights on', onTime);
    await selectTime('Lights off', offTime);

    expect(screen.getByText(expectedHours)).toBeOnTheScreen();
  });

  it.each([
    ['18:00', '10:00'],
    ['06:00', '00:00'],
  ])('saves %s–%s', async (onTime, offTime) => {
    await openChiliEditor();
    await selectTime('Lights on', onTime);
    await selectTime('Lights off', offTime);

    await pressButton('Save');

    expect(screen.getByLabelText(`Lights: ${onTime}–${offTime}`)).toBeOnTheScreen();
  });

  it('counts the hours in which any light is on', async () => {
    await openChiliEditor();

    await toggleSameForAllLights();
    await selectTime('Light 2 off', '21:30');

    expect(screen.getByLabelText('Light 2: 07:00–21:30')).toBeOnTheScreen();
    expect(screen.getByText('14 h 30 min light')).toBeOnTheScreen();
  });

  it('starts each light from the shared schedule', async () => {
    const { simulator } = await openChiliEditor();
    await enterText('Light intensity', '60');

    await toggleSameForAllLights();
    await enterText('Light 3 intensity', '20');
    await pressButton('Save');

    expect(getProfile(simulator, 'chili').lightSchedule.map(({ level }) => level)).toEqual([60, 60, 20, 60]);
  });

  it('restores each light when "same for all lights" is switched on and off again', async () => {
    await openChiliEditor();
    await toggleSameForAllLights();
    await enterText('Light 3 intensity', '20');

    await toggleSameForAllLights();
    await toggleSameForAllLights();

    expect(screen.getByLabelText('Light 3 intensity')).toHaveDisplayValue('20');
  });

  it('is not blocked by an invalid field that is hidden', async () => {
    await openChiliEditor();
    await toggleSameForAllLights();
    await enterText('Light 3 intensity', '200');

    await toggleSameForAllLights();
    await pressButton('Save');

    expect(isEditorOpen()).toBe(false);
  });

  it('shows a light that the profile omits as off', async () => {
    await openChiliEditor({
      beforeLaunch: ({ simulator }) => void getProfile(simulator, 'chili').lightSchedule.pop(),
    });

    expect(screen.getByLabelText('Light 4: Always off')).toBeOnTheScreen();
  });

  it('gives a light that the profile omits the times of the other lights', async () => {
    await openChiliEditor({
      beforeLaunch: ({ simulator }) => void getProfile(simulator, 'chili').lightSchedule.pop(),
    });

    await enterText('Light 4 intensity', '50');

    expect(screen.getByLabelText('Light 4: 07:00–19:00')).toBeOnTheScreen();
  });

  it('starts "same for all lights" from a light that is in use', async () => {
    await openChiliEditor();
    await toggleSameForAllLights();
    await enterText('Light 1 intensity', '0');

    await toggleSameForAllLights();

    expect(screen.getByLabelText('Light intensity')).toHaveDisplayValue('100');
  });
});
