import { fireEvent, screen } from '@testing-library/react-native';

import { MAIN_TENT } from '../../../dev/simulator/definitions';
import { advanceTime } from '../../support/advanceTime';
import { getSimulatorAddress } from '../../support/fixture';
import { renderApp, type RenderOptions } from '../../support/renderApp';
import { enterText, pressButton } from '../../support/userActions';
import { enterAddress, getLoginRequests, openDiscoveredController, submitPairForm } from './pairingActions';

async function renderPairScreen(options: RenderOptions = {}) {
  const app = await renderApp({ isPaired: false, ...options });
  await openDiscoveredController();
  return app;
}

describe('the password', () => {
  it('is sent unchanged with 64 characters, an umlaut and a trailing space', async () => {
    const password = `${'ä'.repeat(63)} `;
    const app = await renderPairScreen();

    await submitPairForm(password);

    expect(getLoginRequests(app).map(({ body }) => JSON.parse(body))).toEqual([{ password }]);
  });

  it.each([
    [0, 'Enter the controller’s password.'],
    [65, 'Use at most 64 characters.'],
  ])('is an inline error with %i characters', async (length, expectedMessage) => {
    const app = await renderPairScreen();

    await submitPairForm('a'.repeat(length));

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(app.network.requestLog).toEqual([]);
  });

  it('is never stored', async () => {
    const password = 'correct horse';
    const app = await renderPairScreen({ definitions: [{ ...MAIN_TENT, password }] });

    await submitPairForm(password);
    await app.enterBackground();

    const { keyValueStore, tokenStore } = app.services;
    expect(tokenStore.entries.size).toBe(1);
    expect(JSON.stringify([keyValueStore.writeLog, tokenStore.writeLog])).not.toContain(password);
  });
});

describe('the saved controller', () => {
  it('has the discovered name and the phone’s time zone', async () => {
    const app = await renderPairScreen({ timeZone: 'Europe/Berlin' });

    await submitPairForm();

    expect(await app.getSavedControllers()).toEqual([
      {
        id: MAIN_TENT.serial,
        name: MAIN_TENT.name,
        firmwareVersion: MAIN_TENT.firmwareVersion,
        homeAddress: getSimulatorAddress(0),
        remoteAddress: null,
        location: 'Home',
        timeZone: 'Europe/Berlin',
        primaryTemperatureSensorId: null,
        primaryHumiditySensorId: null,
        leafOffsetC: null,
        profileObservation: expect.anything(),
        lastVisitAtMs: expect.any(Number),
      },
    ]);
  });

  it('has the typed name, trimmed', async () => {
    await renderPairScreen();

    await enterText('Name', '  Kitchen herbs ');
    await submitPairForm();

    expect(screen.getByText('Kitchen herbs', { normalizer: (text) => text })).toBeOnTheScreen();
  });

  it('is named after its serial when the address was typed', async () => {
    await renderApp({ isPaired: false });

    await enterAddress('192.168.1.50');
    await submitPairForm();

    expect(screen.getByText('Controller 0001')).toBeOnTheScreen();
  });

  it('cannot have a name of 41 characters', async () => {
    await renderPairScreen();

    await enterText('Name', 'a'.repeat(41));
    await submitPairForm();

    expect(screen.getByRole('alert')).toHaveTextContent('Use at most 40 characters.');
  });
});

describe('a login in flight', () => {
  it('is not repeated by a double tap', async () => {
    const app = await renderPairScreen();
    await enterText('Password', MAIN_TENT.password);

    const button = screen.getByRole('button', { name: 'Pair' });
    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime();

    expect(getLoginRequests(app)).toHaveLength(1);
  });

  it('marks the button as busy', async () => {
    const app = await renderPairScreen();
    app.simulator.faults.setLatency(2000);

    await submitPairForm();

    expect(screen.getByRole('button', { name: 'Pair' })).toBeBusy();
  });

  it('saves nothing after the grower has gone back', async () => {
    const app = await renderPairScreen();
    app.simulator.faults.setLatency(2000);
    await submitPairForm();

    await pressButton('Back');
    await advanceTime(3000);

    expect(await app.getSavedControllers()).toEqual([]);
  });
});
