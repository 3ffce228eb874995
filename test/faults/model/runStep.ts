import { MINUTE_MS, SECOND_MS } from '../../../src/domain/time';
import type { ModelScreen } from './modelScreen';
import type { ModelWorld } from './modelWorld';
import {
  chooseItem,
  CONTROLLER_CLOCK_OFFSETS_MS,
  PHONE_CLOCK_OFFSETS_MS,
  START_MS,
  type ActionName,
  type Step,
} from './sequence';

const BACKGROUND_DURATIONS_MS = [0, 100, 2 * SECOND_MS, 40 * SECOND_MS, 21 * MINUTE_MS];
const POWER_CUT_DURATIONS_MS = [2 * SECOND_MS, 12 * SECOND_MS, 50 * SECOND_MS];

/** `screen` is the active controller's. */
type Action = (world: ModelWorld, screen: ModelScreen, choice: number) => unknown;

const ACTIONS: Record<ActionName, Action> = {
  turnOn: (world, screen, choice) => world.startAction(world.commands.sendCommand(screen, choice, true)),
  turnOff: (world, screen, choice) => world.startAction(world.commands.sendCommand(screen, choice, false)),
  release: (world, screen, choice) => world.startAction(world.commands.sendCommand(screen, choice, null)),
  createRecord(world, screen) {
    world.records.openEditor(screen, undefined);
    world.startAction(world.records.saveDraft());
  },
  editRecord(world, screen, choice) {
    world.records.openEditor(screen, chooseItem(screen.getRecords(), choice));
    world.startAction(world.records.saveDraft());
  },
  saveAgain: (world) => world.startAction(world.records.saveDraft()),
  changeAndSaveAgain(world) {
    world.records.changeDraft();
    world.startAction(world.records.saveDraft());
  },
  deleteRecord: (world, screen, choice) => world.startAction(world.records.deleteRecord(screen, choice)),
  applyProfile(world, screen, choice) {
    if (world.sequence.collection === 'profiles') {
      world.startAction(world.records.applyProfile(screen, choice));
    }
  },
  refreshScreen: (_world, screen) => screen.refresh(),
  switchController: ({ phone }, { controller }) => phone.switchController(controller.id === 'A' ? 'B' : 'A'),
  removeController({ phone, records }, screen) {
    if (records.editor?.screen === screen) {
      records.closeEditor();
    }
    return phone.removeController(screen.controller.id);
  },
  reconnect: (world, { controller }) => world.reconnectController(controller),
  visitBackground: ({ phone }, _screen, choice) =>
    phone.visitBackground(chooseItem(BACKGROUND_DURATIONS_MS, choice)!),
  restartApp({ phone, records }) {
    records.closeEditor();
    phone.killApp();
    return phone.launchApp();
  },
  setPhoneClock: (_world, _screen, choice) =>
    jest.setSystemTime(START_MS + performance.now() + chooseItem(PHONE_CLOCK_OFFSETS_MS, choice)!),
  setControllerClock: (_world, { controller }, choice) =>
    controller.simulator.faults.setClockOffset(chooseItem(CONTROLLER_CLOCK_OFFSETS_MS, choice)!),
  rebootController: (_world, { controller }) => controller.simulator.faults.reboot(),
  cutPower: (_world, { controller }, choice) =>
    controller.cutPower(chooseItem(POWER_CUT_DURATIONS_MS, choice)!),
  revokeTokens: (_world, { controller }) => controller.simulator.faults.revokeTokens(),
  swapAddresses: (world) => world.swapAddresses(),
};

/** Without a saved controller, the grower pairs one instead. */
export async function runStep(world: ModelWorld, { action, choice }: Step): Promise<void> {
  const screen = world.phone.activeScreen;
  await (screen
    ? ACTIONS[action](world, screen, choice)
    : world.reconnectController(chooseItem(world.controllers, choice)!));
}
