// English names from Unicode CLDR, sorted by name. Hermes has no `Intl.DisplayNames`.
import currencyNames from './currencyNames.json';

const NAMES_BY_CODE: Record<string, string> = currencyNames;
const COMMON_CODES = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'CHF'];

function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .trim()
    .toLowerCase();
}

export function getCurrencyName(code: string): string {
  return NAMES_BY_CODE[code] ?? code;
}

/** Returns each code that contains `query`, or whose name does: `firstCodes`, the common ones, then the rest. */
export function findCurrencyCodes(query: string, firstCodes: string[]): string[] {
  const normalizedQuery = normalizeText(query);
  return [...new Set([...firstCodes, ...COMMON_CODES, ...Object.keys(NAMES_BY_CODE)])].filter((code) =>
    normalizeText(`${code} ${getCurrencyName(code)}`).includes(normalizedQuery),
  );
}
