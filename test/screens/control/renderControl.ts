import { renderApp, type RenderOptions, type TestApp } from '../../support/renderApp';
import { openTab } from '../../support/userActions';

export async function renderControl(options?: RenderOptions): Promise<TestApp> {
  const app = await renderApp(options);
  await openTab('Control');
  return app;
}
