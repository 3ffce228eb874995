import type { Channel, ChannelCommand } from '../domain/channel';
import type { DateRange, EnergyRecord } from '../domain/energy/energyRecord';
import type { Series } from '../domain/history/series';
import type { Profile, ProfileDraft } from '../domain/profiles/profile';
import type { Rule, RuleDraft } from '../domain/rules/rule';
import type { Sensor } from '../domain/sensor';
import type { TimeRange } from '../domain/time';

export interface LiveSnapshot {
  sensors: Sensor[];
  channels: Channel[];
  /** Phone time minus controller time. 0 while the controller's clock is right. */
  clockOffsetMs: number;
}

export interface ReadOptions {
  /** Drops the request from its queue, or aborts it in flight. */
  signal?: AbortSignal;
  /** Background reads wait behind all other reads. */
  isBackground?: boolean;
}

export interface RecordCollection<Item, Draft> {
  list(options?: ReadOptions): Promise<Item[]>;
  create(draft: Draft): Promise<void>;
  /** Preserves fields that the app does not know, as of the latest `list`. */
  update(id: string, draft: Draft): Promise<void>;
  remove(id: string): Promise<void>;
}

/** One paired controller. Timestamps are on the phone's clock, and every failure is a `RequestError`. */
export interface ControllerClient {
  /** Reads sensors and channels under one deadline. */
  poll(signal: AbortSignal): Promise<LiveSnapshot>;
  /** Resolves with the channel from the response, or null when the response has none. */
  sendCommand(channelId: string, command: ChannelCommand): Promise<Channel | null>;
  /** Temperatures are in °C. Sensor faults are included. */
  getHistory(sensor: Sensor, range: TimeRange, options?: ReadOptions): Promise<Series>;
  getEnergy(range: DateRange, options?: ReadOptions): Promise<EnergyRecord[]>;
  profiles: RecordCollection<Profile, ProfileDraft>;
  applyProfile(id: string): Promise<void>;
  rules: RecordCollection<Rule, RuleDraft>;
  /** Rejects the writes that have not been sent yet. */
  cancelWaitingWrites(): void;
  /** Holds back the reads that have not been sent yet. */
  setReadsPaused(isPaused: boolean): void;
  /** Aborts every request, and rejects later ones. */
  close(): void;
}
