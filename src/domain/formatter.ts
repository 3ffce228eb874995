import { roundTo } from './number';
import type { Sensor, SensorType } from './sensor';
import { convertFromCelsius, type TemperatureUnit } from './temperature';
import { DAY_MS, getIsoDate, HOUR_MS, MINUTE_MS, type IsoDate } from './time';
import { parseTimeOfDay, type TimeOfDay } from './timeWindow';

export const MISSING_VALUE = '–';

/** Undefined for types whose scale depends on the sensor. */
const DECIMAL_COUNTS: Partial<Record<SensorType, number>> = {
  Temperature: 1,
  Humidity: 1,
  CO2: 0,
  VPD: 2,
  SoilMoisture: 0,
};

/** Rounds a measurement as it is displayed, so that a comparison agrees with the digits on screen. */
export function roundToDisplayPrecision(type: SensorType, value: number): number {
  return roundTo(value, DECIMAL_COUNTS[type] ?? 2);
}

export interface FormatterOptions {
  locale: string;
  uses24HourClock: boolean;
  timeZone: string;
  temperatureUnit: TemperatureUnit;
}

type Quantity = Pick<Sensor, 'type' | 'unit'>;

/** Formats values for display. Temperatures are passed in °C and shown in the grower's unit. */
export class Formatter {
  // Intl constructors are slow on Hermes, so each format is built once.
  private readonly numberFormats = new Map<string, Intl.NumberFormat>();
  private readonly dateFormats = new Map<string, Intl.DateTimeFormat>();

  constructor(readonly options: FormatterOptions) {}

  formatNumber(value: number, maxDecimalCount = 0, minDecimalCount = maxDecimalCount): string {
    return this.applyNumberFormat(roundTo(value, maxDecimalCount), {
      minimumFractionDigits: minDecimalCount,
      maximumFractionDigits: maxDecimalCount,
    });
  }

  /** Returns text for a number field, which `parseDecimal` reads back. */
  formatInput(value: number, maxDecimalCount = 2): string {
    const decimalSeparator = this.formatNumber(0.5, 1).includes(',') ? ',' : '.';
    return String(roundTo(value, maxDecimalCount)).replace('.', decimalSeparator);
  }

  formatMoney(amount: number, currency: string): string {
    return this.applyNumberFormat(amount, { style: 'currency', currency });
  }

  toDisplayValue(type: SensorType, value: number): number {
    return type === 'Temperature' ? convertFromCelsius(value, this.options.temperatureUnit) : value;
  }

  formatUnit({ type, unit }: Quantity): string {
    return type === 'Temperature' ? `°${this.options.temperatureUnit}` : unit;
  }

  /** Formats a measurement with the fixed precision of its type, such as "25.0". */
  formatValue(type: SensorType, value: number | null): string {
    if (value === null) {
      return MISSING_VALUE;
    }
    const decimalCount = DECIMAL_COUNTS[type];
    if (decimalCount === undefined) {
      return this.formatNumber(value, Math.abs(value) < 100 ? 2 : 0, 0);
    }
    return this.formatNumber(this.toDisplayValue(type, value), decimalCount);
  }

  formatValueWithUnit(quantity: Quantity, value: number | null): string {
    const valueText = this.formatValue(quantity.type, value);
    return value === null ? valueText : `${valueText} ${this.formatUnit(quantity)}`.trim();
  }

  /** Formats a target or a limit without trailing zeros, such as "25". */
  formatTarget(type: SensorType, value: number): string {
    return this.formatNumber(this.toDisplayValue(type, value), DECIMAL_COUNTS[type] ?? 2, 0);
  }

  formatTime(epochMs: number): string {
    return this.applyDateFormat(epochMs, this.getTimeFields());
  }

  formatTimeOfDay(time: TimeOfDay): string {
    return this.applyDateFormat(parseTimeOfDay(time) * MINUTE_MS, {
      ...this.getTimeFields(),
      timeZone: 'UTC',
    });
  }

  formatDate(
    epochMs: number,
    fields: Intl.DateTimeFormatOptions = { day: 'numeric', month: 'short' },
  ): string {
    return this.applyDateFormat(epochMs, fields);
  }

  formatIsoDate(
    date: IsoDate,
    fields: Intl.DateTimeFormatOptions = { day: 'numeric', month: 'short' },
  ): string {
    return this.applyDateFormat(Date.parse(date), { ...fields, timeZone: 'UTC' });
  }

  /** Returns the time alone on the same day as `nowMs`, otherwise the date and the time. */
  formatTimestamp(epochMs: number, nowMs: number): string {
    const { timeZone } = this.options;
    const time = this.formatTime(epochMs);
    return getIsoDate(epochMs, timeZone) === getIsoDate(nowMs, timeZone)
      ? time
      : `${this.formatDate(epochMs)}, ${time}`;
  }

  private getTimeFields(): Intl.DateTimeFormatOptions {
    return this.options.uses24HourClock
      ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
      : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };
  }

  private applyNumberFormat(value: number, fields: Intl.NumberFormatOptions): string {
    const key = JSON.stringify(fields);
    const format = this.numberFormats.get(key) ?? new Intl.NumberFormat(this.options.locale, fields);
    this.numberFormats.set(key, format);
    return format.format(value);
  }

  private applyDateFormat(epochMs: number, fields: Intl.DateTimeFormatOptions): string {
    const { locale, timeZone } = this.options;
    const key = JSON.stringify(fields);
    const format = this.dateFormats.get(key) ?? new Intl.DateTimeFormat(locale, { timeZone, ...fields });
    this.dateFormats.set(key, format);
    return format.format(epochMs);
  }
}

/** Returns text such as "45 min", "18 h" or "8 h 58 min". */
export function formatDuration(totalMinutes: number): string {
  const roundedMinutes = Math.round(totalMinutes);
  const hours = Math.floor(roundedMinutes / 60);
  const minutes = roundedMinutes % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Returns text such as "now", "10 min ago" or "3 d ago". */
export function formatAge(ageMs: number): string {
  if (ageMs < MINUTE_MS) {
    return 'now';
  }
  if (ageMs < HOUR_MS) {
    return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  }
  if (ageMs < 2 * DAY_MS) {
    return `${Math.floor(ageMs / HOUR_MS)} h ago`;
  }
  return ageMs < 100 * DAY_MS ? `${Math.floor(ageMs / DAY_MS)} d ago` : 'long ago';
}
