import { getLightWindows } from '../lightSchedule';
import type { ProfileDraft } from '../profile';
import type { RuleDraft } from '../rule';
import { MINUTES_PER_DAY } from '../time';
import { getCoveredMinutes, type TimeWindow } from '../timeWindow';
import { getActiveWindow, WHOLE_DAY } from './activeHours';
import type { RuleChannel } from './equipment';
import type { PartialRule } from './partialRule';
import { isTurningOn } from './ruleAction';

export type RuleWarning =
  | { kind: 'sharedChannel'; ruleNames: string[] }
  | { kind: 'oscillation'; ruleNames: string[] }
  | { kind: 'darkPeriod'; profileName: string }
  | { kind: 'unlimitedRelay' };

interface WarningContext {
  channel: RuleChannel;
  otherRules: RuleDraft[];
  activeProfile: ProfileDraft | null;
}

/** Returns the daily window in which the rule can run. A run that starts late outlasts the active hours. */
function getRunWindow(rule: PartialRule): TimeWindow {
  const window = getActiveWindow(rule);
  const lengthMin = getCoveredMinutes([window]) + (rule.durationMin ?? 0);
  return lengthMin >= MINUTES_PER_DAY
    ? WHOLE_DAY
    : { ...window, endMinute: (window.startMinute + lengthMin) % MINUTES_PER_DAY };
}

function canRunInDarkPeriod(rule: PartialRule, { lightSchedule }: ProfileDraft): boolean {
  const lightWindows = getLightWindows(lightSchedule);
  return getCoveredMinutes([...lightWindows, getRunWindow(rule)]) > getCoveredMinutes(lightWindows);
}

function haveCommonHours(rule: PartialRule, other: RuleDraft): boolean {
  const [window, otherWindow] = [getRunWindow(rule), getRunWindow(other)];
  return (
    getCoveredMinutes([window, otherWindow]) < getCoveredMinutes([window]) + getCoveredMinutes([otherWindow])
  );
}

/** Returns whether a range of values that meets neither condition separates the two conditions. */
function haveDeadband({ sensorId, operator, threshold }: PartialRule, other: RuleDraft): boolean {
  const isUpperLimit = operator.startsWith('>');
  if (sensorId !== other.sensorId || isUpperLimit === other.operator.startsWith('>')) {
    return false;
  }
  // An incomplete threshold gives no warning yet.
  return (
    threshold === undefined || (isUpperLimit ? threshold > other.threshold : threshold < other.threshold)
  );
}

function canOscillate(rule: PartialRule, other: RuleDraft): boolean {
  return (
    isTurningOn(rule) !== isTurningOn(other) && haveCommonHours(rule, other) && !haveDeadband(rule, other)
  );
}

/** Returns what the grower should know about `rule`, most harmful first. No warning blocks saving. */
export function findRuleWarnings(
  rule: PartialRule,
  { channel, otherRules, activeProfile }: WarningContext,
): RuleWarning[] {
  const sharingRules = otherRules.filter(({ enabled, channelId }) => enabled && channelId === channel.id);
  const opposingRules = sharingRules.filter((other) => canOscillate(rule, other));
  const warnings: RuleWarning[] = [];
  if (channel.kind === 'Relay' && isTurningOn(rule) && rule.durationMin === null) {
    warnings.push({ kind: 'unlimitedRelay' });
  }
  if (
    channel.kind === 'Light' &&
    isTurningOn(rule) &&
    activeProfile &&
    canRunInDarkPeriod(rule, activeProfile)
  ) {
    warnings.push({ kind: 'darkPeriod', profileName: activeProfile.name });
  }
  if (opposingRules.length > 0) {
    warnings.push({ kind: 'oscillation', ruleNames: opposingRules.map(({ name }) => name) });
  }
  if (sharingRules.length > 0) {
    warnings.push({ kind: 'sharedChannel', ruleNames: sharingRules.map(({ name }) => name) });
  }
  return warnings;
}
