import { replaceEqualDeep } from '@tanstack/react-query';

import type { LiveSnapshot } from '../../api/controllerClient';
import { appendSample } from '../../domain/trend';
import { reconcileCommandState, type CommandState } from './commandState';
import type { LiveState } from './liveState';

interface SnapshotContext {
  nowMs: number;
  /** Channels with a write that ended after the poll started. The snapshot may predate that write. */
  writtenChannelIds: ReadonlySet<string>;
}

/** Returns the state after a successful poll. Unchanged records keep their identity, so they do not re-render. */
export function applySnapshot(
  state: LiveState,
  snapshot: LiveSnapshot,
  { nowMs, writtenChannelIds }: SnapshotContext,
): LiveState {
  const commandStates = new Map<string, CommandState>();
  const channels = snapshot.channels.map((polledChannel) => {
    const previousChannel = state.channels.find(({ id }) => id === polledChannel.id);
    const previousCommandState = state.commandStates.get(polledChannel.id);
    const isSuperseded = previousChannel !== undefined && writtenChannelIds.has(polledChannel.id);
    const commandState = isSuperseded
      ? previousCommandState
      : reconcileCommandState(previousCommandState, polledChannel, previousChannel);
    if (commandState) {
      commandStates.set(polledChannel.id, commandState);
    }
    return isSuperseded ? previousChannel : polledChannel;
  });

  return {
    ...state,
    status: 'Online',
    failureCount: 0,
    pollFailure: null,
    lastSeenAtMs: nowMs,
    clockOffsetMs: snapshot.clockOffsetMs,
    sensors: replaceEqualDeep(state.sensors, snapshot.sensors),
    channels: replaceEqualDeep(state.channels, channels),
    commandStates,
    recentSamples: new Map(
      snapshot.sensors.map((sensor) => [
        sensor.id,
        appendSample(state.recentSamples.get(sensor.id) ?? [], sensor, nowMs),
      ]),
    ),
  };
}
