import type { History } from '../history/history';
import { SECOND_MS, type TimeRange } from '../time';
import { mergeRanges } from '../timeRanges';
import { getWindowPeriods } from '../timeWindow';
import { getActiveWindow, type ActiveHours } from './activeHours';
import { createRuleState, evaluateRule, type EvaluatedRule } from './ruleEvaluation';

/** The controller evaluates far more often than it logs, so each sample is replayed at this interval. */
const REPLAY_STEP_MS = 10 * SECOND_MS;

/** `threshold` is in the unit of the history. */
type BacktestRule = EvaluatedRule & ActiveHours;

/**
 * Returns the runs that `rule` would have had, in time order and cut off at the end of the history.
 * A sample's value holds for its duration. A gap does not meet the condition.
 */
export function runBacktest(rule: BacktestRule, history: History, timeZone: string): TimeRange[] {
  const { timesMs, values, durationsMs, range } = history;
  const activePeriods = getWindowPeriods([getActiveWindow(rule)], range, timeZone);
  const state = createRuleState();
  const runs: TimeRange[] = [];
  let latestRun: TimeRange | undefined;
  let activePeriod = activePeriods.shift();

  function replayValue(timeMs: number, value: number | null): void {
    while (activePeriod && timeMs >= activePeriod.endMs) {
      activePeriod = activePeriods.shift();
    }
    const isWithinActiveHours = activePeriod !== undefined && timeMs >= activePeriod.startMs;
    if (evaluateRule(rule, state, timeMs, value, isWithinActiveHours)) {
      latestRun = { startMs: timeMs, endMs: timeMs };
      runs.push(latestRun);
    }
    if (latestRun) {
      latestRun.endMs = state.runEndMs;
    }
  }

  for (let index = 0; index < timesMs.length; index += 1) {
    const startMs = timesMs[index] ?? 0;
    const endMs = startMs + (durationsMs[index] ?? 0);
    for (let timeMs = startMs; timeMs < endMs && timeMs < range.endMs; timeMs += REPLAY_STEP_MS) {
      replayValue(timeMs, values[index] ?? null);
    }
    if (endMs !== timesMs[index + 1]) {
      replayValue(endMs, null);
    }
  }
  if (latestRun) {
    latestRun.endMs = Math.min(latestRun.endMs, range.endMs);
  }
  return runs;
}

/** Joins the `runs` that are at most `separationMs` apart. */
export function mergeCloseRuns(runs: TimeRange[], separationMs: number): TimeRange[] {
  const extendedRuns = runs.map(({ startMs, endMs }) => ({ startMs, endMs: endMs + separationMs }));
  return mergeRanges(extendedRuns).map(({ startMs, endMs }) => ({ startMs, endMs: endMs - separationMs }));
}
