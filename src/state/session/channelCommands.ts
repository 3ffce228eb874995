import type { ControllerClient } from '../../api/controllerClient';
import { getRequestFailure, isOutcomeUnknown } from '../../api/requestError';
import type { Channel, ChannelCommand } from '../../domain/channel';
import { isReachable } from '../../domain/connection';
import { applyConfirmedCommand, type CommandState } from './commandState';
import type { LiveStore } from './liveState';
import type { Poller } from './poller';

/** `ignored`: the channel is gone, or already has a pending write. */
export type CommandOutcome = 'confirmed' | 'failed' | 'unknown' | 'ignored';

/** Sends one controller's channel commands, each once, and tracks their outcomes in the live store. */
export class ChannelCommands {
  constructor(
    private readonly client: ControllerClient,
    private readonly store: LiveStore,
    private readonly poller: Poller,
  ) {}

  async sendCommand(channelId: string, command: ChannelCommand): Promise<CommandOutcome> {
    const { channels, commandStates, status, isPolling } = this.store.getState();
    const channel = channels.find(({ id }) => id === channelId);
    if (!channel || commandStates.get(channelId)?.phase === 'pending') {
      return 'ignored';
    }
    if (!isPolling || !isReachable(status)) {
      this.updateChannel(channelId, { phase: 'failed', command, failure: { kind: 'notSent' } });
      return 'failed';
    }
    this.updateChannel(channelId, { phase: 'pending', command });
    const outcome = await this.writeCommand(channel, command, commandStates.get(channelId));
    this.poller.markChannelWritten(channelId);
    void this.poller.refresh();
    return outcome;
  }

  /** Clears a reported outcome. A pending or unknown one stays until the controller resolves it. */
  dismissOutcome(channelId: string): void {
    const phase = this.store.getState().commandStates.get(channelId)?.phase;
    if (phase !== 'pending' && phase !== 'unknown') {
      this.updateChannel(channelId, undefined);
    }
  }

  private async writeCommand(
    channel: Channel,
    command: ChannelCommand,
    previousState: CommandState | undefined,
  ): Promise<CommandOutcome> {
    const sentAtMs = Date.now();
    try {
      const response = await this.client.sendCommand(channel.id, command);
      const confirmedChannel = response ?? applyConfirmedCommand(channel, command, Date.now());
      this.updateChannel(
        channel.id,
        command.type === 'release' ? { phase: 'released' } : undefined,
        confirmedChannel,
      );
      return 'confirmed';
    } catch (error) {
      const failure = getRequestFailure(error);
      if (isOutcomeUnknown(failure)) {
        this.updateChannel(channel.id, { phase: 'unknown', command, previousChannel: channel, sentAtMs });
        return 'unknown';
      }
      // A failed command does not resolve the unknown outcome of the one before it.
      this.updateChannel(
        channel.id,
        previousState?.phase === 'unknown' ? previousState : { phase: 'failed', command, failure },
      );
      return 'failed';
    }
  }

  private updateChannel(channelId: string, commandState: CommandState | undefined, record?: Channel): void {
    this.store.setState((state) => {
      const commandStates = new Map(state.commandStates);
      if (commandState) {
        commandStates.set(channelId, commandState);
      } else {
        commandStates.delete(channelId);
      }
      const channels = record
        ? state.channels.map((channel) => (channel.id === channelId ? record : channel))
        : state.channels;
      return { commandStates, channels };
    });
  }
}
