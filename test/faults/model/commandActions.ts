import type { Channel, ChannelCommand } from '../../../src/domain/channel';
import { createOverrideCommand } from '../../../src/domain/override';
import { getChannelSubject } from './facts';
import type { ModelScreen } from './modelScreen';
import type { RequestMonitor } from './requestMonitor';
import { chooseItem } from './sequence';

/** Each override gets the next multiple of this as its duration, which identifies its request. */
const OVERRIDE_STEP_MIN = 20;

function createRequestPattern({ id }: Channel, command: ChannelCommand): RegExp {
  const overrideMin = command.type === 'release' ? 0 : command.overrideMin;
  return new RegExp(`^PATCH /api/channels/${id} .*"overrideMin":${overrideMin}}`);
}

/** Sends channel commands, and checks each reported outcome against the writes that the controller applied. */
export class CommandActions {
  private overrideCount = 0;

  constructor(
    private readonly monitor: RequestMonitor,
    private readonly violations: string[],
  ) {}

  /** `on` is null for a release. */
  async sendCommand(screen: ModelScreen, choice: number, on: boolean | null): Promise<void> {
    const { session, controller } = screen;
    const channel = chooseItem(session.liveStore.getState().channels, choice);
    if (!channel) {
      return;
    }
    const command = this.createCommand(channel, on);
    const pattern = createRequestPattern(channel, command);
    const startIndex = controller.history.length;
    const findAppliedWrite = () =>
      controller.appliedWrites.find(
        ({ request: { method, path, body }, historyIndex }) =>
          historyIndex >= startIndex && pattern.test(`${method} ${path} ${body}`),
      );

    const outcome = await this.monitor.allowWrite(
      { controllerId: controller.id, kind: 'command', pattern },
      () => session.commands.sendCommand(channel.id, command),
    );

    const write = findAppliedWrite();
    // Releases are indistinguishable, so an earlier one that arrives late may be the applied one.
    if (outcome === 'confirmed' ? !write : outcome === 'failed' && write && command.type === 'override') {
      this.violations.push(`${controller.id} reports ${pattern} as ${outcome}, contrary to its log`);
    } else if (outcome === 'confirmed' && write && command.type === 'override') {
      screen.markConfirmed(getChannelSubject(channel.id), write.historyIndex);
    } else if (outcome === 'unknown' && command.type === 'override') {
      this.checkReadBack(screen, channel, command, () => findAppliedWrite() !== undefined);
    }
  }

  private createCommand(channel: Channel, on: boolean | null): ChannelCommand {
    if (on === null) {
      return { type: 'release' };
    }
    this.overrideCount += 1;
    // Two levels, so that successive commands often differ in their duration alone.
    const level = this.overrideCount % 3 === 0 ? 30 : 60;
    return createOverrideCommand(channel, { on, level }, this.overrideCount * OVERRIDE_STEP_MIN);
  }

  /** The notice about an unconfirmed command may disappear only if the controller applied that command. */
  private checkReadBack(
    screen: ModelScreen,
    { id }: Channel,
    command: ChannelCommand,
    isApplied: () => boolean,
  ) {
    screen.session.liveStore.subscribe(({ commandStates }, previousState) => {
      const previous = previousState.commandStates.get(id);
      const wasUnconfirmed = previous && 'previousChannel' in previous && previous.command === command;
      if (wasUnconfirmed && !commandStates.has(id) && !isApplied()) {
        this.violations.push(
          `${screen.controller.id} read back ${JSON.stringify(command)}, which it never applied`,
        );
      }
    });
  }
}
