/** Drops letter case, accents and separators, so that "São Paulo" matches America/Sao_Paulo. */
function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f\s_/.,'’-]/g, '')
    .toLowerCase();
}

export function matchesSearch(text: string, query: string): boolean {
  return normalizeText(text).includes(normalizeText(query));
}
