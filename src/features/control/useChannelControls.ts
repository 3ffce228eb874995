import { useState } from 'react';

import { FULL_LEVEL, type Channel } from '../../domain/channel';
import {
  createOverrideCommand,
  getChannelOutput,
  getOverrideMinutes,
  type ChannelOutput,
} from '../../domain/override';
import { useSettings } from '../../state/AppRuntimeContext';
import { useController } from '../../state/ControllerScope';
import { useActiveProfile } from '../../state/queries/profiles';
import { useChannelCommand } from '../../state/useChannelCommand';
import { findOutputPrompt, type ChannelPrompt } from './channelPrompt';

export interface ChannelControls {
  prompt: ChannelPrompt | null;
  setSwitch(on: boolean): void;
  setLevel(level: number): void;
  changeTime(): void;
  releaseOverride(): void;
  /** Sends the command that `prompt` asks about. Without `overrideMin`, the default time applies. */
  confirmPrompt(overrideMin?: number): void;
  closePrompt(): void;
}

export function useChannelControls(channel: Channel): ChannelControls {
  const { timeZone } = useController();
  const { defaultOverrideMin } = useSettings();
  const profile = useActiveProfile();
  const sendCommand = useChannelCommand(channel);
  const [prompt, setPrompt] = useState<ChannelPrompt | null>(null);

  function sendOverride(output: ChannelOutput, overrideMin?: number): void {
    const minutes =
      overrideMin ??
      getOverrideMinutes(channel, output, { defaultMin: defaultOverrideMin, nowMs: Date.now() });
    sendCommand(createOverrideCommand(channel, output, minutes));
  }

  function requestOutput(output: ChannelOutput): void {
    const context = { profile, overrideMin: defaultOverrideMin, nowMs: Date.now(), timeZone };
    const outputPrompt = findOutputPrompt(channel, output, context);
    if (outputPrompt) {
      setPrompt(outputPrompt);
    } else {
      sendOverride(output);
    }
  }

  function getTurnOnLevel(): number {
    const scheduleEntry = profile?.lightSchedule.find(({ channelIndex }) => channelIndex === channel.index);
    const scheduledLevel = channel.kind === 'Light' ? scheduleEntry?.level : undefined;
    return channel.level || scheduledLevel || FULL_LEVEL;
  }

  return {
    prompt,
    setSwitch: (on) => requestOutput({ on, level: on ? getTurnOnLevel() : channel.level }),
    setLevel: (level) => requestOutput({ on: level > 0, level }),
    changeTime: () => setPrompt({ type: 'changeTime' }),
    releaseOverride: () => sendCommand({ type: 'release' }),
    confirmPrompt(overrideMin) {
      setPrompt(null);
      if (prompt) {
        sendOverride(prompt.type === 'changeTime' ? getChannelOutput(channel) : prompt.output, overrideMin);
      }
    },
    closePrompt: () => setPrompt(null),
  };
}
