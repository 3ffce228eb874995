import { screen } from '@testing-library/react-native';

import { MAIN_TENT, SEEDLING_SHELF } from '../../../dev/simulator/definitions';
import { advanceTime } from '../../support/advanceTime';
import { enterText, pressButton } from '../../support/userActions';
import { getFieldHint, getProfile, getWrites, openProfileList } from './profileActions';

async function startCopy(profileName: string) {
  const { simulators } = await openProfileList({ definitions: [MAIN_TENT, SEEDLING_SHELF] });
  await pressButton(`More actions for ${profileName}`);
  await pressButton('Copy to another controller');
  await pressButton('Seedling shelf');
  return { source: simulators[0]!, target: simulators[1]! };
}

describe('Copying a profile to another controller', () => {
  it('is not offered with one controller', async () => {
    await openProfileList();

    await pressButton('More actions for Basil 18/6');

    expect(screen.queryByText('Copy to another controller')).toBeNull();
  });

  it('creates an inactive copy of an active profile there', async () => {
    const { source, target } = await startCopy('Basil 18/6');

    await pressButton('Save');

    const expectedProfile = { ...getProfile(source, 'basil'), id: expect.any(String), active: false };
    expect(getProfile(target, 'Basil 18/6')).toEqual(expectedProfile);
  });

  it('writes nothing to the source', async () => {
    const { source, target } = await startCopy('Basil 18/6');

    await pressButton('Save');

    expect([getWrites(source), getWrites(target)]).toEqual([[], ['POST /api/profiles']]);
  });

  it('asks for another name when the target has that name', async () => {
    const { target } = await startCopy('Herb seedlings');

    await pressButton('Save');
    expect(getFieldHint('Name')).toBe('That name is already in use.');
    await enterText('Name', 'Tent seedlings');
    await pressButton('Save');

    expect(target.state.profiles.map(({ name }) => name)).toEqual(['Herb seedlings', 'Tent seedlings']);
  });

  it('keeps the copy open when the target is unreachable', async () => {
    const { target } = await startCopy('Basil 18/6');
    target.faults.powerOff();
    await advanceTime(45_000);

    await pressButton('Save');

    expect(screen.getByText('Seedling shelf is offline')).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent(/Profile not saved/);
  });
});
