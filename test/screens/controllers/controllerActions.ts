import { screen } from '@testing-library/react-native';

import type { ControllerAddress } from '../../../src/domain/controller';
import { advanceTime } from '../../support/advanceTime';
import type { TestApp } from '../../support/renderApp';
import { pressButton, pressElement } from '../../support/userActions';

export function openSwitcher(): Promise<void> {
  return pressButton(/, switch controller$/);
}

/** From a tab. */
export async function switchController(name: string): Promise<void> {
  await openSwitcher();
  await pressElement('radio', new RegExp(`^${name},`));
}

/** From a tab. */
export async function openControllersScreen(): Promise<void> {
  await openSwitcher();
  await pressButton('Manage controllers');
}

/** From a tab. */
export async function openControllerDetail(name: string): Promise<void> {
  await openControllersScreen();
  await pressButton(new RegExp(`^${name}, `));
}

/** Returns what a screen reader says for a controller in the open switcher. */
export function getSwitcherLabel(name: string): string {
  return screen.getByRole('radio', { name: new RegExp(`^${name},`) }).props.accessibilityLabel;
}

export function queryBadge(label: string) {
  return screen.queryByRole('status', { name: `Connection: ${label}` });
}

/** Waits until a controller that has stopped answering is Offline, and the scan that follows has reported. */
export function waitUntilOffline(): Promise<void> {
  return advanceTime(45_000, 2500);
}

export function getRequestsTo({ network }: TestApp, { host }: ControllerAddress) {
  return network.requestLog.filter(({ url }) => new URL(url).hostname === host);
}
