import { MAX_CLOCK_SKEW_MS } from '../../api/controllerClock';
import type { RequestFailure } from '../../api/requestError';
import type { Channel, ChannelCommand } from '../../domain/channel';
import { MINUTE_MS } from '../../domain/time';

/** The uncorrected clock skew, and the time that a request can take to arrive. */
const OVERRIDE_END_TOLERANCE_MS = MAX_CLOCK_SKEW_MS + MINUTE_MS;

interface UnconfirmedCommand {
  command: ChannelCommand;
  previousChannel: Channel;
  sentAtMs: number;
}

/** What the app knows about a channel beyond its last confirmed record. */
export type CommandState =
  | { phase: 'pending'; command: ChannelCommand }
  /** The controller refused the command, or it was never sent. */
  | { phase: 'failed'; command: ChannelCommand; failure: RequestFailure }
  /** The response was lost, and no poll has read the channel back yet. */
  | ({ phase: 'unknown' } & UnconfirmedCommand)
  /** The response was lost, and the read-back does not show the command. */
  | ({ phase: 'notApplied' } & UnconfirmedCommand)
  /** The controller accepted a release, and no poll has read the channel back yet. */
  | { phase: 'released' }
  /** The channel is still Manual after a release. */
  | { phase: 'stillManual' }
  /** A relay is still on after its override ended. */
  | { phase: 'stillOn' };

function isCommandApplied(
  { command, previousChannel, sentAtMs }: UnconfirmedCommand,
  channel: Channel,
): boolean {
  if (command.type === 'release') {
    return channel.mode !== 'Manual';
  }
  const hasOutput = channel.on === command.on && (command.level === null || channel.level === command.level);
  // The end time tells this override from an earlier one with the same output. A changed end time is not
  // enough: an earlier unconfirmed command or a new clock offset changes it too.
  const endMs = channel.overrideUntilMs;
  const expectedEndMs = sentAtMs + command.overrideMin * MINUTE_MS;
  const hasEndTime =
    endMs !== null &&
    endMs !== previousChannel.overrideUntilMs &&
    Math.abs(endMs - expectedEndMs) <= OVERRIDE_END_TOLERANCE_MS;
  return hasOutput && channel.mode === 'Manual' && hasEndTime;
}

function isRelayRunningAutomatically({ kind, on, mode }: Channel): boolean {
  return kind === 'Relay' && on && mode !== 'Manual';
}

/** Returns the state of a channel after a poll that started after its last write had ended. */
export function reconcileCommandState(
  state: CommandState | undefined,
  channel: Channel,
  previousChannel: Channel | undefined,
): CommandState | undefined {
  const wasManuallyOn = previousChannel?.mode === 'Manual' && previousChannel.on;
  const idleState: CommandState | undefined =
    wasManuallyOn && isRelayRunningAutomatically(channel) ? { phase: 'stillOn' } : undefined;

  switch (state?.phase) {
    case undefined:
      return idleState;
    case 'pending':
      return state;
    case 'failed':
      return idleState ?? state;
    case 'unknown':
    case 'notApplied':
      if (isCommandApplied(state, channel)) {
        return idleState;
      }
      return idleState ?? (state.phase === 'unknown' ? { ...state, phase: 'notApplied' } : state);
    case 'released':
      if (channel.mode === 'Manual') {
        return { phase: 'stillManual' };
      }
      return isRelayRunningAutomatically(channel) ? { phase: 'stillOn' } : undefined;
    case 'stillManual':
      return channel.mode === 'Manual' ? state : idleState;
    case 'stillOn':
      return isRelayRunningAutomatically(channel) ? state : undefined;
  }
}

/** Returns the channel after a command that the controller confirmed with an empty body. */
export function applyConfirmedCommand(channel: Channel, command: ChannelCommand, nowMs: number): Channel {
  if (command.type === 'release') {
    // Only the controller knows which mode takes over.
    return channel;
  }
  const overrideUntilMs = nowMs + command.overrideMin * MINUTE_MS;
  return {
    ...channel,
    on: command.on,
    level: command.level ?? channel.level,
    mode: 'Manual',
    overrideUntilMs,
  };
}
