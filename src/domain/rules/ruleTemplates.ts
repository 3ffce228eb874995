import type { ProfileDraft } from '../profiles/profile';
import { getTargetRange } from '../profiles/targets';
import type { SensorType } from '../sensor';
import type { RuleChannel, RuleSensor } from './equipment';
import type { PartialRule } from './partialRule';
import { toStoredThreshold } from './threshold';

export const RULE_TEMPLATE_IDS = ['vent', 'cool', 'water'] as const;
export type RuleTemplateId = (typeof RULE_TEMPLATE_IDS)[number];

interface RuleTemplate {
  sensorType: SensorType;
  /** Used without an active profile. A temperature is in °C. */
  defaultThreshold: number;
  findChannel(channels: RuleChannel[]): RuleChannel | undefined;
  fields: Pick<PartialRule, 'name' | 'operator' | 'holdSec' | 'durationMin' | 'cooldownMin'>;
}

export interface TemplateContext {
  /** The sensors that have a target, so at most one each for temperature and humidity. */
  sensors: RuleSensor[];
  channels: RuleChannel[];
  activeProfile: ProfileDraft | null;
}

const EXHAUST_LABEL_PATTERN = /exhaust|extract|\bvent\b/i;
/** Matches whole labels, because "Heat pump", "Air pump" and "Water heater" do not water anything. */
const PUMP_LABEL_PATTERN = /^((water|watering|irrigation|drip)( pump)?|pump)( \d+)?$/i;

function findOnlyItem<Item>(items: Item[]): Item | undefined {
  return items.length === 1 ? items[0] : undefined;
}

function findExhaustFan(channels: RuleChannel[]): RuleChannel | undefined {
  const fans = channels.filter(({ kind }) => kind === 'Fan');
  return fans.find(({ label }) => EXHAUST_LABEL_PATTERN.test(label)) ?? fans[0];
}

/** A relay may switch a heater, so the grower selects it unless exactly one label is unambiguous. */
function findPump(channels: RuleChannel[]): RuleChannel | undefined {
  return findOnlyItem(
    channels.filter(({ kind, label }) => kind === 'Relay' && PUMP_LABEL_PATTERN.test(label.trim())),
  );
}

export const RULE_TEMPLATES: Record<RuleTemplateId, RuleTemplate> = {
  vent: {
    sensorType: 'Humidity',
    defaultThreshold: 70,
    findChannel: findExhaustFan,
    fields: { name: 'Vent when humid', operator: '>', holdSec: 30, durationMin: 10, cooldownMin: 15 },
  },
  cool: {
    sensorType: 'Temperature',
    defaultThreshold: 30,
    findChannel: findExhaustFan,
    fields: { name: 'Cool when hot', operator: '>', holdSec: 60, durationMin: 15, cooldownMin: 5 },
  },
  water: {
    sensorType: 'SoilMoisture',
    defaultThreshold: 30,
    findChannel: findPump,
    fields: { name: 'Water when dry', operator: '<', holdSec: 300, durationMin: 1, cooldownMin: 120 },
  },
};

export const BLANK_RULE: PartialRule = {
  name: '',
  enabled: true,
  sensorId: '',
  operator: '>',
  holdSec: 0,
  channelId: '',
  action: 'On',
  level: null,
  durationMin: null,
  cooldownMin: 0,
  activeFrom: null,
  activeTo: null,
};

/** Returns the edge of the profile's day and night ranges, so that the rule does not work against the profile. */
function getThreshold(template: RuleTemplate, profile: ProfileDraft | null): number {
  const dayRange = profile && getTargetRange(template.sensorType, profile, true);
  const nightRange = profile && getTargetRange(template.sensorType, profile, false);
  if (!dayRange || !nightRange) {
    return template.defaultThreshold;
  }
  return template.fields.operator === '>'
    ? Math.max(dayRange.max, nightRange.max)
    : Math.min(dayRange.min, nightRange.min);
}

/** Leaves the sensor or the channel unselected when the right one cannot be determined. */
export function createRuleFromTemplate(templateId: RuleTemplateId, context: TemplateContext): PartialRule {
  const template = RULE_TEMPLATES[templateId];
  const sensor = findOnlyItem(context.sensors.filter(({ type }) => type === template.sensorType));
  return {
    ...BLANK_RULE,
    ...template.fields,
    sensorId: sensor?.id ?? '',
    threshold: toStoredThreshold(getThreshold(template, context.activeProfile), sensor, 'C'),
    channelId: template.findChannel(context.channels)?.id ?? '',
  };
}
