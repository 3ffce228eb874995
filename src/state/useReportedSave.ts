import { useCallback } from 'react';

import { useAppRuntime } from './AppRuntimeContext';
import { STORAGE_FAILURE_TOAST, StorageError } from './storage/storageError';

/** Returns a function that awaits a write to the phone's storage, shows a toast if it fails, and tells whether it succeeded. */
export function useReportedSave(): (write: Promise<void>) => Promise<boolean> {
  const { showToast } = useAppRuntime();
  return useCallback(
    async (write) => {
      try {
        await write;
        return true;
      } catch (error) {
        if (!(error instanceof StorageError)) {
          throw error;
        }
        showToast(STORAGE_FAILURE_TOAST, 'error');
        return false;
      }
    },
    [showToast],
  );
}
