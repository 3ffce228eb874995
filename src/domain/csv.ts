import { unparse } from 'papaparse';

/** Pass numbers as numbers: a string that starts with a minus sign is escaped as a formula. */
export type CsvCell = string | number | null;

// Without it, Excel reads the file in the system code page and garbles ° and ₂.
const BYTE_ORDER_MARK = '\uFEFF';
// papaparse's default pattern misses text with a leading space or a line break.
const FORMULA_PATTERN = /^(\s*[=+\-@]|[\t\r])/;

export function createCsv(header: string[], rows: CsvCell[][]): string {
  return BYTE_ORDER_MARK + unparse([header, ...rows], { escapeFormulae: FORMULA_PATTERN });
}
