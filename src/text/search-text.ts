/** Printable ASCII without the backtick, which needs only lowercasing. */
const PLAIN_TEXT = /^[ -_a-~]*$/;

// Only the marks that decorate Latin, Greek, Cyrillic, Hebrew and Arabic
// letters: in Indic scripts, Thai and kana, a mark changes the letter.
const OPTIONAL_MARKS = /[\u0300-\u036f\u05b0-\u05bd\u064b-\u0655]/g;

/** Soft hyphens, joiners, direction marks, emoji presentation and the Arabic elongation. */
const INVISIBLE_CHARACTERS = /\p{Cf}|\ufe0f|\u0640/gu;

/** Includes control characters: SQLite's text functions stop at NUL. */
export const WHITE_SPACE = /[\s\p{Cc}]+/gu;

const EQUIVALENTS: [RegExp, string][] = [
  [/[‘’ʼ`]/g, "'"],
  [/[“”„«»]/g, '"'],
  [/[‐–—]/g, '-'],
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
  // On Android, each `normalize` call crosses JNI.
  if (PLAIN_TEXT.test(text)) {
    return text.toLowerCase();
  }
  const decomposed = text
    // Decomposition would turn this common substitute for an apostrophe into a space.
    .replace(/´/g, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(INVISIBLE_CHARACTERS, '');
  const withoutVariants = EQUIVALENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    decomposed,
  );
  // Decomposed, か would be a prefix of が, and 수 of 숙.
  return withoutVariants.normalize('NFC');
}

export function collapseWhiteSpace(text: string): string {
  return text.replace(WHITE_SPACE, ' ').trim();
}

/** The form in which stored text and typed queries are compared. */
export function normalizeForSearch(text: string): string {
  return collapseWhiteSpace(foldText(text));
}
