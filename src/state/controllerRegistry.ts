import type { QueryClient } from '@tanstack/react-query';
import isEqual from 'fast-deep-equal';

import { getCurrentAddress, type SavedController } from '../domain/controller';
import type { PlatformServices } from '../platform/services';
import type { ActivityStore } from './activityStore';
import {
  findController,
  omitController,
  type ControllersState,
  type ControllersStore,
} from './controllersStore';
import { ControllerSession } from './session/controllerSession';
import type { LastPoll } from './session/liveState';
import type { ControllerCache } from './storage/controllerCache';
import { runStorageWrite } from './storage/storageError';

interface RegistryOptions {
  services: Pick<PlatformServices, 'fetch' | 'tokenStore'>;
  controllersStore: ControllersStore;
  activityStore: ActivityStore;
  queryClient: QueryClient;
  cache: ControllerCache;
}

/**
 * Keeps one session per saved controller. The record is written last and removed last, so a kill between two
 * writes leaves at worst a token that the next launch deletes, or a controller that asks to be paired again.
 */
export class ControllerRegistry {
  readonly sessions = new Map<string, ControllerSession>();
  private readonly unsubscribeFromControllers: () => void;

  constructor(private readonly options: RegistryOptions) {
    this.unsubscribeFromControllers = options.controllersStore.subscribe((state, previousState) =>
      this.applyAddressChanges(state, previousState),
    );
  }

  async restoreSessions({ isCacheDiscarded }: { isCacheDiscarded: boolean }): Promise<void> {
    const { services, controllersStore, cache } = this.options;
    const { controllers } = controllersStore.getState();
    // A failed deletion must not prevent the launch. The next launch repeats it.
    await this.deleteOrphanedData().catch(() => undefined);
    await Promise.all(
      controllers.map(async (controller) => {
        const [token, lastPoll] = await Promise.all([
          services.tokenStore.getToken(controller.id).catch(() => null),
          isCacheDiscarded ? cache.discard(controller.id) : cache.restore(controller.id),
        ]);
        this.openSession(controller, token, lastPoll);
      }),
    );
  }

  /** Saves a new controller and makes it active. Saves nothing when a write fails. */
  async addController(controller: SavedController, token: string): Promise<void> {
    const { controllersStore, services } = this.options;
    await this.replaceToken(controller.id, token);
    this.openSession(controller, token, undefined);
    try {
      await controllersStore.saveState(({ controllers }) => ({
        controllers: [...controllers, controller],
        activeControllerId: controller.id,
      }));
    } catch (error) {
      this.closeSession(controller.id);
      await runStorageWrite(`token:${controller.id}`, () => services.tokenStore.deleteToken(controller.id));
      throw error;
    }
  }

  async replaceToken(id: string, token: string): Promise<void> {
    await runStorageWrite(`token:${id}`, () => this.options.services.tokenStore.setToken(id, token));
    this.sessions.get(id)?.updateCredentials({ token });
  }

  /** Deletes the controller's token, cache and record. Rejects with a `StorageError` when a write fails. */
  async removeController(id: string): Promise<void> {
    await runStorageWrite(`token:${id}`, () => this.options.services.tokenStore.deleteToken(id));
    this.sessions.get(id)?.updateCredentials({ token: null });
    await this.options.cache.remove(id);
    await this.options.controllersStore.saveState((state) => omitController(state, id));
    this.closeSession(id);
  }

  dispose(): void {
    this.unsubscribeFromControllers();
    this.sessions.forEach((session) => session.dispose());
  }

  /** Deletes what an uninstall on iOS, a kill during pairing or a reset of the controllers left behind. */
  private async deleteOrphanedData(): Promise<void> {
    const { services, controllersStore, cache } = this.options;
    const savedIds = controllersStore.getState().controllers.map(({ id }) => id);
    const orphanedIds = await services.tokenStore.deleteTokensExcept(savedIds);
    await Promise.all(orphanedIds.map((id) => cache.remove(id)));
  }

  private openSession(
    controller: SavedController,
    token: string | null,
    lastPoll: LastPoll | undefined,
  ): ControllerSession {
    const session = new ControllerSession(controller.id, {
      fetch: this.options.services.fetch,
      activityStore: this.options.activityStore,
      credentials: { address: getCurrentAddress(controller), token },
      lastPoll,
    });
    this.sessions.set(controller.id, session);
    return session;
  }

  private closeSession(id: string): void {
    this.sessions.get(id)?.dispose();
    this.sessions.delete(id);
    this.options.queryClient.removeQueries({ queryKey: [id] });
  }

  private applyAddressChanges(state: ControllersState, previousState: ControllersState): void {
    for (const controller of state.controllers) {
      const previousController = findController(previousState, controller.id);
      const address = getCurrentAddress(controller);
      if (previousController && !isEqual(address, getCurrentAddress(previousController))) {
        this.sessions.get(controller.id)?.updateCredentials({ address });
      }
    }
  }
}
