import { MAIN_TENT } from '../../../dev/simulator/definitions';
import type { WireRule } from '../../../dev/simulator/wireFormat';
import { renderApp, type RenderOptions, type TestApp } from '../../support/renderApp';
import { createWireRule } from '../../support/ruleFixtures';
import { openTab, pressButton, pressElement } from '../../support/userActions';

/** Starts the app on the rule list of a controller with one rule per element of `rules`. */
export async function openRuleList(
  rules: Partial<WireRule>[] = [{}],
  options: RenderOptions = {},
): Promise<TestApp> {
  const definition = { ...MAIN_TENT, ...options.definitions?.[0], rules: rules.map(createWireRule) };
  const app = await renderApp({ ...options, definitions: [definition] });
  await openTab('Automation');
  await openTab('Rules');
  return app;
}

/** Starts the app in the editor of the rule "Vent": humidity > 70 turns Fan 1 on, with `overrides`. */
export async function openRuleEditor(
  overrides: Partial<WireRule> = {},
  options?: RenderOptions,
): Promise<TestApp> {
  const app = await openRuleList([overrides], options);
  await pressButton(/^Vent/);
  return app;
}

export async function openTemplate(name: string): Promise<void> {
  await pressButton('New rule');
  await pressButton(new RegExp(`^${name}`));
}

export async function selectOption(label: string, option: string): Promise<void> {
  await pressButton(label);
  await pressElement('radio', new RegExp(`^${option}`));
}

export function getRuleRequests({ simulator }: TestApp, method: string) {
  return simulator.requestLog.filter(
    (request) => request.method === method && request.path.startsWith('/api/rules'),
  );
}
