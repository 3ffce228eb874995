/** Prevents a line break on either side of a number, as in "Fan 1" or "10 min". */
export function keepNumbersAttached(text: string): string {
  return text.replace(/(\d) /g, '$1\u00A0').replace(/ (\d)/g, '\u00A0$1');
}
