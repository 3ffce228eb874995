import { getLightWindows } from '../profiles/lightSchedule';
import type { ProfileDraft } from '../profiles/profile';
import { MINUTES_PER_DAY } from '../time';
import { getCoveredMinutes, toTimeOfDay, type TimeWindow } from '../timeWindow';
import { getActiveWindow, WHOLE_DAY, type ActiveHours } from './activeHours';
import type { RuleChannel } from './equipment';
import { isTurningOn, type PartialRule } from './partialRule';
import type { RuleDraft } from './rule';

export type RuleWarning =
  | { kind: 'sharedChannel'; ruleNames: string[] }
  | { kind: 'oscillation'; ruleNames: string[] }
  | { kind: 'darkPeriod'; profileName: string; lightHours: ActiveHours | null }
  | { kind: 'unlimitedRelay' }
  | { kind: 'relayWithoutCooldown' };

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

/** Returns whether `rule` can turn `channel` on while all of the profile's lights are off. */
export function canLightDarkPeriod(
  rule: PartialRule,
  channel: RuleChannel,
  { lightSchedule }: ProfileDraft,
): boolean {
  const lightWindows = getLightWindows(lightSchedule);
  const canRunInDarkPeriod =
    getCoveredMinutes([...lightWindows, getRunWindow(rule)]) > getCoveredMinutes(lightWindows);
  return channel.kind === 'Light' && isTurningOn(rule) && canRunInDarkPeriod;
}

/** Returns active hours whose runs all end within the longest light window, or null when no run fits. */
function findLightHours({ durationMin }: PartialRule, { lightSchedule }: ProfileDraft): ActiveHours | null {
  const [window] = getLightWindows(lightSchedule).sort(
    (a, b) => getCoveredMinutes([b]) - getCoveredMinutes([a]),
  );
  const lengthMin = window ? getCoveredMinutes([window]) - (durationMin ?? 0) : 0;
  if (!window || lengthMin <= 0) {
    return null;
  }
  return {
    activeFrom: toTimeOfDay(window.startMinute),
    activeTo: toTimeOfDay(window.startMinute + lengthMin),
  };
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
  const isTurningRelayOn = channel.kind === 'Relay' && isTurningOn(rule);
  if (isTurningRelayOn && rule.durationMin === null) {
    warnings.push({ kind: 'unlimitedRelay' });
  } else if (isTurningRelayOn && rule.cooldownMin === 0) {
    warnings.push({ kind: 'relayWithoutCooldown' });
  }
  if (activeProfile && canLightDarkPeriod(rule, channel, activeProfile)) {
    warnings.push({
      kind: 'darkPeriod',
      profileName: activeProfile.name,
      lightHours: findLightHours(rule, activeProfile),
    });
  }
  if (opposingRules.length > 0) {
    warnings.push({ kind: 'oscillation', ruleNames: opposingRules.map(({ name }) => name) });
  }
  if (sharingRules.length > 0) {
    warnings.push({ kind: 'sharedChannel', ruleNames: sharingRules.map(({ name }) => name) });
  }
  return warnings;
}
