import type { Channel } from '../../src/domain/channel';
import type { ProfileDraft } from '../../src/domain/profiles/profile';
import type { Sensor, SensorType } from '../../src/domain/sensor';

export function createSensor(
  type: SensorType,
  value: number | null,
  overrides: Partial<Sensor> = {},
): Sensor {
  return {
    id: type,
    type,
    label: type,
    unit: '',
    reportsFahrenheit: false,
    value,
    updatedAtMs: 0,
    ...overrides,
  };
}

export function createChannel(overrides: Partial<Channel> = {}): Channel {
  return {
    id: 'light1',
    kind: 'Light',
    index: 1,
    label: 'Light 1',
    on: true,
    level: 80,
    dimmable: true,
    ratedWatts: null,
    mode: 'Profile',
    overrideUntilMs: null,
    ...overrides,
  };
}

export function createProfileDraft(overrides: Partial<ProfileDraft> = {}): ProfileDraft {
  return {
    name: 'Basil',
    phase: 'Vegetative',
    lightSchedule: [{ channelIndex: 1, onTime: '05:00', offTime: '23:00', level: 80 }],
    tempDayC: 25,
    tempNightC: 20,
    humDay: 63,
    humNight: 55,
    vpdMin: 0.8,
    vpdMax: 1.2,
    co2Target: 800,
    soilMin: 35,
    soilMax: 65,
    ...overrides,
  };
}
