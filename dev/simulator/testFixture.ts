import { DAY_MS, MINUTE_MS } from '../../src/domain/time';
import { MAIN_TENT, type ControllerDefinition } from './definitions';
import type { HistoryPoint } from './history';
import { findRecord } from './routing';
import { createSimulator, type SimulatorOptions } from './simulator';
import type { WireRule } from './wireFormat';

export const NOON_MS = Date.parse('2026-05-20T12:00:00Z');

export const HUMIDITY_RULE: WireRule = {
  id: 'vent',
  name: 'Vent',
  enabled: true,
  sensorId: 'humidity',
  operator: '>',
  threshold: 70,
  holdSec: 0,
  channelId: 'fan1',
  action: 'On',
  level: null,
  durationMin: null,
  cooldownMin: 0,
  activeFrom: null,
  activeTo: null,
  lastTriggeredAt: null,
};

/** Creates a Main tent in UTC with a manual clock and a valid token. */
export function createFixture(
  overrides: Partial<ControllerDefinition> = {},
  { startMs = NOON_MS, ...options }: Partial<SimulatorOptions> & { startMs?: number } = {},
) {
  let nowMs = startMs;
  const definition = { ...MAIN_TENT, ...overrides };
  const simulator = createSimulator({ definition, getNowMs: () => nowMs, timeZone: 'UTC', ...options });
  const headers = { Authorization: `Bearer ${simulator.issueToken()}` };

  async function sendRequest(method: string, path: string, body?: unknown) {
    const request = new Request(`http://tent.test/api${path}`, {
      method,
      headers,
      body: JSON.stringify(body),
    });
    const response = await simulator.handleRequest(request);
    return { status: response.status, body: response.status === 204 ? null : await response.json() };
  }

  return {
    simulator,
    faults: simulator.faults,
    sendRequest,
    advanceMinutes(minuteCount: number): void {
      nowMs += minuteCount * MINUTE_MS;
    },
    getChannel: (id: string) => findRecord(simulator.state.channels, id),
    getSensor: (id: string) => findRecord(simulator.state.sensors, id),
    async getHistory(sensorId: string, fromMs = nowMs - 7 * DAY_MS, toMs = nowMs): Promise<HistoryPoint[]> {
      const query = `from=${new Date(fromMs).toISOString()}&to=${new Date(toMs).toISOString()}`;
      return (await sendRequest('GET', `/sensors/${sensorId}/history?${query}`)).body;
    },
  };
}
