import * as yup from 'yup';
import { PHASES, type Profile } from '../domain/profiles/profile';

import { MAX_SCHEDULE_ENTRY_COUNT } from './limits';
import {
  createEnumField,
  lenientText,
  parseRecords,
  recordFields,
  requiredBoolean,
  requiredNumber,
  requiredTimeOfDay,
  type ParseContext,
} from './schemaFields';

const scheduleEntrySchema = yup.object({
  channelIndex: requiredNumber,
  onTime: requiredTimeOfDay,
  offTime: requiredTimeOfDay,
  level: requiredNumber,
});

const profileSchema = yup.object({
  ...recordFields,
  name: lenientText,
  phase: createEnumField(PHASES, 'Custom'),
  // A transform, because `max` is checked only after every entry has been parsed.
  lightSchedule: yup
    .array(scheduleEntrySchema)
    .transform((value: unknown) =>
      Array.isArray(value) && value.length <= MAX_SCHEDULE_ENTRY_COUNT ? value : null,
    )
    .required(),
  tempDayC: requiredNumber,
  tempNightC: requiredNumber,
  humDay: requiredNumber,
  humNight: requiredNumber,
  vpdMin: requiredNumber,
  vpdMax: requiredNumber,
  co2Target: requiredNumber,
  soilMin: requiredNumber,
  soilMax: requiredNumber,
  active: requiredBoolean,
});

export function parseProfiles(body: unknown, { serial }: ParseContext): Profile[] {
  return parseRecords(profileSchema, body, serial);
}
