import fc from 'fast-check';
import * as yup from 'yup';

import { MAIN_TENT } from '../../../dev/simulator/definitions';
import { createSimulator } from '../../../dev/simulator/simulator';
import * as controllerValidation from '../../../dev/simulator/validation';
import { splitHostInput } from '../../../src/domain/addressInput';
import { OVERRIDE_MINUTES } from '../../../src/domain/channel';
import { PRICE_LIMITS } from '../../../src/domain/energy/price';
import { createNameSchema, createNumberTextSchema } from '../../../src/domain/fieldSchemas';
import { parseDecimal } from '../../../src/domain/number';
import { createProfileSchema } from '../../../src/domain/profiles/profileSchema';
import { TARGET_FIELDS, toProfileDraft, toProfileValues } from '../../../src/domain/profiles/profileValues';
import { PROFILE_TEMPLATES } from '../../../src/domain/profiles/templates';
import { createRuleFormValues, readRuleForm } from '../../../src/domain/rules/ruleForm';
import { createRuleFormSchema } from '../../../src/domain/rules/ruleFormSchema';
import { TEMPERATURE_UNITS } from '../../../src/domain/temperature';
import { addressFormSchema, createPairFormSchema } from '../../../src/features/pairing/formSchemas';
import { createFormatter } from '../../support/createFormatter';
import { createRule, EQUIPMENT } from '../../support/ruleFixtures';
import { textArbitrary } from './arbitraries';

/**
 * Asserts for arbitrary text that the form either refuses it with sentences of the app's own, or gives values
 * that pass `checkValues`.
 */
function checkField<Values>(
  schema: yup.Schema<Values>,
  createValues: (text: string) => unknown,
  checkValues: (values: Values, text: string) => void,
): void {
  function checkText(text: string): void {
    try {
      checkValues(schema.validateSync(createValues(text), { abortEarly: false }), text);
    } catch (error) {
      if (!yup.ValidationError.isError(error)) {
        throw error;
      }
      // yup's default messages start with the field's path and end without a full stop.
      error.errors.forEach((message) => expect(message).toMatch(/^[A-Z].*\.$/));
    }
  }
  fc.assert(fc.property(textArbitrary, checkText));
}

describe('arbitrary text in the pairing forms', () => {
  it.each(['host', 'port'])('is refused or gives a URL with that %s', (field) => {
    checkField(
      addressFormSchema,
      (text) => ({ host: 'growbox', port: '81', [field]: text }),
      (values) => {
        const { host } = splitHostInput(values.host);
        const url = new URL(`http://${host}:${Number(values.port)}/`);
        expect([url.hostname, Number(url.port || 80)]).toEqual([host, Number(values.port)]);
      },
    );
  });

  it('is refused or kept unchanged as the password', () => {
    checkField(
      createPairFormSchema([]),
      (password) => ({ password, name: '' }),
      ({ password }, text) => expect(password).toBe(text),
    );
  });

  it('is refused or trimmed to at most 40 characters as a controller name', () => {
    checkField(
      createNameSchema(['1']),
      (text) => text,
      (name, text) => expect(name).toBe([...text.trim()].slice(0, 40).join('')),
    );
  });
});

describe.each(TEMPERATURE_UNITS)('arbitrary text in an editor that shows °%s', (unit) => {
  const formatter = createFormatter({ temperatureUnit: unit });

  it.each(['name', 'level', ...TARGET_FIELDS])(
    'is refused or valid for the controller as a profile’s %s',
    (field) => {
      const source = PROFILE_TEMPLATES.Flowering;
      const values = toProfileValues(source, formatter);
      const controllerSchema = controllerValidation.createProfileSchema([]);
      checkField(
        createProfileSchema(unit),
        (text) => ({
          ...values,
          ...(field === 'level' ? { allLights: { ...values.allLights, level: text } } : { [field]: text }),
        }),
        (validValues) =>
          controllerValidation.validateBody(controllerSchema, toProfileDraft(validValues, source, formatter)),
      );
    },
  );

  it.each(['name', 'threshold', 'holdSec', 'level', 'durationMin', 'cooldownMin'])(
    'is refused or valid for the controller as a rule’s %s',
    (field) => {
      const initialRule = createRule({
        sensorId: 'temperature',
        threshold: 30,
        action: 'SetLevel',
        level: 40,
      });
      const context = { initialRule, equipment: EQUIPMENT, formatter };
      const { state } = createSimulator({ definition: MAIN_TENT });
      const controllerSchema = controllerValidation.createRuleSchema([], state);
      checkField(
        createRuleFormSchema(context),
        (text) => ({ ...createRuleFormValues(context), [field]: text }),
        (values) => controllerValidation.validateBody(controllerSchema, readRuleForm(values, context)),
      );
    },
  );
});

it.each([
  ['override time', { ...OVERRIDE_MINUTES, isInteger: true }],
  ['price', PRICE_LIMITS],
  ['leaf offset', { min: -10, max: 10 }],
])('refuses arbitrary text as the %s, or reads it as a number within the limits', (_name, limits) => {
  checkField(
    createNumberTextSchema(limits),
    (text) => text,
    (text) => {
      expect(parseDecimal(text)).toBeGreaterThanOrEqual(limits.min);
      expect(parseDecimal(text)).toBeLessThanOrEqual(limits.max);
    },
  );
});
