import PQueue from 'p-queue';

import type { ControllerAddress } from '../domain/controller';
import type { Fetch } from '../platform/fetch';
import type { ReadOptions } from './controllerClient';
import { runWithDeadline } from './deadline';
import { sendHttpRequest, type HttpRequest } from './http';
import { getRequestFailure, isConnectionFailure, RequestError } from './requestError';

export interface TransportOptions {
  fetch: Fetch;
  /** Called for each request, so that a new address or token applies at once. Null while there is no token. */
  getCredentials(): { address: ControllerAddress; token: string } | null;
  /** Called with the token that got a 401. */
  onUnauthorized(token: string): void;
}

/** Sends one controller's requests through three serial queues: writes, polls and other reads. */
export class Transport {
  private readonly writeQueue = new PQueue({ concurrency: 1 });
  private readonly pollQueue = new PQueue({ concurrency: 1 });
  private readonly readQueue = new PQueue({ concurrency: 1 });
  private readonly lifetime = new AbortController();
  /** A queued write is sent only if this has not changed since it was queued. */
  private writeGeneration = 0;

  constructor(private readonly options: TransportOptions) {}

  sendRead(path: string, { signal, isBackground = false }: ReadOptions = {}): Promise<unknown> {
    return this.readQueue.add(
      () =>
        runWithDeadline(
          (deadline) => this.sendRequest({ method: 'GET', path }, deadline),
          [this.lifetime.signal, signal],
        ),
      { priority: isBackground ? 0 : 1 },
    );
  }

  /** Reads `paths` one after another under a single deadline. */
  sendPoll(paths: string[], signal: AbortSignal): Promise<unknown[]> {
    return this.pollQueue.add(() =>
      this.runGuardingWrites(async (deadline) => {
        const bodies: unknown[] = [];
        for (const path of paths) {
          bodies.push(await this.sendRequest({ method: 'GET', path }, deadline));
        }
        return bodies;
      }, signal),
    );
  }

  sendWrite(request: HttpRequest): Promise<unknown> {
    const generation = this.writeGeneration;
    return this.writeQueue.add(() => {
      if (generation !== this.writeGeneration) {
        throw new RequestError({ kind: 'notSent' });
      }
      return this.runGuardingWrites((deadline) => this.sendRequest(request, deadline));
    });
  }

  cancelWaitingWrites(): void {
    this.writeGeneration += 1;
  }

  setReadsPaused(isPaused: boolean): void {
    if (isPaused) {
      this.readQueue.pause();
    } else {
      this.readQueue.start();
    }
  }

  close(): void {
    this.lifetime.abort();
    // Lets the waiting reads reject.
    this.readQueue.start();
  }

  /** Cancels the waiting writes when `task` loses the connection, so that none fires late. */
  private async runGuardingWrites<Result>(
    task: (deadline: AbortSignal) => Promise<Result>,
    signal?: AbortSignal,
  ): Promise<Result> {
    try {
      return await runWithDeadline(task, [this.lifetime.signal, signal]);
    } catch (error) {
      if (isConnectionFailure(getRequestFailure(error))) {
        this.cancelWaitingWrites();
      }
      throw error;
    }
  }

  private async sendRequest(request: HttpRequest, signal: AbortSignal): Promise<unknown> {
    const credentials = this.options.getCredentials();
    if (!credentials) {
      throw new RequestError({ kind: 'unauthorized' });
    }
    try {
      return await sendHttpRequest(request, { fetch: this.options.fetch, signal, ...credentials });
    } catch (error) {
      if (getRequestFailure(error).kind === 'unauthorized') {
        this.options.onUnauthorized(credentials.token);
      }
      throw error;
    }
  }
}
