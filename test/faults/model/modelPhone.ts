import { FakeAppLifecycle } from '../../../dev/fakes/FakeAppLifecycle';
import { FakeAuthenticator } from '../../../dev/fakes/FakeAuthenticator';
import { FakeDeviceSettings } from '../../../dev/fakes/FakeDeviceSettings';
import { FakeKeyValueStore } from '../../../dev/fakes/FakeKeyValueStore';
import { FakeToaster } from '../../../dev/fakes/FakeToaster';
import { FakeTokenStore } from '../../../dev/fakes/FakeTokenStore';
import type { ControllerAddress } from '../../../src/domain/controller';
import { openAppRuntime, type AppRuntime } from '../../../src/state/appRuntime';
import { setActiveController } from '../../../src/state/controllersStore';
import { openAppLock } from '../../../src/state/lock/appLock';
import { savePairing } from '../../../src/state/pairing/savePairing';
import { advanceClock } from './advanceClock';
import type { Collection } from './collections';
import { ModelScreen } from './modelScreen';
import type { ObservedController } from './observedController';
import type { RequestMonitor } from './requestMonitor';

interface PhoneOptions {
  controllers: ObservedController[];
  collection: Collection;
  monitor: RequestMonitor;
  violations: string[];
}

/** The app's real runtime on fake storage, with a `ModelScreen` per saved controller. */
export class ModelPhone {
  readonly services;
  readonly screens = new Map<string, ModelScreen>();
  runtime!: AppRuntime;
  /** Undefined without a saved controller. */
  activeScreen: ModelScreen | undefined;
  private unmountActiveScreen: (() => void) | undefined;

  constructor(private readonly options: PhoneOptions) {
    this.services = {
      fetch: options.monitor.fetch,
      keyValueStore: new FakeKeyValueStore(),
      tokenStore: new FakeTokenStore(),
      toaster: new FakeToaster(),
      deviceSettings: new FakeDeviceSettings(),
      authenticator: new FakeAuthenticator(),
      appLifecycle: new FakeAppLifecycle(),
    };
  }

  async launchApp(): Promise<void> {
    this.runtime = await openAppRuntime(this.services, await openAppLock(this.services));
    this.updateScreens();
    this.runtime.appLock.promptAutomatically();
    await this.unlockApp();
  }

  /** Ends the app without a lifecycle event, so nothing is written to the cache. */
  killApp(): void {
    this.options.monitor.revokeWrites();
    this.showScreen(undefined);
    this.screens.clear();
    this.runtime.dispose();
    this.runtime.appLock.dispose();
  }

  async visitBackground(durationMs: number): Promise<void> {
    this.options.monitor.revokeWrites();
    this.services.appLifecycle.setState('background');
    await advanceClock(durationMs);
    this.services.appLifecycle.setState('active');
    await this.unlockApp();
  }

  /** Saves the result of a successful login, and shows that controller. */
  async pairController({ id, simulator }: ObservedController, address: ControllerAddress): Promise<void> {
    const login = { serial: id, token: simulator.issueToken(), firmwareVersion: '1' };
    this.options.monitor.tokenOwners.set(login.token, id);
    await savePairing(this.runtime, { address, login, name: id, timeZone: 'UTC' });
    this.revokeWrites(id);
    this.updateScreens();
  }

  async switchController(id: string): Promise<void> {
    await setActiveController(this.runtime.controllersStore, id);
    this.updateScreens();
  }

  async removeController(id: string): Promise<void> {
    await this.runtime.registry.removeController(id);
    this.revokeWrites(id);
    this.screens.delete(id);
    this.updateScreens();
  }

  revokeWrites(id: string): void {
    this.options.monitor.revokeWrites(({ controllerId }) => controllerId === id);
  }

  private async unlockApp(): Promise<void> {
    await advanceClock(0);
    if (this.services.authenticator.getPendingPrompt()) {
      this.services.authenticator.resolvePrompt('success');
      await advanceClock(0);
    }
  }

  private updateScreens(): void {
    const { runtime, screens, options } = this;
    for (const controller of options.controllers) {
      if (runtime.registry.sessions.has(controller.id) && !screens.has(controller.id)) {
        const onConnectionFailure = () => this.revokeWrites(controller.id);
        screens.set(controller.id, new ModelScreen({ ...options, runtime, controller, onConnectionFailure }));
      }
    }
    this.showScreen(screens.get(runtime.controllersStore.getState().activeControllerId ?? ''));
  }

  private showScreen(screen: ModelScreen | undefined): void {
    if (screen !== this.activeScreen) {
      this.unmountActiveScreen?.();
      this.activeScreen = screen;
      this.unmountActiveScreen = screen?.mount();
    }
  }
}
