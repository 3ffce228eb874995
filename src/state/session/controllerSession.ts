import { createStore } from 'zustand';

import type { ControllerClient } from '../../api/controllerClient';
import { createHttpControllerClient } from '../../api/httpControllerClient';
import type { ControllerAddress } from '../../domain/controller';
import type { Fetch } from '../../platform/fetch';
import { isAppActive, type ActivityStore } from '../activityStore';
import { ChannelCommands } from './channelCommands';
import { createLiveState, type LastPoll, type LiveStore } from './liveState';
import { Poller } from './poller';

interface Credentials {
  address: ControllerAddress;
  token: string | null;
}

interface SessionOptions {
  fetch: Fetch;
  activityStore: ActivityStore;
  credentials: Credentials;
  lastPoll: LastPoll | undefined;
}

/** Everything that is live about one saved controller. No state is shared between sessions. */
export class ControllerSession {
  readonly client: ControllerClient;
  readonly liveStore: LiveStore;
  readonly commands: ChannelCommands;
  private readonly poller: Poller;
  private readonly activityStore: ActivityStore;
  private readonly unsubscribeFromActivity: () => void;
  private credentials: Credentials;
  private viewerCount = 0;

  constructor(
    readonly controllerId: string,
    { fetch, activityStore, credentials, lastPoll }: SessionOptions,
  ) {
    this.credentials = credentials;
    this.activityStore = activityStore;
    this.client = createHttpControllerClient(controllerId, {
      fetch,
      getCredentials: () => {
        const { address, token } = this.credentials;
        return token === null || this.liveStore.getState().status === 'AuthFailed'
          ? null
          : { address, token };
      },
      onUnauthorized: (token) => this.handleUnauthorized(token),
    });
    this.liveStore = createStore(() => createLiveState(lastPoll, credentials.token !== null));
    this.poller = new Poller(this.client, this.liveStore);
    this.commands = new ChannelCommands(this.client, this.liveStore, this.poller);
    this.unsubscribeFromActivity = activityStore.subscribe(() => this.updatePolling());
  }

  get hasToken(): boolean {
    return this.credentials.token !== null;
  }

  /** Polls the controller, while the app is active, until the returned function is called. */
  addViewer(): () => void {
    this.viewerCount += 1;
    this.updatePolling();
    return () => {
      this.viewerCount -= 1;
      this.updatePolling();
    };
  }

  /** Resolves when a poll that started after this call has settled. */
  refresh(): Promise<void> {
    return this.poller.refresh();
  }

  /** Reconnects with a new address or token. */
  updateCredentials(changes: Partial<Credentials>): void {
    this.credentials = { ...this.credentials, ...changes };
    this.stopRequests();
    this.liveStore.setState({
      status: this.hasToken ? 'Connecting' : 'AuthFailed',
      failureCount: 0,
      pollFailure: null,
    });
    this.updatePolling();
  }

  dispose(): void {
    this.unsubscribeFromActivity();
    this.updateCredentials({ token: null });
    this.poller.dispose();
    this.client.close();
  }

  private handleUnauthorized(token: string): void {
    if (token === this.credentials.token) {
      this.liveStore.setState({ status: 'AuthFailed' });
      this.updatePolling();
    }
  }

  private updatePolling(): void {
    const isAuthorized = this.liveStore.getState().status !== 'AuthFailed';
    const isActive = isAppActive(this.activityStore.getState());
    this.client.setReadsPaused(!isActive);
    if (!isAuthorized || !isActive) {
      this.stopRequests();
    } else if (this.viewerCount > 0) {
      this.poller.start();
    } else {
      this.poller.stop();
    }
  }

  private stopRequests(): void {
    this.poller.stop();
    this.client.cancelWaitingWrites();
  }
}
