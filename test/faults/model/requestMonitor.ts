import type { Fetch, FetchInit } from '../../../src/platform/fetch';

const MAX_IN_FLIGHT_COUNT = 3;

/** The one request that a grower's action may cause. */
export interface ExpectedWrite {
  controllerId: string;
  kind: 'command' | 'record';
  /** Matches `METHOD /path body`. */
  pattern: RegExp;
}

/** Watches the requests that leave the phone: how many are in flight, and whether each write is expected. */
export class RequestMonitor {
  /** By token. A request counts toward the controller that the app meant it for. */
  readonly tokenOwners = new Map<string, string>();
  private readonly inFlightCounts = new Map<string, number>();
  private readonly unsentWrites = new Set<ExpectedWrite>();

  constructor(
    private readonly networkFetch: Fetch,
    private readonly violations: string[],
  ) {}

  /** Allows `write` once, until `action` ends or `revokeWrites` is called. */
  async allowWrite<Result>(write: ExpectedWrite, action: () => Promise<Result>): Promise<Result> {
    this.unsentWrites.add(write);
    const result = await action();
    this.unsentWrites.delete(write);
    return result;
  }

  /** From now on, the matching writes that have not been sent are late. */
  revokeWrites(isRevoked: (write: ExpectedWrite) => boolean = () => true): void {
    [...this.unsentWrites].filter(isRevoked).forEach((write) => this.unsentWrites.delete(write));
  }

  readonly fetch: Fetch = async (url, init) => {
    const controllerId = this.tokenOwners.get(init.headers.Authorization!.replace('Bearer ', ''))!;
    const isWrite = init.method !== 'GET';
    if (isWrite) {
      this.consumeWrite(controllerId, url, init);
    }
    this.changeInFlightCount(controllerId, 1);
    try {
      return await this.networkFetch(url, init);
    } catch (error) {
      // A save may continue, because it sends its write only after a read of its own has succeeded.
      this.revokeWrites(
        (write) => isWrite && write.controllerId === controllerId && write.kind === 'command',
      );
      throw error;
    } finally {
      this.changeInFlightCount(controllerId, -1);
    }
  };

  private consumeWrite(controllerId: string, url: string, { method, body = '' }: FetchInit): void {
    const request = `${method} ${new URL(url).pathname} ${body}`;
    const write = [...this.unsentWrites].find(
      (candidate) => candidate.controllerId === controllerId && candidate.pattern.test(request),
    );
    if (!write || !this.unsentWrites.delete(write)) {
      this.violations.push(`Write to ${controllerId} sent twice or late: ${request}`);
    }
  }

  private changeInFlightCount(controllerId: string, change: number): void {
    const count = (this.inFlightCounts.get(controllerId) ?? 0) + change;
    this.inFlightCounts.set(controllerId, count);
    if (count > MAX_IN_FLIGHT_COUNT) {
      this.violations.push(`${count} requests in flight to ${controllerId}`);
    }
  }
}
