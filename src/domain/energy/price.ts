import type { Formatter } from '../formatter';
import { roundTo } from '../number';

/** Per kWh. The maximum leaves room for currencies with small units. */
export const PRICE_LIMITS = { min: 0, max: 100_000 } as const;
export const PRICE_DECIMAL_COUNT = 6;

/** Drops floating-point error, with which 0.75 × 0.3 is just under 0.225 and would be shown as 0.22. */
export function calculateCost(kWh: number, price: number): number {
  return roundTo(kWh * price, 9);
}

/** Keeps the fractions of a cent that tariffs have, which `formatMoney` would round away. */
export function formatPrice(price: number, currency: string, formatter: Formatter): string {
  return `${formatter.formatNumber(price, PRICE_DECIMAL_COUNT, 2)} ${currency} per kWh`;
}
