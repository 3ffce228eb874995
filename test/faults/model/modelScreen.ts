import { QueryObserver } from '@tanstack/react-query';

import { isConnectionFailure } from '../../../src/api/requestError';
import { isReachable, POLL_INTERVAL_MS } from '../../../src/domain/connection';
import type { AppRuntime } from '../../../src/state/appRuntime';
import { RecordGateway } from '../../../src/state/records/recordGateway';
import { RecordWriter } from '../../../src/state/records/recordWriter';
import type { ControllerSession } from '../../../src/state/session/controllerSession';
import { listChannelFacts, listRecordFacts, type Facts, type NamedRecord } from './facts';
import type { ObservedController } from './observedController';
import type { Collection, ModelWriter } from './collections';

interface ScreenOptions {
  runtime: AppRuntime;
  controller: ObservedController;
  collection: Collection;
  violations: string[];
  onConnectionFailure(): void;
}

/**
 * Stands in for one controller's screens: the live store and the record list query that they render. It checks
 * every change of either against the controller's history.
 */
export class ModelScreen {
  readonly controller: ObservedController;
  readonly session: ControllerSession;
  private readonly listObserver;
  /** By subject: the history index of the latest confirmed write. Nothing older may be shown. */
  private readonly confirmedIndexes = new Map<string, number>();

  constructor(private readonly options: ScreenOptions) {
    const { runtime, controller, onConnectionFailure } = options;
    this.controller = controller;
    this.session = runtime.registry.sessions.get(controller.id)!;
    this.listObserver = new QueryObserver(runtime.queryClient, this.getListOptions());
    runtime.queryClient.getQueryCache().subscribe(({ type }) => type === 'updated' && this.checkFacts());
    this.session.liveStore.subscribe(({ pollFailure }, previousState) => {
      if (pollFailure && pollFailure !== previousState.pollFailure && isConnectionFailure(pollFailure)) {
        onConnectionFailure();
      }
      this.checkFacts();
    });
    this.checkFacts();
  }

  /** Polls as a mounted `ControllerScope` with a record list does, until the returned function is called. */
  mount(): () => void {
    const updateList = () => this.listObserver.setOptions(this.getListOptions());
    updateList();
    const cleanUps = [
      this.listObserver.subscribe(() => undefined),
      // React renders after the store has changed, not during the change.
      this.session.liveStore.subscribe(() => queueMicrotask(updateList)),
      this.session.addViewer(),
    ];
    return () => cleanUps.forEach((cleanUp) => cleanUp());
  }

  /** Pull to refresh. */
  refresh(): void {
    void this.session.refresh();
    this.refetchList();
  }

  refetchList(): void {
    if (this.getListOptions().enabled) {
      void this.listObserver.refetch();
    }
  }

  createWriter(): ModelWriter {
    const { collection, runtime } = this.options;
    return new RecordWriter(collection.type, new RecordGateway(collection.type, this.session, runtime));
  }

  getRecords(): NamedRecord[] {
    return this.options.runtime.queryClient.getQueryData(this.getListOptions().queryKey) ?? [];
  }

  readFacts(): Facts {
    const { channels } = this.session.liveStore.getState();
    return new Map([...listChannelFacts(channels), ...listRecordFacts(this.getRecords())]);
  }

  markConfirmed(subject: string, historyIndex: number): void {
    this.confirmedIndexes.set(subject, Math.max(historyIndex, this.confirmedIndexes.get(subject) ?? 0));
    this.checkFacts();
  }

  private getListOptions() {
    const { isPolling, status } = this.session.liveStore.getState();
    const { type, isPolled } = this.options.collection;
    const polling = isPolled && { staleTime: POLL_INTERVAL_MS, refetchInterval: POLL_INTERVAL_MS };
    return { ...type.getQuery(this.session), ...polling, enabled: isPolling && isReachable(status) };
  }

  private checkFacts(): void {
    const { controller, violations, runtime } = this.options;
    if (runtime.registry.sessions.get(controller.id) !== this.session) {
      return;
    }
    if (this.session.liveStore.getState().sensors.some(({ label }) => label !== controller.id)) {
      violations.push(`${controller.id} shows the sensors of another controller`);
    }
    for (const [subject, value] of this.readFacts()) {
      if (controller.findHistoryIndex(subject, value, this.confirmedIndexes.get(subject) ?? 0) < 0) {
        violations.push(
          `${controller.id} shows ${subject} as "${value}", which it has not held since the last confirmed write`,
        );
      }
    }
  }
}
