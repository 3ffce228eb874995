import fc from 'fast-check';

import type { LoggedRequest } from '../../dev/simulator/requestLog';
import { waitForever } from '../../dev/simulator/transportFaults';

type Respond = () => Promise<Response>;

function resetConnection(): never {
  throw new Error('Connection reset');
}

function createHtmlPage(status: number): Response {
  return new Response('<!doctype html><title>Sign in to Wi-Fi</title>', { status });
}

async function truncateBody(response: Response): Promise<Response> {
  const text = await response.text();
  return text === '' ? resetConnection() : new Response(text.slice(0, -2), { status: response.status });
}

/** The controller applies the request only where `respond` is called. */
const OUTCOMES = {
  delivered: (respond) => respond(),
  emptyBody: async (respond) => new Response(null, { status: (await respond()).status }),
  droppedRequest: waitForever,
  droppedResponse: (respond) => respond().then(waitForever),
  resetBeforeApplying: async () => resetConnection(),
  resetAfterApplying: (respond) => respond().then(resetConnection),
  status401: async () => new Response(null, { status: 401 }),
  status422: async () => Response.json({ errors: { name: 'Refused' } }, { status: 422 }),
  status503BeforeApplying: async () => createHtmlPage(503),
  status500AfterApplying: (respond) => respond().then(() => createHtmlPage(500)),
  truncatedBody: (respond) => respond().then(truncateBody),
  htmlBody: async () => createHtmlPage(200),
} satisfies Record<string, (respond: Respond) => Promise<Response>>;

type Outcome = keyof typeof OUTCOMES;

interface RequestFault {
  outcome: Outcome;
  /** Over the 4 s timeout, a request reaches the controller after the app has aborted it. */
  requestDelayMs: number;
  responseDelayMs: number;
}

/** The faults of successive requests, by request queue. Requests beyond the end of a list have none. */
export type FaultPlan = Record<'polls' | 'reads' | 'writes', RequestFault[]>;

export function createFaultPlanArbitrary(excludedOutcomes: Outcome[] = []): fc.Arbitrary<FaultPlan> {
  const outcomes = (Object.keys(OUTCOMES) as Outcome[]).filter((name) => !excludedOutcomes.includes(name));
  const delayMs = fc.constantFrom(0, 0, 0, 20, 20, 300, 300, 900, 1700, 3000, 6000);

  function createFaults(deliveredWeight: number, maxLength: number): fc.Arbitrary<RequestFault[]> {
    const outcome = fc.oneof(
      { withCrossShrink: true },
      { arbitrary: fc.constant<Outcome>('delivered'), weight: deliveredWeight },
      { arbitrary: fc.constantFrom(...outcomes), weight: 1 },
    );
    const fault = fc.record(
      { outcome, requestDelayMs: delayMs, responseDelayMs: delayMs },
      { noNullPrototype: true },
    );
    return fc.array(fault, { maxLength, size: 'max' });
  }

  return fc.record(
    { polls: createFaults(6, 24), reads: createFaults(4, 12), writes: createFaults(1, 12) },
    { noNullPrototype: true },
  );
}

function getQueueName({ method, path }: LoggedRequest): keyof FaultPlan {
  if (method !== 'GET') {
    return 'writes';
  }
  return /\/(sensors|channels)$/.test(path) ? 'polls' : 'reads';
}

/** Plays a `FaultPlan` as a simulator's interceptor. Unequal delays reorder requests across queues. */
export class FaultInjector {
  /** Requests and responses that are being delayed. */
  delayedCount = 0;
  private plan: FaultPlan = { polls: [], reads: [], writes: [] };

  startFaults({ polls, reads, writes }: FaultPlan): void {
    this.plan = { polls: [...polls], reads: [...reads], writes: [...writes] };
  }

  async interceptRequest(request: LoggedRequest, respond: Respond): Promise<Response> {
    const fault = this.plan[getQueueName(request)].shift();
    if (!fault) {
      return respond();
    }
    await this.waitForDelay(fault.requestDelayMs);
    const response = await OUTCOMES[fault.outcome](respond);
    await this.waitForDelay(fault.responseDelayMs);
    return response;
  }

  stopFaults(): void {
    this.plan = { polls: [], reads: [], writes: [] };
  }

  private async waitForDelay(delayMs: number): Promise<void> {
    if (delayMs > 0) {
      this.delayedCount += 1;
      await new Promise((resolve) => setTimeout(resolve, delayMs));
      this.delayedCount -= 1;
    }
  }
}
