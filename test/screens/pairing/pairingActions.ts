import { MAIN_TENT } from '../../../dev/simulator/definitions';
import { advanceTime } from '../../support/advanceTime';
import type { TestApp } from '../../support/renderApp';
import { enterText, pressButton } from '../../support/userActions';
import { openSwitcher } from '../controllers/controllerActions';

/** From Welcome. Resolves once the fake discovery has reported up to three controllers. */
export async function findControllers(): Promise<void> {
  await pressButton('Find controllers');
  await advanceTime(1000);
}

/** From Welcome. */
export async function openDiscoveredController(name = MAIN_TENT.name): Promise<void> {
  await findControllers();
  await pressButton(new RegExp(name));
}

/** From the tabs. */
export async function findMoreControllers(): Promise<void> {
  await openSwitcher();
  await pressButton('Add controller');
  await advanceTime(1000);
}

export async function submitAddressForm(host: string, port?: string): Promise<void> {
  await enterText('Host', host);
  if (port !== undefined) {
    await enterText('Port', port);
  }
  await pressButton('Continue');
}

/** From Welcome or Discovery. */
export async function enterAddress(host: string, port?: string): Promise<void> {
  await pressButton('Enter address manually');
  await submitAddressForm(host, port);
}

export async function submitPairForm(password = MAIN_TENT.password): Promise<void> {
  await enterText('Password', password);
  await pressButton('Pair');
}

export function getLoginRequests({ network }: TestApp) {
  return network.requestLog.filter(({ path }) => path === '/api/login');
}
