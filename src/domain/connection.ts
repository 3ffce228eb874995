export type ConnectionStatus = 'Connecting' | 'Online' | 'Stale' | 'Offline' | 'AuthFailed';

export const POLL_INTERVAL_MS = 5000;
export const STALE_AFTER_MS = 30_000;
const OFFLINE_FAILURE_COUNT = 3;

export interface Connection {
  status: ConnectionStatus;
  /** Consecutive polls that failed after the data stopped being live. */
  failureCount: number;
}

export function applyPollFailure(connection: Connection): Connection {
  if (connection.status !== 'Connecting' && connection.status !== 'Stale') {
    return connection;
  }
  const failureCount = connection.failureCount + 1;
  return { status: failureCount >= OFFLINE_FAILURE_COUNT ? 'Offline' : 'Stale', failureCount };
}

/** Returns whether commands and reads may be sent in `status`. */
export function isReachable(status: ConnectionStatus): boolean {
  return status === 'Online' || status === 'Stale';
}

/** Returns whether the connection is lost, as opposed to not established yet or merely slow. */
export function isDisconnected(status: ConnectionStatus): boolean {
  return status === 'Offline' || status === 'AuthFailed';
}
