import { screen } from '@testing-library/react-native';

import type { Simulator } from '../../../dev/simulator/simulator';
import type { Profile } from '../../../src/domain/profiles/profile';
import { renderApp, type RenderOptions, type TestApp } from '../../support/renderApp';
import { openTab, pressButton } from '../../support/userActions';

export async function openProfileList(options?: RenderOptions): Promise<TestApp> {
  const app = await renderApp(options);
  await openTab('Automation');
  return app;
}

/** Opens the editor on the main tent's inactive profile with the id `chili`. */
export async function openChiliEditor(options?: RenderOptions): Promise<TestApp> {
  const app = await openProfileList(options);
  await pressButton('Edit Chili 12/12');
  return app;
}

/** Opens the editor on the Flowering template. */
export async function openNewProfileEditor(options?: RenderOptions): Promise<TestApp> {
  const app = await openProfileList(options);
  await pressButton('New profile');
  await pressButton(/^Flowering/);
  return app;
}

export function getProfile(simulator: Simulator, idOrName: string): Profile {
  const profile = simulator.state.profiles.find(({ id, name }) => id === idOrName || name === idOrName);
  if (!profile) {
    throw new Error(`The simulator has no profile with the id or name "${idOrName}"`);
  }
  return profile;
}

/** Returns `METHOD /path` for each request that was not a GET. */
export function getWrites({ requestLog }: Simulator): string[] {
  return requestLog.filter(({ method }) => method !== 'GET').map(({ method, path }) => `${method} ${path}`);
}

/** Returns the error that a text field shows, or its unit while it has none. */
export function getFieldHint(label: string): string | undefined {
  return screen.getByLabelText(label).props.accessibilityHint;
}

export function isEditorOpen(): boolean {
  return screen.queryByLabelText('Day humidity', { includeHiddenElements: true }) !== null;
}
