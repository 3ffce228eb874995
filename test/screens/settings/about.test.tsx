import { screen } from '@testing-library/react-native';

import { pressButton } from '../../support/userActions';
import { renderSettings } from './renderSettings';

describe('About', () => {
  it('shows the version', async () => {
    const { services } = await renderSettings();

    expect(screen.getByText(services.appVersion)).toBeOnTheScreen();
  });

  it('opens the privacy statement', async () => {
    await renderSettings();

    await pressButton('Privacy');

    expect(screen.getByRole('heading', { name: 'No cloud, no account' })).toBeOnTheScreen();
  });

  it('opens the text of a license', async () => {
    await renderSettings();
    await pressButton('Licences');

    await pressButton(/Manrope typeface/);

    expect(screen.getByText(/^Copyright 2018 The Manrope Project Authors/)).toBeOnTheScreen();
  });
});
