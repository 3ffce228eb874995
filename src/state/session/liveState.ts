import type { StoreApi } from 'zustand';

import type { RequestFailure } from '../../api/requestError';
import type { Channel } from '../../domain/channel';
import type { Connection } from '../../domain/connection';
import type { Sensor } from '../../domain/sensor';
import type { Sample } from '../../domain/trend';
import type { CommandState } from './commandState';

/** The part of the live state that is kept across launches. */
export interface LastPoll {
  sensors: Sensor[];
  channels: Channel[];
  /** Null until a poll has succeeded. */
  lastSeenAtMs: number | null;
}

export interface LiveState extends LastPoll, Connection {
  isPolling: boolean;
  /** Null when the latest poll succeeded. */
  pollFailure: RequestFailure | null;
  clockOffsetMs: number;
  /** By sensor id: polled values for the trend. */
  recentSamples: ReadonlyMap<string, Sample[]>;
  /** By channel id. A channel without an entry has nothing to report. */
  commandStates: ReadonlyMap<string, CommandState>;
}

export type LiveStore = StoreApi<LiveState>;

export function createLiveState(lastPoll: LastPoll | undefined, hasToken: boolean): LiveState {
  return {
    sensors: [],
    channels: [],
    lastSeenAtMs: null,
    ...lastPoll,
    status: hasToken ? 'Connecting' : 'AuthFailed',
    failureCount: 0,
    isPolling: false,
    pollFailure: null,
    clockOffsetMs: 0,
    recentSamples: new Map(),
    commandStates: new Map(),
  };
}
