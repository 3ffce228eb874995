import * as yup from 'yup';

import type { DateRange, EnergyRecord } from '../domain/energyRecord';
import { lenientNumber, parseList, requiredNumber, requiredText } from './schemaFields';

const energyRecordSchema = yup.object({
  channelId: requiredText,
  date: requiredText.matches(/^\d{4}-\d{2}-\d{2}$/),
  kWh: lenientNumber.test((kWh) => kWh === null || kWh >= 0),
  runtimeMin: requiredNumber.min(0),
});

export function parseEnergy(body: unknown, { firstDate, lastDate }: DateRange): EnergyRecord[] {
  return parseList(energyRecordSchema, body).filter(({ date }) => date >= firstDate && date <= lastDate);
}
