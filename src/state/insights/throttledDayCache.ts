import type { QueryClient } from '@tanstack/react-query';

import { RequestError } from '../../api/requestError';
import { SECOND_MS } from '../../domain/time';
import { HistoryDayCache, type DayRequest, type HistoryDay } from '../history/historyDays';
import type { ControllerSession } from '../session/controllerSession';

/** At most 4 requests in any minute, beside the Dashboard's 25. */
const REQUEST_DELAY_MS = 16 * SECOND_MS;

function waitForDelay(signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      signal.removeEventListener('abort', handleAbort);
      resolve();
    }, REQUEST_DELAY_MS);
    function handleAbort(): void {
      clearTimeout(timer);
      reject(new RequestError({ kind: 'aborted' }));
    }
    signal.addEventListener('abort', handleAbort);
  });
}

/** Waits before each download. The wait is outside the request queue, so it delays no other read. */
export class ThrottledDayCache extends HistoryDayCache {
  constructor(
    queryClient: QueryClient,
    session: ControllerSession,
    private readonly signal: AbortSignal,
  ) {
    super(queryClient, session);
  }

  override async loadDay(request: DayRequest, isBackground: boolean): Promise<HistoryDay> {
    if ((this.findDay(request)?.settledUntilMs ?? -Infinity) < request.range.endMs) {
      await waitForDelay(this.signal);
    }
    return super.loadDay(request, isBackground);
  }
}
