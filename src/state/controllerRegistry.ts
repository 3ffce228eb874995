import type { QueryClient } from '@tanstack/react-query';
import isEqual from 'fast-deep-equal';

import { getCurrentAddress, type ControllerChanges, type SavedController } from '../domain/controller';
import type { PlatformServices } from '../platform/services';
import type { ActivityStore } from './activityStore';
import {
  findController,
  omitController,
  updateController,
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
    const { controllersStore, cache } = this.options;
    const { controllers } = controllersStore.getState();
    // A failed deletion must not prevent the launch. The next launch repeats it.
    await this.deleteOrphanedData().catch(() => undefined);
    await Promise.all(
      controllers.map(async (controller) => {
        const [token, lastPoll] = await Promise.all([
          this.readToken(controller.id),
          isCacheDiscarded ? cache.discard(controller.id) : cache.restore(controller.id),
        ]);
        this.openSession(controller, token, lastPoll);
      }),
    );
  }

  /** Saves a new controller and makes it active. Saves nothing when a write fails. */
  async addController(controller: SavedController, token: string): Promise<void> {
    await this.storeToken(controller.id, token);
    this.openSession(controller, token, undefined);
    try {
      await this.options.controllersStore.saveState(({ controllers }) => ({
        controllers: [...controllers, controller],
        activeControllerId: controller.id,
      }));
    } catch (error) {
      this.closeSession(controller.id);
      await this.storeToken(controller.id, null);
      throw error;
    }
  }

  /**
   * Stores the token before `changes`, so that the old token never goes to a new address, even after a kill.
   * The session has no token in between, so that its next poll does not take the new one to the old address.
   */
  async replaceCredentials(id: string, token: string, changes: ControllerChanges): Promise<void> {
    const session = this.sessions.get(id);
    const previousToken = await this.readToken(id);
    await this.storeToken(id, token);
    session?.updateCredentials({ token: null });
    try {
      await updateController(this.options.controllersStore, id, () => changes);
    } catch (error) {
      await this.storeToken(id, previousToken);
      session?.updateCredentials({ token: previousToken });
      throw error;
    }
    session?.updateCredentials({ token });
  }

  /** Deletes the controller's token, cache and record. Rejects with a `StorageError` when a write fails. */
  async removeController(id: string): Promise<void> {
    await this.storeToken(id, null);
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

  /** An unreadable token counts as absent. */
  private readToken(id: string): Promise<string | null> {
    return this.options.services.tokenStore.getToken(id).catch(() => null);
  }

  /** Null deletes the token. */
  private storeToken(id: string, token: string | null): Promise<void> {
    const { tokenStore } = this.options.services;
    return runStorageWrite(`token:${id}`, () =>
      token === null ? tokenStore.deleteToken(id) : tokenStore.setToken(id, token),
    );
  }

  private openSession(
    controller: SavedController,
    token: string | null,
    lastPoll: LastPoll | undefined,
  ): void {
    const session = new ControllerSession(controller.id, {
      fetch: this.options.services.fetch,
      activityStore: this.options.activityStore,
      credentials: { address: getCurrentAddress(controller), token },
      lastPoll,
    });
    this.sessions.set(controller.id, session);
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
