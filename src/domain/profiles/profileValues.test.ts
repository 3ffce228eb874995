import fc from 'fast-check';
import { createFormatter } from '../../../test/support/createFormatter';

import { TEMPERATURE_UNITS } from '../temperature';
import { getImpliedVpds, VPD_INPUT_FIELDS } from './impliedVpd';
import { getLightMinutes } from './lighting';
import { PHASES } from './profile';
import { createProfileSchema } from './profileSchema';
import { TARGET_FIELDS, toProfileDraft, toProfileValues } from './profileValues';
import { PROFILE_TEMPLATES } from './templates';

const formatterArbitrary = fc.constantFrom(
  ...TEMPERATURE_UNITS.flatMap((unit) => [
    createFormatter({ temperatureUnit: unit }),
    createFormatter({ temperatureUnit: unit, locale: 'de-DE' }),
  ]),
);

const draftArbitrary = fc
  .record({
    tempDayC: fc.double({ min: 5, max: 40, noNaN: true }),
    humNight: fc.double({ min: 0, max: 100, noNaN: true }),
    co2Target: fc.integer({ min: 300, max: 2000 }),
  })
  .map((targets) => ({ ...PROFILE_TEMPLATES.Flowering, ...targets }));

describe('profile form values', () => {
  it('round-trip an unedited profile exactly, in any unit and locale', () => {
    fc.assert(
      fc.property(draftArbitrary, formatterArbitrary, (draft, formatter) => {
        expect(toProfileDraft(toProfileValues(draft, formatter), draft, formatter)).toEqual(draft);
      }),
    );
  });

  it('are valid for any profile within the limits', () => {
    fc.assert(
      fc.property(draftArbitrary, formatterArbitrary, (draft, formatter) =>
        createProfileSchema(formatter.options.temperatureUnit).isValidSync(toProfileValues(draft, formatter)),
      ),
    );
  });

  it('give a finite target for any text that the schema accepts', () => {
    const formatter = createFormatter({ temperatureUnit: 'F' });
    const schema = createProfileSchema('F');
    const source = PROFILE_TEMPLATES.Seedling;
    const textArbitrary = fc.oneof(fc.string(), fc.stringMatching(/^[\d ,.-]{1,4}$/));
    fc.assert(
      fc.property(fc.constantFrom(...TARGET_FIELDS), textArbitrary, (field, text) => {
        const values = { ...toProfileValues(source, formatter), [field]: text };
        return (
          !schema.isValidSync(values) || Number.isFinite(toProfileDraft(values, source, formatter)[field])
        );
      }),
    );
  });
});

describe('profile templates', () => {
  it.each(PHASES)('%s implies a VPD within its own range by day and by night', (phase) => {
    const formatter = createFormatter({ temperatureUnit: 'C' });
    const values = toProfileValues(PROFILE_TEMPLATES[phase], formatter);

    const impliedVpds = getImpliedVpds(
      VPD_INPUT_FIELDS.map((field) => values[field]),
      formatter,
    );

    expect(impliedVpds.map(({ position }) => position)).toEqual(['inRange', 'inRange']);
  });

  it.each([
    ['Seedling', 16],
    ['Vegetative', 18],
    ['Flowering', 12],
    ['Drying', 0],
  ] as const)('%s has %i h of light', (phase, expectedHours) => {
    expect(getLightMinutes(PROFILE_TEMPLATES[phase].lightSchedule) / 60).toBe(expectedHours);
  });
});
