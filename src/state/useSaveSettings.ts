import { useAppRuntime } from './AppRuntimeContext';
import type { AppSettings } from './settingsStore';
import { useReportedSave } from './useReportedSave';

/** Returns a function that stores `changes`, reports a failure, and tells whether it succeeded. */
export function useSaveSettings(): (changes: Partial<AppSettings>) => Promise<boolean> {
  const { settingsStore } = useAppRuntime();
  const reportSave = useReportedSave();
  return (changes) => reportSave(settingsStore.saveState((settings) => ({ ...settings, ...changes })));
}
