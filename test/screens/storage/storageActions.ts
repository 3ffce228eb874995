import type { FakeStorage } from '../../../dev/fakes/FakeStorage';
import storageV1 from '../../fixtures/storageV1.json';
import { renderApp, type TestApp } from '../../support/renderApp';
import { answerPrompt } from '../lock/lockActions';

export const CACHE_KEY = 'cache:GC:10:00:01';

export function replaceEntries({ entries }: FakeStorage, newEntries: Iterable<[string, string]>): void {
  entries.clear();
  for (const [key, value] of newEntries) {
    entries.set(key, value);
  }
}

/**
 * Launches on the format 1 fixture, in which the lock is on, with `replacedItems` as raw text. The controller
 * is powered off, so everything on screen comes from storage.
 */
export function renderStoredApp(replacedItems: Record<string, string> = {}): Promise<TestApp> {
  const items = Object.entries(storageV1.items).map(([key, item]): [string, string] => [
    key,
    replacedItems[key] ?? JSON.stringify(item),
  ]);
  return renderApp({
    isPaired: false,
    beforeLaunch({ services, simulator }) {
      simulator.faults.powerOff();
      replaceEntries(services.keyValueStore, items);
      replaceEntries(services.tokenStore, Object.entries(storageV1.tokens));
    },
  });
}

export async function openStoredApp(replacedItems?: Record<string, string>): Promise<TestApp> {
  const app = await renderStoredApp(replacedItems);
  await answerPrompt(app, 'success');
  return app;
}
