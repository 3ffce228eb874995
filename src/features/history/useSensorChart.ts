import { useMemo } from 'react';

import type { History } from '../../domain/history/history';
import { summarizeHistory, type HistorySummary } from '../../domain/history/summary';
import type { Reading } from '../../domain/reading';
import { MINUTE_MS } from '../../domain/time';
import { useHistories, type HistoryQuery, type HistorySpan } from '../../state/history/useHistories';
import { useSavedSummary } from '../../state/history/useSavedSummary';
import { useScoringBasis } from '../../state/history/useScoringBasis';

export interface SensorChart {
  query: HistoryQuery;
  /** Undefined unless a download brought at least a part of the range. */
  history: History | undefined;
  /** Of `history`, or else the one that was drawn last. */
  summary: HistorySummary | undefined;
}

export function useSensorChart(reading: Reading, span: HistorySpan): SensorChart {
  const { id, type, hasTarget } = reading;
  const query = useHistories([reading], span, { refreshIntervalMs: MINUTE_MS });
  const basis = useScoringBasis() ?? null;
  const loadedHistory = query.data?.histories.get(id);
  // A download that failed and brought no sample must not replace the saved chart.
  const history = query.data?.failure && loadedHistory?.values.length === 0 ? undefined : loadedHistory;
  const summary = useMemo(
    () =>
      history &&
      summarizeHistory(history, {
        reading: { type, hasTarget },
        basis,
        missingRanges: history.missingRanges,
      }),
    [basis, hasTarget, history, type],
  );
  const savedSummary = useSavedSummary(JSON.stringify([id, span]), summary);
  return { query, history, summary: summary ?? savedSummary };
}
