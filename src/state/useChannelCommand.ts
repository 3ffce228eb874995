import type { Channel, ChannelCommand } from '../domain/channel';
import { usePlatformServices } from '../platform/PlatformServicesContext';
import { useAppRuntime } from './AppRuntimeContext';
import { useSession } from './ControllerScope';

/** Returns a function that sends a command to `channel`, with haptic feedback and a toast when it is not confirmed. */
export function useChannelCommand({ id }: Channel): (command: ChannelCommand) => void {
  const { haptics } = usePlatformServices();
  const { showToast } = useAppRuntime();
  const { commands } = useSession();

  async function sendCommand(command: ChannelCommand): Promise<void> {
    haptics.playFeedback('selection');
    const outcome = await commands.sendCommand(id, command);
    if (outcome === 'confirmed') {
      haptics.playFeedback('success');
    } else if (outcome !== 'ignored') {
      haptics.playFeedback('error');
      // The toast names no channel, because on Android it can outlast the lock.
      showToast(outcome === 'failed' ? 'Not changed' : 'Change not confirmed', 'error');
    }
  }

  return (command) => void sendCommand(command);
}
