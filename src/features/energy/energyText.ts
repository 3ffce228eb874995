import type { Assumption } from '../../domain/energy/estimate';
import { calculateCost } from '../../domain/energy/price';
import type { ChannelUsage } from '../../domain/energy/summary';
import { hasEntries, isPartial, type Usage } from '../../domain/energy/usage';
import { MISSING_VALUE, type Formatter } from '../../domain/formatter';
import type { IsoDate } from '../../domain/time';
import type { AppSettings } from '../../state/settingsStore';

const UNKNOWN_VALUE = 'unknown';

export function formatKWh(kWh: number | null, formatter: Formatter): string {
  return kWh === null ? UNKNOWN_VALUE : formatter.formatNumber(kWh, 2);
}

export function formatKWhWithUnit(kWh: number | null, formatter: Formatter): string {
  return kWh === null ? UNKNOWN_VALUE : `${formatKWh(kWh, formatter)} kWh`;
}

export function formatCost(
  kWh: number | null,
  { energyPrice, currency }: AppSettings,
  formatter: Formatter,
): string {
  return kWh === null || energyPrice === null
    ? MISSING_VALUE
    : formatter.formatMoney(calculateCost(kWh, energyPrice), currency);
}

/** Returns hours, with enough decimals that a pump's few minutes do not read as 0. */
export function formatRuntime(runtimeMin: number, formatter: Formatter): string {
  const hours = runtimeMin / 60;
  return `${formatter.formatNumber(hours, hours < 1 ? 2 : 1, 0)} h`;
}

export function formatDay(date: IsoDate, formatter: Formatter): string {
  return formatter.formatIsoDate(date, { weekday: 'short', day: 'numeric', month: 'short' });
}

export function formatDayCount(dayCount: number): string {
  return dayCount === 1 ? '1 day' : `${dayCount} days`;
}

export function formatAssumption({ ratedWatts, level }: Assumption, formatter: Formatter): string {
  return `${formatter.formatNumber(ratedWatts, 1, 0)} W at ${formatter.formatNumber(level)} %`;
}

export function getEstimateLabel({ entryCounts: { metered, estimated } }: Usage): string | null {
  if (estimated === 0) {
    return null;
  }
  return metered === 0 ? 'estimated' : 'partly estimated';
}

/** Returns the tag that qualifies the figure, or null when the figure needs none. */
export function getSourceLabel(usage: Usage): string | null {
  if (!hasEntries(usage)) {
    return 'no record';
  }
  return isPartial(usage) ? 'incomplete' : getEstimateLabel(usage);
}

export function getChannelSourceLabel(usage: ChannelUsage): string | null {
  if (!usage.channel) {
    return 'removed';
  }
  return usage.kWh === null ? 'no wattage' : getSourceLabel(usage);
}
