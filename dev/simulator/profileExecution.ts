import type { Profile } from '../../src/domain/profiles/profile';
import type { ValueRange } from '../../src/domain/sensor';
import { createTimeWindow, isWithinWindow } from '../../src/domain/timeWindow';
import type { ChannelDefinition, ControllerDefinition } from './definitions';
import type { WireChannel } from './wireFormat';

const IRRIGATION_MARGIN_FRACTION = 0.1;

/** Returns the soil moisture at which irrigation starts (`min`) and stops (`max`), just inside the thresholds. */
export function getIrrigationRange({ soilMin, soilMax }: Pick<Profile, 'soilMin' | 'soilMax'>): ValueRange {
  const margin = (soilMax - soilMin) * IRRIGATION_MARGIN_FRACTION;
  return { min: soilMin + margin, max: soilMax - margin };
}

export function createChannelState(channel: ChannelDefinition): WireChannel {
  return {
    ...channel,
    on: false,
    level: channel.dimmable ? 100 : null,
    mode: 'Profile',
    overrideUntil: null,
  };
}

/** Sets `channels` to what `profile` asks for. Without a profile they are all off. */
export function executeProfile(
  profile: Profile | undefined,
  channels: WireChannel[],
  wiring: ControllerDefinition['wiring'],
  minuteOfDay: number,
  isIrrigating: boolean,
): void {
  const schedule = profile?.lightSchedule ?? [];
  const litEntries = schedule.filter(
    ({ onTime, offTime, level }) =>
      level > 0 && isWithinWindow(minuteOfDay, createTimeWindow(onTime, offTime)),
  );
  for (const channel of channels) {
    channel.mode = 'Profile';
    if (channel.kind === 'Light') {
      const entry = schedule.find(({ channelIndex }) => channelIndex === channel.index);
      channel.on = entry !== undefined && litEntries.includes(entry);
      channel.level = channel.dimmable ? (entry?.level ?? channel.level) : null;
    } else if (channel.id === wiring.circulationFan) {
      channel.on = litEntries.length > 0;
    } else {
      channel.on = channel.id === wiring.pump && isIrrigating;
    }
  }
}
