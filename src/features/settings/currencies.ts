// English names from Unicode CLDR, sorted by name. Hermes has no `Intl.DisplayNames`.
import currencyNames from './currencyNames.json';

export interface Currency {
  code: string;
  name: string;
}

const NAMES_BY_CODE: Record<string, string> = currencyNames;
const COMMON_CODES = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'CHF'];

function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .trim()
    .toLowerCase();
}

/** Returns the currencies whose code or name contains `query`: `firstCodes`, the common ones, then the rest. */
export function findCurrencies(query: string, firstCodes: string[]): Currency[] {
  const normalizedQuery = normalizeText(query);
  return [...new Set([...firstCodes, ...COMMON_CODES, ...Object.keys(NAMES_BY_CODE)])]
    .map((code) => ({ code, name: NAMES_BY_CODE[code] ?? code }))
    .filter(({ code, name }) => normalizeText(`${code} ${name}`).includes(normalizedQuery));
}
