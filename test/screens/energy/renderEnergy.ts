import { screen } from '@testing-library/react-native';

import type { Simulator } from '../../../dev/simulator/simulator';
import { renderApp, type RenderOptions, type TestApp } from '../../support/renderApp';
import { stubResponse } from '../../support/stubResponse';
import { openTab } from '../../support/userActions';

/** Answers energy requests with `body`, which the simulation does not change as time passes. */
export function serveEnergy(simulator: Simulator, body: unknown): void {
  stubResponse(simulator, '/api/energy', 200, body);
}

export function getEnergyQueries({ requestLog }: Simulator): string[] {
  return requestLog.filter(({ path }) => path === '/api/energy').map(({ url }) => new URL(url).search);
}

/** Opens the Energy tab, with a price of 0.30 by default. Without `body`, the simulator's own records are used. */
export async function renderEnergy(body?: unknown, options: RenderOptions = {}): Promise<TestApp> {
  const app = await renderApp({ settings: { energyPrice: 0.3 }, hasNativeCharts: true, ...options });
  if (body !== undefined) {
    serveEnergy(app.simulator, body);
  }
  await openTab('Energy');
  return app;
}

/** Returns what a screen reader says for the table row of `label`. */
export function getRowText(label: string): string {
  return screen.getByRole('button', { name: new RegExp(`^${label}, Runtime`) }).props.accessibilityLabel;
}
