import { applyPollFailure, type Connection, type ConnectionStatus } from './connection';

/** Returns the status after each of three failed polls. */
function listStatusesAfterFailures(status: ConnectionStatus): ConnectionStatus[] {
  let connection: Connection = { status, failureCount: 0 };
  return [1, 2, 3].map(() => {
    connection = applyPollFailure(connection);
    return connection.status;
  });
}

describe('applyPollFailure', () => {
  it.each(['Connecting', 'Stale'] as const)('turns %s into Offline on the third failure', (status) => {
    expect(listStatusesAfterFailures(status)).toEqual(['Stale', 'Stale', 'Offline']);
  });

  it.each(['Online', 'Offline', 'AuthFailed'] as const)('counts no failure while %s', (status) => {
    expect(applyPollFailure({ status, failureCount: 0 })).toEqual({ status, failureCount: 0 });
  });
});
