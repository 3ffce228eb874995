import { screen } from '@testing-library/react-native';

import { enterText, openTab, pressButton, pressElement } from '../../support/userActions';
import { renderSettings } from './renderSettings';

async function submitPrice(text: string): Promise<void> {
  await pressButton(/Energy price/);
  await enterText('Price per kWh', text);
  await pressButton('Save');
}

describe('energy price', () => {
  it('is kept across launches with its fractions of a cent', async () => {
    const app = await renderSettings();
    await submitPrice(' 0,2857 ');

    await app.relaunch();
    await pressButton('Settings');

    expect(screen.getByText('0.2857 EUR per kWh')).toBeOnTheScreen();
  });

  it.each([
    ['1,2,3', /^Use digits only/],
    ['12abc', /^Use digits only/],
    ['', 'Enter a number.'],
    ['-0.3', 'Enter 0 to 100000 EUR.'],
  ])('refuses "%s"', async (text, expectedError) => {
    await renderSettings();

    await submitPrice(text);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });

  it('can be removed', async () => {
    await renderSettings({ settings: { energyPrice: 0.3 } });

    await pressButton(/Energy price/);
    await pressButton('Remove price');

    expect(screen.getByText('Not set')).toBeOnTheScreen();
  });

  it('opens with the locale’s decimal separator', async () => {
    await renderSettings({
      settings: { energyPrice: 0.32 },
      beforeLaunch({ services }) {
        services.deviceSettings.region.locale = 'de-DE';
      },
    });

    await pressButton(/Energy price/);

    expect(screen.getByLabelText('Price per kWh')).toHaveDisplayValue('0,32');
  });

  it('keeps typed text when the sheet is closed and opened again', async () => {
    await renderSettings();
    await pressButton(/Energy price/);
    await enterText('Price per kWh', '0,4');

    await pressButton('Close');
    await pressButton(/Energy price/);

    expect(screen.getByLabelText('Price per kWh')).toHaveDisplayValue('0,4');
  });

  it('reports a storage failure and keeps the typed text', async () => {
    const { services } = await renderSettings();
    services.keyValueStore.writeError = new Error('Disk full');

    await submitPrice('0,4');

    expect(screen.getByText('Not saved')).toBeOnTheScreen();
    expect(screen.getByLabelText('Price per kWh')).toHaveDisplayValue('0,4');
  });
});

describe('currency', () => {
  it('defaults to the locale’s', async () => {
    await renderSettings({
      beforeLaunch({ services }) {
        services.deviceSettings.region.currency = 'NZD';
      },
    });

    expect(screen.getByText('NZD')).toBeOnTheScreen();
  });

  it('applies to the Energy tab', async () => {
    await renderSettings({ settings: { energyPrice: 0.3 } });
    await pressButton(/Currency/);

    await pressElement('radio', /British Pound/);
    await pressButton('Back');
    await openTab('Energy');

    expect(screen.getByLabelText(/^Estimated cost: £/)).toBeOnTheScreen();
  });

  it('is found by search', async () => {
    await renderSettings();
    await pressButton(/Currency/);

    await enterText('Search', 'zloty');
    await pressElement('radio', /Polish Zloty/);

    expect(screen.getByRole('button', { name: /Currency/ })).toHaveTextContent(/PLN/);
  });

  it('says when the search finds nothing', async () => {
    await renderSettings();
    await pressButton(/Currency/);

    await enterText('Search', 'doubloon');

    expect(screen.getByText('No currency found')).toBeOnTheScreen();
  });

  it('stays unchanged when the storage write fails', async () => {
    const { services } = await renderSettings();
    await pressButton(/Currency/);
    services.keyValueStore.writeError = new Error('Disk full');

    await pressElement('radio', /British Pound/);

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/Euro/);
  });
});
