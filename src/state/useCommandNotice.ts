import { OVERRIDE_MINUTES, type Channel } from '../domain/channel';
import { createOverrideCommand, describeOutput, getChannelOutput } from '../domain/override';
import type { Action } from '../ui/Button';
import { useSettings } from './AppRuntimeContext';
import { useSession } from './ControllerScope';
import { describeFailure } from './describeFailure';
import { useCanRequest, useLiveState } from './liveHooks';
import { useChannelCommand } from './useChannelCommand';

export interface CommandNotice {
  title: string;
  message: string;
  actions: Action[];
  /** Whether the channel is, or may be, on without the grower intending it. */
  mayBeRunning: boolean;
}

/** Returns what the grower must know about the last command to `channel`, or null when there is nothing. */
export function useCommandNotice(channel: Channel): CommandNotice | null {
  const { commands } = useSession();
  const state = useLiveState(({ commandStates }) => commandStates.get(channel.id));
  const canRequest = useCanRequest();
  const { defaultOverrideMin } = useSettings();
  const sendCommand = useChannelCommand(channel);
  const output = getChannelOutput(channel);

  function createOverrideActions(label: string, on: boolean, overrideMin: number): Action[] {
    const command = createOverrideCommand(channel, { ...output, on }, overrideMin);
    return canRequest ? [{ label, onPress: () => sendCommand(command) }] : [];
  }

  const turnOffActions = createOverrideActions('Turn off', false, defaultOverrideMin);
  const dismissAction = { label: 'Dismiss', onPress: () => commands.dismissOutcome(channel.id) };

  switch (state?.phase) {
    case undefined:
    case 'pending':
    case 'released':
      return null;
    case 'failed':
      return {
        title: 'Not changed',
        message: describeFailure(state.failure),
        actions: [dismissAction],
        mayBeRunning: false,
      };
    case 'unknown': {
      const mayBeRunning = channel.kind === 'Relay';
      return {
        title: mayBeRunning ? 'May be running' : 'Not confirmed',
        message: 'The controller didn’t confirm the change. Its real state shows as soon as it answers.',
        actions: mayBeRunning ? turnOffActions : [],
        mayBeRunning,
      };
    }
    case 'notApplied':
      return {
        title: 'Not changed',
        message: `The change didn’t take effect. The controller has it ${describeOutput(output)}.`,
        actions: [dismissAction],
        mayBeRunning: false,
      };
    case 'stillManual':
      return {
        title: 'Still manual',
        message: 'The controller didn’t end the override. You can shorten it instead.',
        actions: [
          ...createOverrideActions(`End in ${OVERRIDE_MINUTES.min} min`, channel.on, OVERRIDE_MINUTES.min),
          dismissAction,
        ],
        mayBeRunning: false,
      };
    case 'stillOn':
      return {
        title: 'Still on',
        message: 'Your override has ended, and the controller’s automation has left it on.',
        actions: [...turnOffActions, dismissAction],
        mayBeRunning: true,
      };
  }
}
