import { MINUTE_MS } from '../../domain/time';
import type { ActivityStore } from '../activityStore';
import type { ControllerSession } from '../session/controllerSession';
import type { ControllerCache } from './controllerCache';

const CACHE_WRITE_INTERVAL_MS = MINUTE_MS;

interface CacheWriterOptions {
  cache: ControllerCache;
  sessions: ReadonlyMap<string, ControllerSession>;
  activityStore: ActivityStore;
  /** Called for the first of consecutive failures. */
  onFailure(): void;
}

/** Saves the changed caches once a minute and on entering the background. Returns a function that stops it. */
export function startCacheWriter({
  cache,
  sessions,
  activityStore,
  onFailure,
}: CacheWriterOptions): () => void {
  function getRevision({ controllerId, liveStore }: ControllerSession): string {
    return cache.getRevision(controllerId, liveStore.getState());
  }

  const savedRevisions = new WeakMap(
    [...sessions.values()].map((session) => [session, getRevision(session)]),
  );
  let isFailing = false;

  async function saveSession(session: ControllerSession): Promise<void> {
    const revision = getRevision(session);
    // Removal deletes the token first, so a session without one must not recreate its cache.
    if (revision !== savedRevisions.get(session) && session.hasToken) {
      await cache.save(session.controllerId, session.liveStore.getState());
      savedRevisions.set(session, revision);
    }
  }

  async function saveSessions(): Promise<void> {
    try {
      await Promise.all([...sessions.values()].map(saveSession));
      isFailing = false;
    } catch {
      if (!isFailing) {
        onFailure();
      }
      isFailing = true;
    }
  }

  const timer = setInterval(() => void saveSessions(), CACHE_WRITE_INTERVAL_MS);
  const unsubscribe = activityStore.subscribe((activity, previousActivity) => {
    if (previousActivity.isForeground && !activity.isForeground) {
      void saveSessions();
    }
  });
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}
