import { MAIN_TENT, type ControllerDefinition } from '../../../dev/simulator/definitions';
import type { LoggedRequest } from '../../../dev/simulator/requestLog';
import { createSimulator, type Simulator } from '../../../dev/simulator/simulator';
import type { FaultInjector } from '../networkFaults';
import { listChannelFacts, listRecordFacts, type Facts } from './facts';
import { START_MS, type Sequence } from './sequence';

/** A small controller. Ids are the same on every one, and labels and names start with `name`. */
function createDefinition(name: string): ControllerDefinition {
  const { sensors, channels, profiles, rules } = MAIN_TENT;
  return {
    ...MAIN_TENT,
    serial: name,
    name,
    sensors: sensors.filter(({ id }) => id === 'humidity').map((sensor) => ({ ...sensor, label: name })),
    channels: channels
      .filter(({ id }) => ['light1', 'fan1', 'relay1'].includes(id))
      .map((channel) => ({ ...channel, label: `${name} ${channel.label}` })),
    profiles: profiles.slice(0, 2).map((profile) => ({ ...profile, name: `${name} ${profile.name}` })),
    rules: rules.slice(0, 1).map((rule) => ({ ...rule, name: `${name} ${rule.name}` })),
  };
}

/** A simulator behind the fault injector, with a record of what it really did. */
export class ObservedController {
  readonly simulator: Simulator;
  /** Its state at the start and after each request that it processed, oldest first. */
  readonly history: Facts[] = [];
  /** The writes that it applied, each with the index of the resulting entry of `history`. */
  readonly appliedWrites: { request: LoggedRequest; historyIndex: number }[] = [];
  private powerOnTimer?: ReturnType<typeof setTimeout>;

  constructor(
    readonly id: string,
    private readonly collection: Sequence['collection'],
    injector: FaultInjector,
  ) {
    // The monotonic clock, because the phone's wall clock jumps.
    const getNowMs = () => START_MS + performance.now();
    this.simulator = createSimulator({ definition: createDefinition(id), timeZone: 'UTC', getNowMs });
    this.history.push(this.readFacts());
    this.simulator.faults.setInterceptor((request, respond) =>
      injector.interceptRequest(request, async () => {
        const response = await respond();
        const historyIndex = this.history.push(this.readFacts()) - 1;
        if (request.method !== 'GET' && response.ok) {
          this.appliedWrites.push({ request, historyIndex });
        }
        return response;
      }),
    );
  }

  cutPower(durationMs: number): void {
    this.restorePower();
    this.simulator.faults.powerOff();
    this.powerOnTimer = setTimeout(() => this.restorePower(), durationMs);
  }

  restorePower(): void {
    clearTimeout(this.powerOnTimer);
    this.simulator.faults.powerOn();
  }

  readFacts(): Facts {
    const { state } = this.simulator;
    return new Map([...listChannelFacts(state.channels), ...listRecordFacts(state[this.collection])]);
  }

  /** Returns the first index from `startIndex` at which `subject` had `value`, or -1. */
  findHistoryIndex(subject: string, value: string | undefined, startIndex: number): number {
    return this.history.findIndex((facts, index) => index >= startIndex && facts.get(subject) === value);
  }
}
