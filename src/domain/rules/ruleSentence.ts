import { formatDuration, type Formatter } from '../formatter';
import { findRuleChannel, findRuleSensor, type Equipment, type RuleSensor } from './equipment';
import type { PartialRule } from './partialRule';
import type { RuleOperator } from './rule';
import { THRESHOLD_DECIMAL_COUNT, toDisplayThreshold } from './threshold';

/** A plain string is unemphasized text. */
export type SentencePart = string | { text: string; kind: 'value' | 'sensor' | 'channel' | 'placeholder' };

const OPERATOR_WORDS: Record<RuleOperator, string> = {
  '>': 'above',
  '<': 'below',
  '>=': 'at least',
  '<=': 'at most',
};

function formatThreshold(threshold: number, sensor: RuleSensor | undefined, formatter: Formatter): string {
  const value = toDisplayThreshold(threshold, sensor, formatter.options.temperatureUnit);
  const unit = sensor ? formatter.formatUnit(sensor) : '';
  return `${formatter.formatNumber(value, THRESHOLD_DECIMAL_COUNT, 0)} ${unit}`.trim();
}

function formatSeconds(seconds: number): string {
  return seconds % 60 === 0 ? formatDuration(seconds / 60) : `${seconds} s`;
}

function describeNumber(
  value: number | null | undefined,
  formatText: (value: number) => string,
): SentencePart {
  return typeof value === 'number'
    ? { text: formatText(value), kind: 'value' }
    : { text: '…', kind: 'placeholder' };
}

function describeReference(kind: 'sensor' | 'channel', id: string, label: string | undefined): SentencePart {
  return label === undefined
    ? { text: id === '' ? `a ${kind}` : `a missing ${kind}`, kind: 'placeholder' }
    : { text: label, kind };
}

function describeActiveHours({ activeFrom, activeTo }: PartialRule, formatter: Formatter): SentencePart[] {
  if (activeFrom === null || activeTo === null) {
    return ['When '];
  }
  return [
    'From ',
    { text: formatter.formatTimeOfDay(activeFrom), kind: 'value' },
    ' to ',
    { text: formatter.formatTimeOfDay(activeTo), kind: 'value' },
    ', when ',
  ];
}

function describeCondition(rule: PartialRule, equipment: Equipment, formatter: Formatter): SentencePart[] {
  const sensor = findRuleSensor(rule, equipment);
  return [
    describeReference('sensor', rule.sensorId, sensor?.label),
    ` is ${OPERATOR_WORDS[rule.operator]} `,
    describeNumber(rule.threshold, (threshold) => formatThreshold(threshold, sensor, formatter)),
    ...(rule.holdSec === 0 ? [] : [' for ', describeNumber(rule.holdSec, formatSeconds)]),
  ];
}

function describeAction(rule: PartialRule, equipment: Equipment): SentencePart[] {
  const channel = describeReference('channel', rule.channelId, findRuleChannel(rule, equipment)?.label);
  const duration =
    rule.durationMin === null ? [] : [' for ', describeNumber(rule.durationMin, formatDuration)];
  if (rule.action === 'SetLevel') {
    return ['set ', channel, ' to ', describeNumber(rule.level, (level) => `${level} %`), ...duration];
  }
  return ['turn ', channel, rule.action === 'On' ? ' on' : ' off', ...duration];
}

/** Returns the parts of a sentence such as "When Tent RH is above 70 % for 30 s, turn Fan 1 on for 10 min." */
export function describeRule(rule: PartialRule, equipment: Equipment, formatter: Formatter): SentencePart[] {
  return [
    ...describeActiveHours(rule, formatter),
    ...describeCondition(rule, equipment, formatter),
    ', ',
    ...describeAction(rule, equipment),
    '.',
  ];
}
