import type { DateRange, EnergyRecord } from '../domain/energy/energyRecord';
import { ISO_DATE_PATTERN } from '../domain/time';
import { isBoundedNumber } from './limits';
import { RequestError } from './requestError';

// A type guard instead of yup, which is slow on Hermes: a month has hundreds of records.
function parseEnergyRecord(item: unknown): EnergyRecord {
  const { channelId, date, kWh, runtimeMin }: Partial<Record<keyof EnergyRecord, unknown>> = item ?? {};
  const meteredKWh = isBoundedNumber(kWh) ? kWh : null;
  const hasChannelId = typeof channelId === 'string' && channelId !== '';
  const hasDate = typeof date === 'string' && ISO_DATE_PATTERN.test(date);
  const hasAmounts = isBoundedNumber(runtimeMin) && runtimeMin >= 0 && (meteredKWh ?? 0) >= 0;
  if (!hasChannelId || !hasDate || !hasAmounts) {
    throw new RequestError({ kind: 'unexpectedResponse' });
  }
  return { channelId, date, kWh: meteredKWh, runtimeMin };
}

export function parseEnergy(body: unknown, { firstDate, lastDate }: DateRange): EnergyRecord[] {
  if (!Array.isArray(body)) {
    throw new RequestError({ kind: 'unexpectedResponse' });
  }
  return body.map(parseEnergyRecord).filter(({ date }) => date >= firstDate && date <= lastDate);
}
