import { screen } from '@testing-library/react-native';

import { advanceTime } from '../../support/advanceTime';
import { renderApp, type RenderOptions, type TestApp } from '../../support/renderApp';
import { pressButton, pressElement } from '../../support/userActions';

const MAX_WAIT_ROUND_COUNT = 20;

/** A load sends about one request per clock step. Returns after at most 1.2 s, for a delayed load. */
async function waitForHistory(): Promise<void> {
  let roundCount = 0;
  do {
    await advanceTime(50, 1);
    roundCount += 1;
  } while (
    roundCount < MAX_WAIT_ROUND_COUNT &&
    screen.queryAllByLabelText(/^Loading|are loading/).length > 0
  );
}

export async function retryDownload(buttonName: string): Promise<void> {
  await pressButton(buttonName);
  await waitForHistory();
}

export function getSummaryText(): string {
  const summary = screen.getByRole('button', { name: /Open Insights/ });
  return summary.props.accessibilityLabel.replace('. Open Insights', '');
}

export async function selectPeriod(label: string): Promise<void> {
  await pressElement('tab', label);
  await waitForHistory();
}

export async function openInsights(): Promise<void> {
  await pressButton(/Open Insights/);
  await waitForHistory();
}

/** Starts the app and waits for the summary. */
export async function renderDashboard(options?: RenderOptions): Promise<TestApp> {
  const app = await renderApp(options);
  await waitForHistory();
  return app;
}

export async function renderInsights(options?: RenderOptions): Promise<TestApp> {
  const app = await renderDashboard(options);
  await openInsights();
  return app;
}

/** Keeps the app in the background for `durationMs`. */
export async function leaveApp(app: TestApp, durationMs: number): Promise<void> {
  await app.enterBackground();
  await advanceTime(durationMs, durationMs);
  await app.enterForeground();
  await waitForHistory();
}
