/** Printable ASCII without the backtick, which needs only lowercasing. */
const PLAIN_TEXT = /^[ -_a-~]*$/;

// Only the marks that decorate Latin, Greek, Cyrillic, Hebrew and Arabic
// letters: in Indic scripts, Thai and kana, a mark changes the letter.
const OPTIONAL_MARKS = /[\u0300-\u036f\u05b0-\u05bd\u064b-\u0655]/g;

/** Soft hyphens, joiners, direction marks, emoji presentation and the Arabic elongation. */
const INVISIBLE_CHARACTERS = /\p{Cf}|\ufe0f|\u0640/gu;

/** Includes control characters: SQLite's text functions stop at NUL. */
export const WHITE_SPACE = /[\s\p{Cc}]+/gu;

/** Skips single spaces: on Hermes, each match costs more than scanning a word. */
const IRREGULAR_WHITE_SPACE = /[\s\p{Cc}]{2,}|[^\S ]|\p{Cc}/gu;

const EQUIVALENTS: Record<string, string> = {
  '‘': "'",
  '’': "'",
  ʼ: "'",
  '`': "'",
  '“': '"',
  '”': '"',
  '„': '"',
  '«': '"',
  '»': '"',
  '‐': '-',
  '–': '-',
  '—': '-',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};
const VARIANT = new RegExp(`[${Object.keys(EQUIVALENTS).join('')}]`, 'g');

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
  const withoutVariants = decomposed.replace(
    VARIANT,
    variant => EQUIVALENTS[variant],
  );
  // Decomposed, か would be a prefix of が, and 수 of 숙.
  return withoutVariants.normalize('NFC');
}

export function collapseWhiteSpace(text: string): string {
  return text.replace(IRREGULAR_WHITE_SPACE, ' ').trim();
}

/** The form in which stored text and typed queries are compared. */
export function normalizeForSearch(text: string): string {
  return collapseWhiteSpace(foldText(text));
}
