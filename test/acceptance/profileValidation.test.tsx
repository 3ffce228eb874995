import { screen } from '@testing-library/react-native';

import { getWrites, openChiliEditor } from '../screens/profiles/profileActions';
import { enterText, pressButton } from '../support/userActions';

describe('Profile validation', () => {
  it('blocks saving a VPD minimum of 1.4 with a maximum of 1.0, and shows a range error', async () => {
    const { simulator } = await openChiliEditor();

    await enterText('VPD minimum', '1.4');
    await enterText('VPD maximum', '1.0');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Must be above the minimum.');
    expect(getWrites(simulator)).toEqual([]);
  });
});
