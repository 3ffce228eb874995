import * as yup from 'yup';

import type { KeyValueStore } from '../../platform/storage';
import { createPersistedStore, openPersistedStore, type PersistedStore } from '../storage/persistedStore';

export const LOCK_TIMEOUTS_MIN = [0, 1, 5, 15];

interface LockSettings {
  isEnabled: boolean;
  timeoutMin: number;
}

export type LockSettingsStore = PersistedStore<LockSettings>;

const STORAGE_KEY = 'lock';

const lockSettingsSchema = yup.object({
  isEnabled: yup.boolean().required(),
  timeoutMin: yup.number().oneOf(LOCK_TIMEOUTS_MIN).required(),
});

/** An unreadable record yields the strictest settings, and stays stored until the user changes them. */
export function openLockSettingsStore(storage: KeyValueStore): Promise<LockSettingsStore> {
  return openPersistedStore<LockSettings>(storage, {
    key: STORAGE_KEY,
    schema: lockSettingsSchema,
    defaultState: { isEnabled: false, timeoutMin: 0 },
  }).catch(() =>
    createPersistedStore<LockSettings>(storage, STORAGE_KEY, { isEnabled: true, timeoutMin: 0 }),
  );
}
