import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { AuthenticationResult } from '../../../src/platform/authenticator';
import type { LifecycleState } from '../../../src/platform/device';
import type { KeyValueStore } from '../../../src/platform/storage';
import { openLockSettingsStore } from '../../../src/state/lock/lockSettingsStore';
import { advanceTime } from '../../support/advanceTime';
import { renderApp, type RenderOptions, type TestApp } from '../../support/renderApp';
import { enterText, openTab, pressButton } from '../../support/userActions';

type LockOptions = RenderOptions & { timeoutMin?: number };

export async function enableLock(storage: KeyValueStore, timeoutMin = 0): Promise<void> {
  await (await openLockSettingsStore(storage)).saveState(() => ({ isEnabled: true, timeoutMin }));
}

export async function getStoredLockSettings({ services }: TestApp) {
  return (await openLockSettingsStore(services.keyValueStore)).getState();
}

/** Launches with the lock on. The automatic prompt is pending afterwards. */
export function renderLockedApp({
  timeoutMin,
  beforeLaunch,
  ...options
}: LockOptions = {}): Promise<TestApp> {
  return renderApp({
    ...options,
    async beforeLaunch(app) {
      await enableLock(app.services.keyValueStore, timeoutMin);
      await beforeLaunch?.(app);
    },
  });
}

export async function renderUnlockedApp(options?: LockOptions): Promise<TestApp> {
  const app = await renderLockedApp(options);
  await answerPrompt(app, 'success');
  return app;
}

export async function emitLifecycleState({ services }: TestApp, state: LifecycleState): Promise<void> {
  await act(async () => services.appLifecycle.setState(state));
  await advanceTime();
}

export async function resolvePrompt({ services }: TestApp, result: AuthenticationResult): Promise<void> {
  await act(async () => services.authenticator.resolvePrompt(result));
  await advanceTime();
}

/** Answers the pending prompt, with the lifecycle states that the current platform's prompt can cause. */
export async function answerPrompt(app: TestApp, result: AuthenticationResult): Promise<void> {
  await emitLifecycleState(app, Platform.OS === 'ios' ? 'inactive' : 'background');
  await resolvePrompt(app, result);
  await emitLifecycleState(app, 'active');
}

/** Skips `durationMs` on both clocks without rendering in between, as a suspended app does. */
export async function leaveAndReturn(app: TestApp, durationMs = 0): Promise<void> {
  await app.enterBackground();
  await advanceTime(durationMs, durationMs);
  await app.enterForeground();
}

/** From a tab. Leaves the editor with an unsaved name. */
export async function editProfile(): Promise<void> {
  await openTab('Automation');
  await pressButton('Edit Chili 12/12');
  await enterText('Name', 'Habanero');
}

export function queryLockScreen() {
  return screen.queryByRole('heading', { name: 'Your garden is locked' });
}

export function querySelectedTab(name: string) {
  return screen.queryByRole('tab', { name, selected: true });
}
