import type { Fetch, FetchResponse } from '../../src/platform/fetch';
import { createLoggedRequest, type LoggedRequest } from './requestLog';
import type { Simulator } from './simulator';

interface SocketAddress {
  host: string;
  port: number;
}

export interface SimulatedNetwork {
  /** Calls the attached simulators in process. It opens no socket. */
  fetch: Fetch;
  /** Replaces any simulator at `address`. */
  attach(address: SocketAddress, simulator: Pick<Simulator, 'handleRequest'>): void;
  detach(address: SocketAddress): void;
  /** Every call of `fetch`, including those to unknown addresses. */
  readonly requestLog: LoggedRequest[];
}

const REDIRECT_STATUSES = [301, 302, 303, 307, 308];

function toAddressKey({ host, port }: SocketAddress): string {
  return `${host.toLowerCase()}:${port}`;
}

function parseAddress(url: string): SocketAddress {
  const { hostname, port, protocol } = new URL(url);
  return { host: hostname, port: Number(port || (protocol === 'https:' ? 443 : 80)) };
}

/** Like expo/fetch, it rejects with a generic error instead of an `AbortError`. */
function rejectOnAbort<Result>(promise: Promise<Result>, signal: AbortSignal): Promise<Result> {
  return new Promise((resolve, reject) => {
    const handleAbort = (): void => reject(new Error('The request was canceled.'));
    if (signal.aborted) {
      handleAbort();
    }
    signal.addEventListener('abort', handleAbort);
    promise.then(resolve, reject).then(() => signal.removeEventListener('abort', handleAbort), reject);
  });
}

function createAbortableBody(
  body: ReadableStream<Uint8Array>,
  signal: AbortSignal,
): ReadableStream<Uint8Array> {
  const reader = body.getReader();
  return new ReadableStream(
    {
      async pull(controller) {
        const chunk = await rejectOnAbort(reader.read(), signal);
        if (chunk.done) {
          controller.close();
        } else {
          controller.enqueue(chunk.value);
        }
      },
      cancel: (reason) => reader.cancel(reason),
    },
    { highWaterMark: 0 },
  );
}

export function createSimulatedNetwork(): SimulatedNetwork {
  const simulators = new Map<string, Pick<Simulator, 'handleRequest'>>();
  const requestLog: LoggedRequest[] = [];

  return {
    async fetch(url, { method, headers, body, signal }): Promise<FetchResponse> {
      const request = new Request(url, { method, headers, body });
      requestLog.push(createLoggedRequest(request, body ?? ''));
      const address = toAddressKey(parseAddress(url));
      const simulator = simulators.get(address);
      if (!simulator) {
        throw new Error(`No simulator is attached at ${address}.`);
      }
      if (signal.aborted) {
        throw new Error('The request was canceled before it was sent.');
      }
      const response = await rejectOnAbort(simulator.handleRequest(request), signal);
      if (REDIRECT_STATUSES.includes(response.status)) {
        throw new Error(`Refused a redirect with status ${response.status}.`);
      }
      return { status: response.status, body: response.body && createAbortableBody(response.body, signal) };
    },
    attach(address, simulator) {
      simulators.set(toAddressKey(address), simulator);
    },
    detach(address) {
      simulators.delete(toAddressKey(address));
    },
    requestLog,
  };
}
