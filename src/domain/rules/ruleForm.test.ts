import fc from 'fast-check';
import { createFormatter } from '../../../test/support/createFormatter';

import { createRule, EQUIPMENT } from '../../../test/support/ruleFixtures';
import { TEMPERATURE_UNITS, type TemperatureUnit } from '../temperature';
import { hasAllNumbers } from './partialRule';
import type { Rule } from './rule';
import {
  createRuleFormValues,
  getThresholdTextForSensor,
  readRuleForm,
  type RuleFormValues,
} from './ruleForm';
import { createRuleFormSchema } from './ruleFormSchema';

const temperatureUnit = fc.constantFrom(...TEMPERATURE_UNITS);
const temperatureSensorId = fc.constantFrom('temperature', 'probe');

function createContext(overrides: Partial<Rule>, unit: TemperatureUnit = 'C', locale = 'en-GB') {
  return {
    initialRule: createRule(overrides),
    equipment: EQUIPMENT,
    formatter: createFormatter({ temperatureUnit: unit, locale }),
  };
}

function editRule(context: ReturnType<typeof createContext>, changes: Partial<RuleFormValues>) {
  return readRuleForm({ ...createRuleFormValues(context), ...changes }, context);
}

it.each([
  ['78', 'F', 'temperature', 25.56],
  ['78', 'F', 'probe', 78],
  ['25,5', 'C', 'probe', 77.9],
  [' 25.5 ', 'C', 'temperature', 25.5],
] as const)('stores "%s" °%s for the sensor "%s" as %d', (threshold, unit, sensorId, expected) => {
  expect(editRule(createContext({ sensorId }, unit), { threshold }).threshold).toBe(expected);
});

it('returns an unedited threshold unchanged', () => {
  const threshold = fc.double({ min: -40, max: 80, noNaN: true });
  const locale = fc.constantFrom('en-GB', 'de-DE');

  fc.assert(
    fc.property(
      threshold,
      temperatureSensorId,
      temperatureUnit,
      locale,
      (value, sensorId, unit, localeName) => {
        const context = createContext({ sensorId, threshold: value }, unit, localeName);

        expect(editRule(context, {}).threshold).toBe(value);
      },
    ),
  );
});

it('shows a temperature with one decimal as it was typed after a round trip', () => {
  const text = fc.integer({ min: -400, max: 800 }).map((tenths) => String(tenths / 10));

  fc.assert(
    fc.property(text, temperatureSensorId, temperatureUnit, (threshold, sensorId, unit) => {
      const context = createContext({ sensorId }, unit);
      const savedRule = editRule(context, { threshold });

      expect(createRuleFormValues({ ...context, initialRule: savedRule }).threshold).toBe(threshold);
    }),
  );
});

it.each([
  ['µmol/m²/s', '400'],
  ['lx', ''],
])('changes a threshold of 400 µmol/m²/s, for a light sensor in %s, to "%s"', (unit, expected) => {
  const sensor = {
    id: 'par',
    type: 'Light',
    label: 'Canopy',
    unit: 'µmol/m²/s',
    reportsFahrenheit: false,
  } as const;
  const equipment = { ...EQUIPMENT, sensors: [sensor, { ...sensor, id: 'other', unit }] };
  const context = { ...createContext({ sensorId: 'par', threshold: 400 }), equipment };

  expect(getThresholdTextForSensor('other', createRuleFormValues(context), context)).toBe(expected);
});

it('drops the level when the action changes from SetLevel', () => {
  expect(editRule(createContext({ action: 'SetLevel', level: 40 }), { action: 'On' }).level).toBeNull();
});

it('reads every number exactly when the schema accepts the text', () => {
  const context = createContext({ action: 'SetLevel', level: 40 });
  const schema = createRuleFormSchema(context);
  const field = fc.constantFrom('threshold', 'holdSec', 'level', 'durationMin', 'cooldownMin');
  const text = fc.oneof(fc.string(), fc.integer({ min: -5, max: 4000 }).map(String), fc.double().map(String));

  fc.assert(
    fc.property(field, text, (fieldName, fieldText) => {
      const values = { ...createRuleFormValues(context), [fieldName]: fieldText };

      expect(hasAllNumbers(readRuleForm(values, context))).toBe(schema.isValidSync(values));
    }),
  );
});
