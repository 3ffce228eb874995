import { screen } from '@testing-library/react-native';

import { MAIN_TENT, SEEDLING_SHELF } from '../../../dev/simulator/definitions';
import type { Location } from '../../../src/domain/controller';
import { advanceTime } from '../../support/advanceTime';
import { getSimulatorAddress } from '../../support/fixture';
import { renderApp, type RenderOptions, type TestApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';
import { openControllerDetail } from '../controllers/controllerActions';
import { submitAddressForm, submitPairForm } from './pairingActions';

const HOME_ADDRESS = getSimulatorAddress(0);
const NEW_ADDRESS = { protocol: 'http', host: '10.8.0.2', port: 8080 } as const;

async function renderAddressForm(location: Location, options?: RenderOptions) {
  const app = await renderApp(options);
  app.network.attach(NEW_ADDRESS, app.simulator);
  await openControllerDetail('Main tent');
  await pressButton(location === 'Home' ? /^Home address/ : /^(Add r|R)emote address/);
  return app;
}

async function submitNewAddress(password?: string): Promise<void> {
  await submitAddressForm('10.8.0.2:8080');
  await submitPairForm(password);
  await advanceTime(5000);
}

function getStoredToken({ services }: TestApp) {
  return services.tokenStore.entries.get(MAIN_TENT.serial);
}

function getHostsThatReceived({ network }: TestApp, token: string | undefined): string[] {
  const requests = network.requestLog.filter(({ headers }) => headers.authorization === `Bearer ${token}`);
  return [...new Set(requests.map(({ url }) => new URL(url).hostname))];
}

describe('re-pairing', () => {
  async function renderRepairForm() {
    const app = await renderApp({ savedController: { name: 'Attic' } });
    app.simulator.faults.revokeTokens();
    await advanceTime(5000);
    await pressButton('Enter password');
    return app;
  }

  it('asks only for the password', async () => {
    await renderRepairForm();

    expect(screen.getByRole('heading', { name: 'Pair again' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Name')).toBeNull();
  });

  it('returns to the Dashboard, online and under the same name', async () => {
    await renderRepairForm();

    await submitPairForm();

    expect(screen.getByText('Online')).toBeOnTheScreen();
    expect(screen.getByText('Attic')).toBeOnTheScreen();
  });
});

describe('changing the home address', () => {
  it('reconnects at the new address', async () => {
    const app = await renderAddressForm('Home');
    app.network.detach(HOME_ADDRESS);

    await submitNewAddress();
    await app.relaunch();

    expect(screen.getByText('Online')).toBeOnTheScreen();
  });

  it('sends each token only to the address that it belongs to', async () => {
    const app = await renderAddressForm('Home');
    const oldToken = getStoredToken(app);

    await submitNewAddress();

    expect(getHostsThatReceived(app, oldToken)).toEqual([HOME_ADDRESS.host]);
    expect(getHostsThatReceived(app, getStoredToken(app))).toEqual([NEW_ADDRESS.host]);
  });

  it('names the controller when a different one answers', async () => {
    await renderAddressForm('Home', { definitions: [MAIN_TENT, SEEDLING_SHELF] });

    await submitAddressForm(getSimulatorAddress(1).host);
    await submitPairForm(SEEDLING_SHELF.password);

    expect(screen.getByRole('alert')).toHaveTextContent(/different controller.*isn’t Main tent/);
  });

  it.each<[string, string, (app: TestApp) => void]>([
    ['a wrong password', 'incorrect', () => undefined],
    [
      'a different serial',
      SEEDLING_SHELF.password,
      (app) => app.network.attach(NEW_ADDRESS, app.simulators[1]!),
    ],
    ['a failed token write', MAIN_TENT.password, (app) => (app.services.tokenStore.writeError = new Error())],
    [
      'a failed record write',
      MAIN_TENT.password,
      (app) => (app.services.keyValueStore.writeError = new Error()),
    ],
  ])('keeps the records and tokens after %s', async (_cause, password, injectFault) => {
    const app = await renderAddressForm('Home', { definitions: [MAIN_TENT, SEEDLING_SHELF] });
    const controllers = await app.getSavedControllers();
    const tokens = new Map(app.services.tokenStore.entries);
    injectFault(app);

    await submitNewAddress(password);

    expect(screen.getByRole('alert')).toBeOnTheScreen();
    expect(await app.getSavedControllers()).toEqual(controllers);
    expect(app.services.tokenStore.entries).toEqual(tokens);
  });

  it('stays online at the old address after a failed record write', async () => {
    const app = await renderAddressForm('Home');
    app.services.keyValueStore.writeError = new Error();

    await submitNewAddress();
    await pressButton('Back');
    await pressButton('Back');

    expect(screen.getByText('Online')).toBeOnTheScreen();
  });
});

describe('the remote address', () => {
  it('is explained with a VPN and a port forward', async () => {
    await renderAddressForm('Away');

    expect(screen.getByRole('heading', { name: 'Add remote address' })).toBeOnTheScreen();
    expect(screen.getByText('With a VPN')).toBeOnTheScreen();
    expect(screen.getByText('With a port forward')).toBeOnTheScreen();
  });

  it('is prefilled with its protocol and port', async () => {
    const remoteAddress = { protocol: 'https', host: 'garden.example.net', port: 8443 } as const;
    await renderAddressForm('Away', { savedController: { remoteAddress } });

    expect(screen.getByLabelText('Host')).toHaveDisplayValue('https://garden.example.net');
    expect(screen.getByLabelText('Port')).toHaveDisplayValue('8443');
  });

  it('is saved beside the home address, without switching to Away', async () => {
    const app = await renderAddressForm('Away');

    await submitNewAddress();

    expect(await app.getSavedControllers()).toMatchObject([
      { homeAddress: HOME_ADDRESS, remoteAddress: NEW_ADDRESS, location: 'Home' },
    ]);
  });

  it('returns to the screen that started the flow', async () => {
    await renderAddressForm('Away');

    await submitNewAddress();

    expect(screen.getByRole('button', { name: /^Remote address/ })).toHaveTextContent(/10\.8\.0\.2:8080/);
  });
});
