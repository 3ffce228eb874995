import { createStore, type StoreApi } from 'zustand';

import { MINUTE_MS, SECOND_MS } from '../../domain/time';
import type { LifecycleState } from '../../platform/device';
import type { PlatformServices } from '../../platform/services';
import type { Activity, ActivityStore } from '../activityStore';
import { openLockSettingsStore, type LockSettingsStore } from './lockSettingsStore';
import { OwnerVerifier, type Verification } from './ownerVerifier';
import { Stopwatch } from './stopwatch';

/** Android can deliver a prompt's success before the app is active again. */
const PROMPT_RETURN_GRACE_MS = 5 * SECOND_MS;

type LockServices = Pick<PlatformServices, 'keyValueStore' | 'authenticator' | 'appLifecycle'>;

interface LockStatus {
  /** True from entering the background with the lock on until the timeout has been evaluated. */
  isCovered: boolean;
  /** Whether the current screen stays mounted while locked. Otherwise unlocking starts a new stack. */
  isScreenRetained: boolean;
  isPrompting: boolean;
  /** The result of the latest prompt since locking. */
  verification: Verification | null;
  isPasscodeAllowed: boolean;
}

/** Follows the app's lifecycle, and decides when the app is locked. It is the only writer of `activityStore`. */
export class AppLock {
  readonly activityStore: ActivityStore;
  readonly statusStore: StoreApi<LockStatus> = createStore<LockStatus>(() => ({
    isCovered: false,
    isScreenRetained: false,
    isPrompting: false,
    verification: null,
    isPasscodeAllowed: false,
  }));
  readonly dispose: () => void;
  private readonly verifier: OwnerVerifier;
  private backgroundPeriod: { stopwatch: Stopwatch; minTimeoutMs: number } | null = null;
  private isAutomaticPromptDue = true;
  private retainCount = 0;

  constructor(
    private readonly services: LockServices,
    readonly settingsStore: LockSettingsStore,
  ) {
    const { appLifecycle, authenticator } = services;
    this.verifier = new OwnerVerifier(authenticator);
    this.activityStore = createStore<Activity>(() => ({
      isForeground: appLifecycle.getState() !== 'background',
      isLocked: settingsStore.getState().isEnabled,
    }));
    this.dispose = appLifecycle.subscribe((state) => this.handleLifecycleState(state));
  }

  get isContentHidden(): boolean {
    return this.activityStore.getState().isLocked || this.statusStore.getState().isCovered;
  }

  /** Prompts once per launch or return to the app, as soon as the app is locked and active. */
  promptAutomatically(): void {
    const isActive = this.services.appLifecycle.getState() === 'active';
    if (this.isAutomaticPromptDue && isActive && this.activityStore.getState().isLocked) {
      this.isAutomaticPromptDue = false;
      void this.requestUnlock();
    }
  }

  async requestUnlock(): Promise<void> {
    if ((await this.verifyOwner('Unlock your garden')) === 'verified') {
      this.activityStore.setState({ isLocked: false });
    }
  }

  /** Changes nothing unless the user authenticates. Rejects with a `StorageError` when the write fails. */
  async requestEnabled(isEnabled: boolean): Promise<void> {
    const verification = await this.verifyOwner(isEnabled ? 'Turn on the app lock' : 'Turn off the app lock');
    if (verification === 'verified' || (verification === 'noPasscode' && !isEnabled)) {
      await this.settingsStore.saveState((settings) => ({ ...settings, isEnabled }));
    }
  }

  /** Unlocks a phone that has no passcode, and turns the lock off. Rejects when that cannot be saved. */
  async disableWithoutPasscode(): Promise<void> {
    if (this.statusStore.getState().verification === 'noPasscode') {
      this.activityStore.setState({ isLocked: false });
      await this.settingsStore.saveState((settings) => ({ ...settings, isEnabled: false }));
    }
  }

  /** Until the returned function is called, leaving the app and unlocking it returns to the current screen. */
  retainScreen(): () => void {
    this.retainCount += 1;
    return () => {
      this.retainCount -= 1;
    };
  }

  private async verifyOwner(promptMessage: string): Promise<Verification> {
    if (this.statusStore.getState().isPrompting) {
      return 'rejected';
    }
    this.statusStore.setState({ isPrompting: true });
    const verification = await this.verifier.verifyOwner(promptMessage);
    const { isPasscodeAllowed } = this.verifier;
    this.statusStore.setState({ isPrompting: false, verification, isPasscodeAllowed });

    if (verification === 'verified' && this.backgroundPeriod) {
      this.backgroundPeriod = { stopwatch: new Stopwatch(), minTimeoutMs: PROMPT_RETURN_GRACE_MS };
    }
    if (this.activityStore.getState().isForeground) {
      this.endBackgroundPeriod();
    }
    return verification;
  }

  // iOS passes through `inactive` for every system dialog, the prompt included, so that state is ignored.
  private handleLifecycleState(state: LifecycleState): void {
    if (state === 'background') {
      this.startBackgroundPeriod();
      this.activityStore.setState({ isForeground: false });
    } else if (state === 'active') {
      // Android's prompt can itself cause `background`. Its result then decides whether the user was away.
      if (!this.statusStore.getState().isPrompting) {
        this.endBackgroundPeriod();
      }
      this.activityStore.setState({ isForeground: true });
      this.promptAutomatically();
    }
  }

  private startBackgroundPeriod(): void {
    this.backgroundPeriod ??= { stopwatch: new Stopwatch(), minTimeoutMs: 0 };
    this.isAutomaticPromptDue = !this.statusStore.getState().isPrompting;
    if (!this.isContentHidden) {
      this.statusStore.setState({
        isCovered: this.settingsStore.getState().isEnabled,
        isScreenRetained: this.retainCount > 0,
        verification: null,
      });
    }
  }

  private endBackgroundPeriod(): void {
    const { isEnabled, timeoutMin } = this.settingsStore.getState();
    const period = this.backgroundPeriod;
    if (isEnabled && period?.stopwatch.hasReached(Math.max(timeoutMin * MINUTE_MS, period.minTimeoutMs))) {
      this.activityStore.setState({ isLocked: true });
    }
    this.backgroundPeriod = null;
    this.statusStore.setState({ isCovered: false });
  }
}

export async function openAppLock(services: LockServices): Promise<AppLock> {
  return new AppLock(services, await openLockSettingsStore(services.keyValueStore));
}
