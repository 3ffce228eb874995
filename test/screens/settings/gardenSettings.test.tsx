import { screen } from '@testing-library/react-native';

import { enterText, pressButton, pressElement } from '../../support/userActions';
import { renderSettings } from './renderSettings';

describe('temperature unit', () => {
  it("defaults to the unit of the phone's region", async () => {
    await renderSettings({
      beforeLaunch: ({ services }) => {
        services.deviceSettings.region.temperatureUnit = 'F';
      },
    });

    expect(screen.getByRole('tab', { name: '°F' })).toBeSelected();
  });

  it('changes the Dashboard tile to °F', async () => {
    await renderSettings({
      beforeLaunch: ({ simulator }) => simulator.faults.forceSensorValue('temperature', 25),
    });

    await pressElement('tab', '°F');
    await pressButton('Back');

    expect(screen.getByRole('button', { name: /^Temperature, 77\.0 °F/ })).toBeOnTheScreen();
  });

  it('reports a storage failure and stays unchanged', async () => {
    const { services } = await renderSettings();
    services.keyValueStore.writeError = new Error('Disk full');

    await pressElement('tab', '°F');

    expect(services.toaster.toasts).toEqual([{ title: 'Can’t save to this phone', kind: 'error' }]);
    expect(screen.getByRole('tab', { name: '°C' })).toBeSelected();
  });
});

describe('default override time', () => {
  async function submitOverrideTime(text: string): Promise<void> {
    await renderSettings();
    await pressButton(/Default override time/);
    await enterText('Override time', text);
    await pressButton('Save');
  }

  it.each([
    ['5', /5 min/],
    ['720', /12 h/],
  ])('accepts %s min', async (text, expectedValue) => {
    await submitOverrideTime(text);

    expect(screen.getByRole('button', { name: /Default override time/ })).toHaveTextContent(expectedValue);
  });

  it.each([
    ['4', 'Enter 5 to 720 min.'],
    ['721', 'Enter 5 to 720 min.'],
    ['7,5', 'Enter a whole number.'],
  ])('refuses %s min', async (text, expectedError) => {
    await submitOverrideTime(text);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });
});

it('opens the Controllers screen', async () => {
  await renderSettings();

  await pressButton(/Controllers/);

  expect(screen.getByRole('heading', { name: 'Controllers' })).toBeOnTheScreen();
});
