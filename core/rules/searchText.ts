/** Lower-cases `text`, removes accents and apostrophes, and separates its words with single spaces. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase()
    .replace(/[\s\p{Punctuation}]+/gu, ' ')
    .trim();
}

export function splitSearchTerms(search: string): string[] {
  return normalizeText(search).split(' ').filter(Boolean);
}

/** True if `text` contains every word of `search`, in any order. */
export function matchesSearch(text: string, search: string): boolean {
  const normalizedText = normalizeText(text);
  return splitSearchTerms(search).every(term => normalizedText.includes(term));
}
