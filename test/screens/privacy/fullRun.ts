import { inspect } from 'node:util';
import { screen } from '@testing-library/react-native';

import { MAIN_TENT, SEEDLING_SHELF } from '../../../dev/simulator/definitions';
import { advanceTime } from '../../support/advanceTime';
import { dragSlider } from '../../support/dragSlider';
import { renderApp, type TestApp } from '../../support/renderApp';
import * as userActions from '../../support/userActions';
import { openDiscoveredController, submitPairForm } from '../pairing/pairingActions';

export const PASSWORD = 'correct-horse-battery';
const WRONG_PASSWORD = `in${PASSWORD}`;

const CONSOLE_METHODS = ['debug', 'error', 'info', 'log', 'trace', 'warn'] as const;

export interface RunRecord {
  app: TestApp;
  consoleOutput: string[];
  /** The text and props of every host element after each step, except the password field's own value. */
  renderedTrees: string[];
}

function serializeRenderedTree(): string {
  const elements = screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string');
  return elements
    .flatMap(({ props, children }) => [
      ...children,
      ...Object.values(props.secureTextEntry ? { ...props, value: null } : props),
    ])
    .filter((value) => typeof value === 'string' || value?.constructor === Object)
    .map((value) => (value.$$typeof ? '' : inspect(value, { depth: 1 })))
    .join('\n');
}

/** Fails every request, in a way that quotes its credentials, as a proxy or a network library can. */
function quoteRequestsInFailures(
  { simulator }: TestApp,
  kind: 'networkError' | 'errorPage' | 'invalidJson',
): void {
  simulator.faults.setInterceptor((request) => {
    const message = `Failed: ${JSON.stringify(request)}`;
    if (kind === 'networkError') {
      throw new Error(message);
    }
    return new Response(message, { status: kind === 'errorPage' ? 500 : 200 });
  });
}

const FAILURE_KINDS = ['networkError', 'errorPage', 'invalidJson'] as const;

/** Pairs the first of two discovered controllers, uses every feature, and then meets every kind of failure. */
export async function recordFullRun(): Promise<RunRecord> {
  const consoleOutput: string[] = [];
  const renderedTrees: string[] = [];
  const consoleSpies = CONSOLE_METHODS.map((method) =>
    jest
      .spyOn(console, method)
      .mockImplementation((...values) => consoleOutput.push(inspect(values, { depth: 8 }))),
  );

  async function runStep(step: Promise<void>): Promise<void> {
    await step;
    renderedTrees.push(serializeRenderedTree());
  }
  const pressButton = (name: string | RegExp) => runStep(userActions.pressButton(name));
  const openTab = (name: string) => runStep(userActions.openTab(name));

  const app = await renderApp({
    isPaired: false,
    definitions: [{ ...MAIN_TENT, password: PASSWORD }, SEEDLING_SHELF],
  });
  const { faults } = app.simulator;

  await runStep(openDiscoveredController());
  await runStep(submitPairForm(WRONG_PASSWORD));
  for (const kind of FAILURE_KINDS) {
    quoteRequestsInFailures(app, kind);
    await runStep(submitPairForm(PASSWORD));
  }
  faults.setInterceptor(null);
  await runStep(submitPairForm(PASSWORD));

  await pressButton(/^Tent RH/);
  await pressButton('Share as CSV');
  await pressButton('Back');
  await pressButton(/Open Insights$/);
  await pressButton('Back');
  await openTab('Energy');
  await pressButton('Share as CSV');
  await openTab('Control');
  await runStep(dragSlider('Light 2 level', 40).then(() => advanceTime()));
  await openTab('Automation');
  await pressButton('Edit Chili 12/12');
  await userActions.enterText('Name', 'Habanero');
  await pressButton('Save');
  await openTab('Rules');
  await pressButton(/^Mould guard/);
  await userActions.enterText('Name', 'Vent');
  for (const kind of FAILURE_KINDS) {
    quoteRequestsInFailures(app, kind);
    await pressButton('Save');
  }
  faults.setInterceptor(null);
  await pressButton('Save');
  await pressButton('Settings');
  await pressButton(/^Controllers/);
  await pressButton('Back');
  await pressButton('Back');

  await openTab('Control');
  for (const kind of FAILURE_KINDS) {
    quoteRequestsInFailures(app, kind);
    await runStep(userActions.pressElement('switch', 'Fan 2'));
    await runStep(advanceTime(5000));
  }
  await openTab('Dashboard');
  await runStep(advanceTime(60_000, 5000));
  faults.setInterceptor(null);
  faults.revokeTokens();
  await runStep(advanceTime(20_000, 5000));
  await app.enterBackground();
  await runStep(app.relaunch());

  consoleSpies.forEach((spy) => spy.mockRestore());
  return { app, consoleOutput, renderedTrees };
}
