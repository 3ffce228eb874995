import * as yup from 'yup';

import { OVERRIDE_MINUTES } from '../domain/channel';
import { TEMPERATURE_UNITS, type TemperatureUnit } from '../domain/temperature';
import type { PlatformServices } from '../platform/services';
import { openPersistedStore, type PersistedStore } from './storage/persistedStore';

export interface AppSettings {
  temperatureUnit: TemperatureUnit;
  /** Per kWh. Null until the grower sets it. */
  energyPrice: number | null;
  currency: string;
  defaultOverrideMin: number;
}

const settingsSchema: yup.Schema<AppSettings> = yup.object({
  temperatureUnit: yup.string().oneOf(TEMPERATURE_UNITS).required(),
  energyPrice: yup.number().min(0).nullable().defined(),
  currency: yup
    .string()
    .matches(/^[A-Z]{3}$/)
    .required(),
  defaultOverrideMin: yup.number().min(OVERRIDE_MINUTES.min).max(OVERRIDE_MINUTES.max).required(),
});

export function openSettingsStore({
  keyValueStore,
  deviceSettings,
}: Pick<PlatformServices, 'keyValueStore' | 'deviceSettings'>): Promise<PersistedStore<AppSettings>> {
  const { temperatureUnit, currency } = deviceSettings.getRegion();
  return openPersistedStore<AppSettings>(keyValueStore, {
    key: 'settings',
    schema: settingsSchema,
    defaultState: {
      temperatureUnit,
      energyPrice: null,
      currency,
      defaultOverrideMin: OVERRIDE_MINUTES.default,
    },
  });
}
