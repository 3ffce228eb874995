import { unparse } from 'papaparse';

import type { Formatter } from './formatter';
import { roundTo } from './number';

/** Pass numbers as numbers: a string that starts with a minus sign is escaped as a formula. */
export type CsvCell = string | number | null;

// Without it, Excel reads the file in the system code page and garbles ° and ₂.
const BYTE_ORDER_MARK = '\uFEFF';
/** Removes floating-point noise, and keeps the precision of any sensor or meter. */
const DECIMAL_COUNT = 6;
/**
 * Matches where a formula could start. That includes the positions after a separator within the text,
 * because a spreadsheet that expects another delimiter ignores the quotes and starts a cell there.
 */
const FORMULA_START_PATTERN = /(?<=^|[,;\t\r\n])(?=[\s"]*[=+\-@])/g;

/** Uses semicolons and decimal commas where the locale has a decimal comma, as its spreadsheets expect. */
export function createCsv(header: string[], rows: CsvCell[][], formatter: Formatter): string {
  const hasDecimalComma = formatter.formatInput(0.5).includes(',');

  function formatCell(cell: CsvCell): string {
    if (typeof cell === 'number') {
      return String(roundTo(cell, DECIMAL_COUNT)).replace('.', hasDecimalComma ? ',' : '.');
    }
    return cell?.replace(FORMULA_START_PATTERN, "'") ?? '';
  }

  const lines = [header, ...rows].map((cells) => cells.map(formatCell));
  return BYTE_ORDER_MARK + unparse(lines, { delimiter: hasDecimalComma ? ';' : ',' });
}
