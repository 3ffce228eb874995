import { screen } from '@testing-library/react-native';

import { advanceTime } from '../../support/advanceTime';
import { renderApp } from '../../support/renderApp';
import { enterText, pressButton, pressElement } from '../../support/userActions';
import { submitPairForm } from '../pairing/pairingActions';
import { openControllerDetail, queryBadge } from './controllerActions';
import { TENT_WITH_TWO_THERMOMETERS, TWO_CONTROLLERS } from './controllerFixtures';

async function renderShelfDetail() {
  const app = await renderApp({ definitions: TWO_CONTROLLERS });
  await openControllerDetail('Seedling shelf');
  return app;
}

async function submitName(name: string) {
  await pressButton(/^Name/);
  await enterText('Name', name);
  await pressButton('Save');
}

describe("a controller's screen", () => {
  it.each(['2.3.0', 'GC:10:00:02', '192.168.1.51'])('shows %s', async (text) => {
    await renderShelfDetail();

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('re-pairs a controller that is not active', async () => {
    const app = await renderShelfDetail();
    app.simulators[1]!.faults.revokeTokens();
    await advanceTime(5000);

    await pressButton(/^Pair again/);
    await submitPairForm('sprout');

    expect(queryBadge('Online')).toBeOnTheScreen();
  });
});

describe('renaming', () => {
  it.each([
    ['  Herbs ', 'Herbs'],
    ['SEEDLING SHELF', 'SEEDLING SHELF'],
    ['a', 'a'],
    ['a'.repeat(40), 'a'.repeat(40)],
  ])('saves "%s" as "%s", for that controller only', async (input, expectedName) => {
    const app = await renderShelfDetail();

    await submitName(input);

    expect((await app.getSavedControllers()).map(({ name }) => name)).toEqual(['Main tent', expectedName]);
  });

  it.each([
    ['  ', 'Enter a name.'],
    ['a'.repeat(41), 'Use at most 40 characters.'],
    [' main TENT', 'That name is already in use.'],
  ])('refuses "%s"', async (input, message) => {
    await renderShelfDetail();

    await submitName(input);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('keeps the typed name beside the error when storage fails', async () => {
    const app = await renderShelfDetail();
    app.services.keyValueStore.writeError = new Error('Disk full');

    await submitName('Herbs');

    expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Herbs');
  });
});

describe('the primary temperature sensor', () => {
  it('is the source of the calculated VPD', async () => {
    const app = await renderApp({ definitions: [TENT_WITH_TWO_THERMOMETERS] });
    app.simulator.faults.forceSensorValue('temperature', 18);
    app.simulator.faults.forceSensorValue('canopy', 25);
    app.simulator.faults.forceSensorValue('humidity', 60);
    await advanceTime(5000);
    await openControllerDetail('Seedling shelf');

    await pressButton(/^Temperature sensor/);
    await pressElement('radio', /^Canopy air/);
    await pressButton('Back');
    await pressButton('Back');

    expect(screen.getByRole('button', { name: /^VPD, calculated, 1.27 kPa/ })).toBeOnTheScreen();
  });
});
