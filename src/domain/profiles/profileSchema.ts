import * as yup from 'yup';

import { createNameSchema, createNumberTextSchema, findNumberError } from '../fieldSchemas';
import { parseDecimal, roundTo } from '../number';
import { convertFromCelsius, type TemperatureUnit } from '../temperature';
import { PHASES } from './profile';
import { TARGET_FIELDS, type ProfileValues, type TargetField } from './profileValues';

interface Limits {
  min: number;
  max: number;
  unit: string;
}

const TEMPERATURE_LIMITS_C = { min: 5, max: 40 };
const PERCENT_LIMITS = { min: 0, max: 100, unit: '%' };
const VPD_LIMITS = { min: 0, max: 3, unit: 'kPa' };
const CO2_LIMITS = { min: 300, max: 2000, unit: 'ppm' };

/** Returns the limits of the typed value, in the unit that the field shows. */
export function getTargetLimits(field: TargetField, temperatureUnit: TemperatureUnit): Limits {
  switch (field) {
    case 'tempDayC':
    case 'tempNightC':
      return {
        min: roundTo(convertFromCelsius(TEMPERATURE_LIMITS_C.min, temperatureUnit), 2),
        max: roundTo(convertFromCelsius(TEMPERATURE_LIMITS_C.max, temperatureUnit), 2),
        unit: `°${temperatureUnit}`,
      };
    case 'vpdMin':
    case 'vpdMax':
      return VPD_LIMITS;
    case 'co2Target':
      return CO2_LIMITS;
    case 'humDay':
    case 'humNight':
    case 'soilMin':
    case 'soilMax':
      return PERCENT_LIMITS;
  }
}

/** Returns the typed level, or null when it is invalid. */
export function parseLevel(text: string): number | null {
  return findNumberError(text, PERCENT_LIMITS) === null ? parseDecimal(text) : null;
}

const timingFields = {
  onTime: yup.string().required(),
  offTime: yup
    .string()
    .required()
    .notOneOf([yup.ref('onTime')], 'Must differ from the on time.'),
  level: createNumberTextSchema(PERCENT_LIMITS),
};

function createMaximumSchema(minField: TargetField, limits: Limits): yup.StringSchema<string> {
  return createNumberTextSchema(limits).test('order', 'Must be above the minimum.', (maxText, { parent }) => {
    const texts = [(parent as ProfileValues)[minField], maxText];
    // An invalid number has its own error.
    const [min, max] = texts.map((text) =>
      findNumberError(text, limits) === null ? parseDecimal(text) : null,
    );
    return typeof min !== 'number' || typeof max !== 'number' || min < max;
  });
}

/** Validates only the light fields that are shown. Name uniqueness is checked when saving. */
export function createProfileSchema(temperatureUnit: TemperatureUnit): yup.ObjectSchema<ProfileValues> {
  const temperature = createNumberTextSchema(getTargetLimits('tempDayC', temperatureUnit));
  const percent = createNumberTextSchema(PERCENT_LIMITS);
  return yup.object({
    name: createNameSchema([]).required('Enter a name.'),
    phase: yup.string().oneOf(PHASES).required(),
    isSameForAllLights: yup.boolean().required(),
    allLights: yup
      .object(timingFields)
      .when('isSameForAllLights', ([isSame], schema) => (isSame ? schema : yup.mixed())),
    lights: yup
      .array(yup.object({ channelIndex: yup.number().required(), ...timingFields }))
      .required()
      .when('isSameForAllLights', ([isSame], schema) => (isSame ? yup.mixed() : schema)),
    tempDayC: temperature,
    tempNightC: temperature,
    humDay: percent,
    humNight: percent,
    vpdMin: createNumberTextSchema(VPD_LIMITS),
    vpdMax: createMaximumSchema('vpdMin', VPD_LIMITS),
    co2Target: createNumberTextSchema(CO2_LIMITS),
    soilMin: percent,
    soilMax: createMaximumSchema('soilMin', PERCENT_LIMITS),
  });
}

type TimingField = keyof typeof timingFields;
export type ProfileFieldName =
  'name' | 'phase' | TargetField | `allLights.${TimingField}` | `lights.${number}.${TimingField}`;

/** Returns the field whose validity depends on the field `name`, or null. */
export function findDependentField(name: string): ProfileFieldName | null {
  const dependentName = name.replace(/Min$/, 'Max').replace(/onTime$/, 'offTime');
  return dependentName === name ? null : (dependentName as ProfileFieldName);
}

/** Returns the visible field for a key of a 422 response, such as `humDay` or `lightSchedule[1].level`. */
export function findErrorField(errorKey: string, values: ProfileValues): ProfileFieldName | null {
  const match = /^lightSchedule(?:\[(\d+)\]|\.(\d+))\.(onTime|offTime|level)$/.exec(errorKey);
  if (!match) {
    return (['name', 'phase', ...TARGET_FIELDS] as const).find((field) => field === errorKey) ?? null;
  }
  const index = Number(match[1] ?? match[2]);
  const timingField = match[3] as TimingField;
  if (values.isSameForAllLights) {
    return `allLights.${timingField}`;
  }
  return index < values.lights.length ? `lights.${index}.${timingField}` : null;
}
