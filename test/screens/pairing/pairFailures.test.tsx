import { screen } from '@testing-library/react-native';

import { advanceTime } from '../../support/advanceTime';
import { renderApp, type TestApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';
import { enterAddress, submitPairForm } from './pairingActions';

function respondWith(body: string, status: number) {
  return ({ simulator }: TestApp) => simulator.faults.setInterceptor(() => new Response(body, { status }));
}

function failWrites(storeName: 'tokenStore' | 'keyValueStore') {
  return ({ services }: TestApp) => {
    services[storeName].writeError = new Error('The disk is full.');
  };
}

const FAILURES: [cause: string, injectFault: (app: TestApp) => void, expectedMessage: RegExp][] = [
  ['a refused connection', (app) => app.simulator.faults.powerOff(), /Can’t reach the controller/],
  ['a hung connection', (app) => app.simulator.faults.setHang(true), /Can’t reach the controller/],
  ['an HTML page', respondWith('<html>Router</html>', 200), /isn’t a grow controller/],
  ['JSON without a token', respondWith('{"ok":true}', 200), /isn’t a grow controller/],
  ['status 404', respondWith('Not found', 404), /isn’t a grow controller/],
  ['status 500', respondWith('', 500), /a problem of its own/],
  ['a failed token write', failWrites('tokenStore'), /Can’t save to this phone/],
  ['a failed record write', failWrites('keyValueStore'), /Can’t save to this phone/],
];

async function pairWithFault(injectFault: (app: TestApp) => void) {
  const app = await renderApp({ isPaired: false });
  injectFault(app);
  await enterAddress('192.168.1.50');
  await submitPairForm();
  await advanceTime(4000);
  return app;
}

describe('a failed pairing', () => {
  it.each(FAILURES)('explains %s', async (_cause, injectFault, expectedMessage) => {
    await pairWithFault(injectFault);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it.each(FAILURES)('saves nothing after %s', async (_cause, injectFault) => {
    const app = await pairWithFault(injectFault);

    expect(await app.getSavedControllers()).toEqual([]);
    expect(app.services.tokenStore.entries.size).toBe(0);
  });

  it('can be repeated without typing the password again', async () => {
    const app = await pairWithFault(({ simulator }) => simulator.faults.powerOff());
    app.simulator.faults.powerOn();

    await pressButton('Pair');

    expect(screen.getByText('Online')).toBeOnTheScreen();
  });
});

describe('pairing with local network access denied', () => {
  it('succeeds at a VPN address', async () => {
    const app = await renderApp({ isPaired: false });
    app.services.discovery.access = 'denied';
    app.network.attach({ host: '100.101.102.103', port: 80 }, app.simulator);

    await enterAddress('100.101.102.103');
    await submitPairForm();

    expect(screen.getByText('Online')).toBeOnTheScreen();
  });

  it('offers the system settings when a local address is unreachable', async () => {
    const app = await pairWithFault(({ services, simulator }) => {
      services.discovery.access = 'denied';
      simulator.faults.setHang(true);
    });

    await pressButton('Open settings');

    expect(app.services.deviceSettings.systemSettingsOpenCount).toBe(1);
  });

  it('does not name the permission when an internet address is unreachable', async () => {
    const app = await renderApp({ isPaired: false });
    app.services.discovery.access = 'denied';

    await enterAddress('https://garden.example.net');
    await submitPairForm();

    expect(screen.getByRole('alert')).toHaveTextContent(/Can’t reach the controller/);
  });
});
