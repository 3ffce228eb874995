import { matchesSearch } from '../../domain/searchText';
// English names from Unicode CLDR, sorted by name. Hermes has no `Intl.DisplayNames`.
import currencyNames from './currencyNames.json';

const NAMES_BY_CODE: Record<string, string> = currencyNames;
const COMMON_CODES = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'CHF'];

export function getCurrencyName(code: string): string {
  return NAMES_BY_CODE[code] ?? code;
}

/** Returns each code that contains `query`, or whose name does: `firstCodes`, the common ones, then the rest. */
export function findCurrencyCodes(query: string, firstCodes: string[]): string[] {
  return [...new Set([...firstCodes, ...COMMON_CODES, ...Object.keys(NAMES_BY_CODE)])].filter((code) =>
    [code, getCurrencyName(code)].some((text) => matchesSearch(text, query)),
  );
}
