import { useRef, useState } from 'react';

import { usePlatformServices } from '../../platform/PlatformServicesContext';
import { useAppRuntime } from '../AppRuntimeContext';
import { describeUnconfirmedWrite, type WriteResult } from './writeResult';

/** Toast titles, such as "Rule saved" and "Rule not saved". */
interface WriteTitles {
  success: string;
  failure: string;
}

export interface WriteStatus {
  isPending: boolean;
  /** The props of a `Notice` about the latest write, or null when it did not fail. */
  error: { title: string; message: string } | null;
  clearError(): void;
  /** Runs `task` unless one is already running, so that a double tap writes once. */
  runExclusively(task: () => Promise<void>): void;
  /** Shows a toast and sets `error`, with `message` instead of the default. Returns whether `result` is confirmed. */
  reportResult(result: WriteResult, titles: WriteTitles, message?: string): boolean;
}

/** Tracks and reports the writes of one button, switch or form. */
export function useWriteStatus(): WriteStatus {
  const { showToast } = useAppRuntime();
  const { haptics } = usePlatformServices();
  // A second tap can arrive before the render that follows the first.
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<WriteStatus['error']>(null);

  function runExclusively(task: () => Promise<void>): void {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    setError(null);
    void task().finally(() => {
      isPendingRef.current = false;
      setIsPending(false);
    });
  }

  function reportResult(result: WriteResult, titles: WriteTitles, message?: string): boolean {
    if (result.outcome === 'confirmed') {
      haptics.playFeedback('success');
      showToast(titles.success, 'success');
      return true;
    }
    const title = result.outcome === 'unknown' ? 'Change not confirmed' : titles.failure;
    haptics.playFeedback('error');
    showToast(title, 'error');
    setError({ title, message: message ?? describeUnconfirmedWrite(result) });
    return false;
  }

  return { isPending, error, clearError: () => setError(null), runExclusively, reportResult };
}
