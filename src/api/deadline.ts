import { RequestError, type RequestFailure } from './requestError';

export const REQUEST_TIMEOUT_MS = 4000;

/** Runs `task` with a signal that aborts after the request timeout, or when one of `parentSignals` aborts. */
export async function runWithDeadline<Result>(
  task: (signal: AbortSignal) => Promise<Result>,
  parentSignals: (AbortSignal | undefined)[] = [],
): Promise<Result> {
  if (parentSignals.some((signal) => signal?.aborted)) {
    throw new RequestError({ kind: 'notSent' });
  }
  const abortController = new AbortController();
  let abortFailure: RequestFailure | undefined;

  function abortTask(failure: RequestFailure): void {
    abortFailure ??= failure;
    abortController.abort();
  }

  function handleParentAbort(): void {
    abortTask({ kind: 'aborted' });
  }

  const timer = setTimeout(() => abortTask({ kind: 'timeout' }), REQUEST_TIMEOUT_MS);
  parentSignals.forEach((signal) => signal?.addEventListener('abort', handleParentAbort));
  try {
    return await task(abortController.signal);
  } catch (error) {
    // An aborted fetch rejects with a generic error, so the cause is recorded here.
    throw abortFailure ? new RequestError(abortFailure) : error;
  } finally {
    clearTimeout(timer);
    parentSignals.forEach((signal) => signal?.removeEventListener('abort', handleParentAbort));
    // Closes the connection of a body that was not read to its end.
    abortController.abort();
  }
}
