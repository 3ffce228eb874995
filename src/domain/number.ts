export function roundTo(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  // Adding 0 turns -0 into 0.
  return Math.round(value * factor) / factor + 0;
}

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Parses typed text with a comma or a point as the decimal separator. Returns null for anything else. */
export function parseDecimal(text: string): number | null {
  const normalizedText = text.trim().replace(',', '.').replace('−', '-');
  const value = Number(normalizedText);
  return /^-?(\d+(\.\d*)?|\.\d+)$/.test(normalizedText) && Number.isFinite(value) ? value : null;
}
