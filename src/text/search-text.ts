// Only the marks that decorate Latin, Greek, Cyrillic, Hebrew and Arabic
// letters: in Indic scripts, Thai and kana, a mark changes the letter.
const OPTIONAL_MARKS = /[\u0300-\u036f\u05b0-\u05bd\u064b-\u0652]/g;

const EQUIVALENTS: [RegExp, string][] = [
  [/[‘’ʼ`´]/g, "'"],
  [/[“”„«»]/g, '"'],
  [/[‐‑–—]/g, '-'],
  [/ß/g, 'ss'],
  [/æ/g, 'ae'],
  [/œ/g, 'oe'],
  [/ø/g, 'o'],
  [/ł/g, 'l'],
  [/đ/g, 'd'],
  [/ı/g, 'i'],
  [/ς/g, 'σ'],
];

/** Removes differences of case, accents and quote style. White space is kept. */
export function foldText(text: string): string {
  const withoutVariants = EQUIVALENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.toLowerCase(),
  );
  return withoutVariants
    .normalize('NFKD')
    .replace(OPTIONAL_MARKS, '')
    .toLowerCase();
}

export function collapseWhiteSpace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** The form in which stored text and typed queries are compared. */
export function normalizeForSearch(text: string): string {
  return collapseWhiteSpace(foldText(text));
}
