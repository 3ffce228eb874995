import type { ControllerClient } from '../../api/controllerClient';
import { getRequestFailure } from '../../api/requestError';
import { applyPollFailure, POLL_INTERVAL_MS, STALE_AFTER_MS } from '../../domain/connection';
import { applySnapshot } from './applySnapshot';
import type { LiveStore } from './liveState';

interface RunningPoll {
  abortController: AbortController;
  writtenChannelIds: Set<string>;
  completion: Promise<void>;
}

/** Polls one controller at a fixed rate, and keeps its readings and connection status in the live store. */
export class Poller {
  private runningPoll: RunningPoll | null = null;
  private pollTimer?: ReturnType<typeof setTimeout>;
  private staleTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly client: ControllerClient,
    private readonly store: LiveStore,
  ) {}

  start(): void {
    const { isPolling, status, lastSeenAtMs } = this.store.getState();
    if (isPolling) {
      return;
    }
    // Timers do not run while the app is suspended, so the age is taken from the clock, which may have been set back.
    const ageMs = Date.now() - (lastSeenAtMs ?? 0);
    if (status === 'Online' && ageMs >= 0 && ageMs < STALE_AFTER_MS) {
      this.scheduleStale(STALE_AFTER_MS - ageMs);
    } else if (status === 'Online' || status === 'Stale') {
      this.store.setState({ status: 'Connecting', failureCount: 0 });
    }
    this.store.setState({ isPolling: true });
    void this.startPoll();
  }

  /** Discards the poll in flight, so that it counts neither as a failure nor as live data. */
  stop(): void {
    clearTimeout(this.pollTimer);
    this.runningPoll?.abortController.abort();
    this.runningPoll = null;
    this.store.setState({ isPolling: false });
  }

  dispose(): void {
    this.stop();
    clearTimeout(this.staleTimer);
  }

  /** Resolves when a poll that started after this call has settled. */
  async refresh(): Promise<void> {
    await this.runningPoll?.completion;
    await this.startPoll();
  }

  /** Keeps the poll in flight from overwriting the result of a write to `channelId`. */
  markChannelWritten(channelId: string): void {
    this.runningPoll?.writtenChannelIds.add(channelId);
  }

  /** Starts a poll unless one is in flight, and times the next one from it. */
  private async startPoll(): Promise<void> {
    if (this.store.getState().isPolling && !this.runningPoll) {
      clearTimeout(this.pollTimer);
      this.pollTimer = setTimeout(() => void this.refresh(), POLL_INTERVAL_MS);
      const abortController = new AbortController();
      const writtenChannelIds = new Set<string>();
      const completion = this.runPoll(abortController.signal, writtenChannelIds);
      this.runningPoll = { abortController, writtenChannelIds, completion };
    }
    await this.runningPoll?.completion;
  }

  private async runPoll(signal: AbortSignal, writtenChannelIds: Set<string>): Promise<void> {
    const result = await this.client.poll(signal).catch(getRequestFailure);
    if (signal.aborted) {
      return;
    }
    this.runningPoll = null;
    if ('kind' in result) {
      this.store.setState((state) => ({ ...applyPollFailure(state), pollFailure: result }));
    } else {
      this.scheduleStale(STALE_AFTER_MS);
      this.store.setState((state) => applySnapshot(state, result, { nowMs: Date.now(), writtenChannelIds }));
    }
  }

  private scheduleStale(delayMs: number): void {
    clearTimeout(this.staleTimer);
    this.staleTimer = setTimeout(() => {
      const { status, isPolling } = this.store.getState();
      if (status === 'Online') {
        // Data that expired without a failed poll says nothing about the connection.
        this.store.setState({ status: isPolling ? 'Stale' : 'Connecting' });
        void this.startPoll();
      }
    }, delayMs);
  }
}
