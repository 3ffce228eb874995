import type { ControllerChanges } from '../domain/controller';
import { useAppRuntime } from './AppRuntimeContext';
import { useController } from './ControllerScope';
import { setActiveController, updateController } from './controllersStore';
import { useReportedSave } from './useReportedSave';

/** Returns a function that changes the scope's controller, and resolves with whether the change was saved. */
export function useSaveController(): (changes: ControllerChanges) => Promise<boolean> {
  const { controllersStore } = useAppRuntime();
  const { id } = useController();
  const reportSave = useReportedSave();
  return (changes) => reportSave(updateController(controllersStore, id, () => changes));
}

/** Returns a function that makes the scope's controller active, and resolves with whether that was saved. */
export function useActivateController(): () => Promise<boolean> {
  const { controllersStore } = useAppRuntime();
  const { id } = useController();
  const reportSave = useReportedSave();
  return () => reportSave(setActiveController(controllersStore, id));
}
