import { Hono } from 'hono';
import * as yup from 'yup';

import { SCENARIO_NAMES } from './scenarios';
import type { Simulator } from './simulator';

type Faults = Simulator['faults'];

const text = yup.string().required();
const number = yup.number().required();
const route = yup.string();

function createCommand<Shape extends yup.ObjectShape>(
  shape: Shape,
  runCommand: (parameters: yup.InferType<ReturnType<typeof yup.object<yup.AnyObject, Shape>>>) => unknown,
): (query: Record<string, string>) => unknown {
  return (query) => runCommand(yup.object(shape).validateSync(query));
}

function createCommands(faults: Faults): Map<string, (query: Record<string, string>) => unknown> {
  const nullableNumber = number.nullable().transform((value, input) => (input === 'null' ? null : value));
  return new Map(
    Object.entries({
      'power-off': faults.powerOff,
      'power-on': faults.powerOn,
      reboot: faults.reboot,
      'revoke-tokens': faults.revokeTokens,
      hang: createCommand({ enabled: yup.boolean().default(true) }, ({ enabled }) => faults.setHang(enabled)),
      latency: createCommand({ ms: number.min(0), route }, ({ ms, route }) => faults.setLatency(ms, route)),
      'drop-response': createCommand({ route }, ({ route }) => faults.dropNextResponse(route)),
      'clock-offset': createCommand({ ms: number.min(-1e13).max(1e13) }, ({ ms }) =>
        faults.setClockOffset(ms),
      ),
      'force-sensor': createCommand({ id: text, value: nullableNumber }, ({ id, value }) =>
        faults.forceSensorValue(id, value),
      ),
      'freeze-sensor': createCommand({ id: text }, ({ id }) => faults.freezeSensor(id)),
      'restore-sensor': createCommand({ id: text }, ({ id }) => faults.restoreSensor(id)),
      'remove-sensor': createCommand({ id: text }, ({ id }) => faults.removeSensor(id)),
      scenario: createCommand({ name: text.oneOf(SCENARIO_NAMES) }, ({ name }) =>
        faults.injectScenario(name),
      ),
    }),
  );
}

/** Routes that read the state and inject faults by hand. The caller restricts who may use them. */
export function createControlRoutes(simulator: Simulator): Hono {
  const commands = createCommands(simulator.faults);
  return new Hono()
    .onError((error, context) => context.text(`${error.message}\n`, 400))
    .get('/state', (context) => context.json(simulator.state))
    .post('/:command', (context) => {
      const runCommand = commands.get(context.req.param('command'));
      if (!runCommand) {
        return context.text(`Unknown command. Use one of: ${[...commands.keys()].join(', ')}.\n`, 404);
      }
      runCommand(context.req.query());
      return context.text('OK\n');
    });
}
