import { isConnectionFailure, type RequestFailure } from '../../api/requestError';
import { isReachable } from '../../domain/connection';
import { isAppActive, type ActivityStore } from '../activityStore';
import type { LiveStore } from '../session/liveState';

/** Returns why nothing may be sent to the controller now, or null. */
export function findWriteBlocker(liveStore: LiveStore, activityStore: ActivityStore): RequestFailure | null {
  const { status } = liveStore.getState();
  if (!isReachable(status)) {
    return { kind: status === 'AuthFailed' ? 'unauthorized' : 'network' };
  }
  return isAppActive(activityStore.getState()) ? null : { kind: 'notSent' };
}

/**
 * Calls `onInterruption` when the app enters the background or locks, or the connection is lost or replaced.
 * Returns a function that unsubscribes.
 */
export function subscribeToInterruptions(
  liveStore: LiveStore,
  activityStore: ActivityStore,
  onInterruption: () => void,
): () => void {
  const unsubscribeFromActivity = activityStore.subscribe((activity) => {
    if (!isAppActive(activity)) {
      onInterruption();
    }
  });
  const unsubscribeFromLiveState = liveStore.subscribe(({ status, pollFailure }, previousState) => {
    const hasNewFailure = pollFailure !== null && pollFailure !== previousState.pollFailure;
    if (!isReachable(status) || (hasNewFailure && isConnectionFailure(pollFailure))) {
      onInterruption();
    }
  });
  return () => {
    unsubscribeFromActivity();
    unsubscribeFromLiveState();
  };
}
