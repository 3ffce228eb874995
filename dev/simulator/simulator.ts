import { SystemZone } from 'luxon';

import { advanceDevice } from './advanceDevice';
import { controllerApi } from './controllerApi';
import type { ControllerDefinition } from './definitions';
import { createDevice, issueToken, type Device } from './device';
import { createDeviceFaults, type DeviceFaults } from './deviceFaults';
import { createLoggedRequest, type LoggedRequest } from './requestLog';
import { createTransport, type TransportFaults } from './transportFaults';
import type { ControllerState } from './wireFormat';

const SYSTEM_TIME_ZONE = SystemZone.instance.name;

export interface SimulatorOptions {
  definition: ControllerDefinition;
  getNowMs?: () => number;
  /** Seeds the sensor noise. */
  seed?: number;
  /** The IANA zone of schedules and energy dates. Defaults to the system's. */
  timeZone?: string;
}

export interface Simulator {
  readonly definition: ControllerDefinition;
  /**
   * Reading it advances the simulation to the clock. Its records may be modified or replaced, but the
   * simulation rewrites sensor readings (use `faults.forceSensorValue`) and channels that are not in Manual mode.
   */
  readonly state: ControllerState;
  /** Every request that arrived while the power was on. */
  readonly requestLog: LoggedRequest[];
  readonly faults: DeviceFaults & TransportFaults;
  /** Rejects when the connection is refused or reset. */
  handleRequest(request: Request): Promise<Response>;
  /** Returns a valid token without a login request. */
  issueToken(): string;
}

export function createSimulator({
  definition,
  // Not `Date.now` itself, which fake timers may replace later.
  getNowMs = () => Date.now(),
  seed = 1,
  timeZone = SYSTEM_TIME_ZONE,
}: SimulatorOptions): Simulator {
  const device = createDevice(definition, getNowMs(), seed, timeZone);
  const transport = createTransport();
  const requestLog: LoggedRequest[] = [];
  const openConnections = new Set<(error: Error) => void>();

  function getCurrentDevice(): Device {
    advanceDevice(device, getNowMs());
    return device;
  }

  function resetConnections(): void {
    openConnections.forEach((reject) => reject(new Error(`${definition.name} reset the connection.`)));
    openConnections.clear();
  }

  function assertPoweredOn(): void {
    if (!device.isPoweredOn) {
      throw new Error(`${definition.name} is powered off.`);
    }
  }

  async function applyRequest({ url, method, headers, body }: LoggedRequest): Promise<Response> {
    assertPoweredOn();
    const request = new Request(url, { method, headers, body: body || undefined });
    return controllerApi.fetch(request, { device: getCurrentDevice() });
  }

  async function handleRequest(request: Request): Promise<Response> {
    const loggedRequest = createLoggedRequest(request, await request.text());
    assertPoweredOn();
    requestLog.push(loggedRequest);
    return new Promise((resolve, reject) => {
      openConnections.add(reject);
      transport
        .deliverRequest(loggedRequest, () => applyRequest(loggedRequest))
        .finally(() => openConnections.delete(reject))
        .then(resolve, reject);
    });
  }

  return {
    definition,
    get state() {
      return getCurrentDevice().state;
    },
    requestLog,
    faults: { ...createDeviceFaults(getCurrentDevice, resetConnections), ...transport.faults },
    handleRequest,
    issueToken: () => issueToken(device),
  };
}
