import type { Formatter } from '../formatter';

/** Per kWh. The maximum leaves room for currencies with small units. */
export const PRICE_LIMITS = { min: 0, max: 100_000 } as const;
export const PRICE_DECIMAL_COUNT = 6;

/** Keeps the fractions of a cent that tariffs have, which `formatMoney` would round away. */
export function formatPrice(price: number, currency: string, formatter: Formatter): string {
  return `${formatter.formatNumber(price, PRICE_DECIMAL_COUNT, 2)} ${currency} per kWh`;
}
