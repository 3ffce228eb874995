import { renderApp, type RenderOptions, type TestApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

export async function renderSettings(options?: RenderOptions): Promise<TestApp> {
  const app = await renderApp(options);
  await pressButton('Settings');
  return app;
}
