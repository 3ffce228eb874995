import type { LightScheduleEntry, Profile } from '../../src/domain/profiles/profile';
import { MINUTE_MS } from '../../src/domain/time';
import type { WireChannel, WireRule, WireSensor } from './wireFormat';

export type SensorDefinition = Omit<WireSensor, 'value' | 'updatedAt'>;
export type ChannelDefinition = Omit<WireChannel, 'on' | 'level' | 'mode' | 'overrideUntil'>;

export interface ControllerDefinition {
  serial: string;
  name: string;
  firmwareVersion: string;
  password: string;
  hasEnergyMetering: boolean;
  historyIntervalMs: number;
  /** The length of the history that exists when the simulator starts. */
  historyDayCount: number;
  /** A temperature sensor with the unit `°F` reports Fahrenheit. */
  sensors: SensorDefinition[];
  channels: ChannelDefinition[];
  /** The id of the channel that each appliance is connected to. */
  wiring: Record<'exhaustFan' | 'circulationFan' | 'pump' | 'heater', string>;
  profiles: Profile[];
  rules: WireRule[];
}

const LIGHT_INDEXES = [1, 2, 3, 4];

export function createLightSchedule(onTime: string, offTime: string, level: number): LightScheduleEntry[] {
  return LIGHT_INDEXES.map((channelIndex) => ({ channelIndex, onTime, offTime, level }));
}

function createChannels(lightWatts: number): ChannelDefinition[] {
  const lights = LIGHT_INDEXES.map((index): ChannelDefinition => ({
    id: `light${index}`,
    kind: 'Light',
    index,
    label: `Light ${index}`,
    dimmable: true,
    ratedWatts: lightWatts,
  }));
  return [
    ...lights,
    { id: 'fan1', kind: 'Fan', index: 1, label: 'Fan 1', dimmable: true, ratedWatts: 35 },
    { id: 'fan2', kind: 'Fan', index: 2, label: 'Fan 2', dimmable: false, ratedWatts: 15 },
    { id: 'relay1', kind: 'Relay', index: 1, label: 'Pump', dimmable: false, ratedWatts: 20 },
    { id: 'relay2', kind: 'Relay', index: 2, label: 'Heater', dimmable: false, ratedWatts: 250 },
  ];
}

const WIRING = { exhaustFan: 'fan1', circulationFan: 'fan2', pump: 'relay1', heater: 'relay2' };

const SEEDLING_PROFILE: Profile = {
  id: 'seedlings',
  name: 'Herb seedlings',
  phase: 'Seedling',
  active: false,
  lightSchedule: createLightSchedule('06:00', '22:00', 50),
  tempDayC: 23,
  tempNightC: 21,
  humDay: 74,
  humNight: 72,
  vpdMin: 0.4,
  vpdMax: 0.8,
  co2Target: 500,
  soilMin: 45,
  soilMax: 70,
};

export const MAIN_TENT: ControllerDefinition = {
  serial: 'GC:10:00:01',
  name: 'Main tent',
  firmwareVersion: '2.4.1',
  password: 'basil',
  hasEnergyMetering: true,
  historyIntervalMs: 5 * MINUTE_MS,
  historyDayCount: 7,
  sensors: [
    { id: 'temperature', type: 'Temperature', label: 'Temperature', unit: '°C' },
    { id: 'humidity', type: 'Humidity', label: 'Tent RH', unit: '%' },
    { id: 'vpd', type: 'VPD', label: 'VPD', unit: 'kPa' },
    { id: 'co2', type: 'CO2', label: 'CO₂', unit: 'ppm' },
    { id: 'light', type: 'Light', label: 'Canopy light', unit: 'µmol/m²/s' },
    { id: 'soil', type: 'SoilMoisture', label: 'Soil, pot 1', unit: '%' },
  ],
  channels: createChannels(60),
  wiring: WIRING,
  profiles: [
    {
      id: 'basil',
      name: 'Basil 18/6',
      phase: 'Vegetative',
      active: true,
      lightSchedule: createLightSchedule('05:00', '23:00', 80),
      tempDayC: 25,
      tempNightC: 20,
      humDay: 63,
      humNight: 60,
      vpdMin: 0.8,
      vpdMax: 1.2,
      co2Target: 800,
      soilMin: 35,
      soilMax: 65,
    },
    {
      id: 'chili',
      name: 'Chili 12/12',
      phase: 'Flowering',
      active: false,
      lightSchedule: createLightSchedule('07:00', '19:00', 100),
      tempDayC: 25,
      tempNightC: 21,
      humDay: 54,
      humNight: 42,
      vpdMin: 1.2,
      vpdMax: 1.5,
      co2Target: 1000,
      soilMin: 30,
      soilMax: 55,
    },
    SEEDLING_PROFILE,
  ],
  rules: [
    {
      id: 'exhaust',
      name: 'Mould guard',
      enabled: true,
      sensorId: 'humidity',
      operator: '>',
      threshold: 78,
      holdSec: 120,
      channelId: 'fan1',
      action: 'SetLevel',
      level: 70,
      durationMin: 15,
      cooldownMin: 10,
      activeFrom: null,
      activeTo: null,
      lastTriggeredAt: null,
    },
    {
      id: 'heating',
      name: 'Cold night guard',
      enabled: true,
      sensorId: 'temperature',
      operator: '<',
      threshold: 16,
      holdSec: 300,
      channelId: 'relay2',
      action: 'On',
      level: null,
      durationMin: 20,
      cooldownMin: 10,
      activeFrom: '23:00',
      activeTo: '05:00',
      lastTriggeredAt: null,
    },
  ],
};

export const SEEDLING_SHELF: ControllerDefinition = {
  serial: 'GC:10:00:02',
  name: 'Seedling shelf',
  firmwareVersion: '2.3.0',
  password: 'sprout',
  hasEnergyMetering: false,
  historyIntervalMs: 5 * MINUTE_MS,
  historyDayCount: 7,
  sensors: [
    { id: 'temperature', type: 'Temperature', label: 'Shelf air', unit: '°C' },
    { id: 'humidity', type: 'Humidity', label: 'Dome RH', unit: '%' },
    { id: 'soil', type: 'SoilMoisture', label: 'Seed tray', unit: '%' },
  ],
  channels: createChannels(18),
  wiring: WIRING,
  profiles: [{ ...SEEDLING_PROFILE, active: true }],
  rules: [],
};
