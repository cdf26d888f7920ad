/** Below this size, a word that still does not fit breaks instead. */
const MIN_FITTED_SIZE_PT = 22;

/** Upper bounds of the typeface's advance widths, in ems. */
const NARROW_CHARACTERS = "fijlrtI.,:;!'’()";
const WIDE_CHARACTERS = 'mwMW';
const NARROW_WIDTH_EM = 0.38;
const WIDE_WIDTH_EM = 0.88;
const UPPERCASE_WIDTH_EM = 0.68;
const DEFAULT_WIDTH_EM = 0.58;

/** Lines break at spaces and hyphens, and anywhere in the scripts from Thai (U+0E00) on. */
const WORD_PATTERN = /[^\s\-\u0e00-\u1dff\u2e80-\uffff]+/g;

function getCharacterWidthEm(character: string): number {
  if (NARROW_CHARACTERS.includes(character)) {
    return NARROW_WIDTH_EM;
  }
  if (WIDE_CHARACTERS.includes(character)) {
    return WIDE_WIDTH_EM;
  }
  return character === character.toLowerCase()
    ? DEFAULT_WIDTH_EM
    : UPPERCASE_WIDTH_EM;
}

function getWordWidthEm(word: string): number {
  return [...word].reduce(
    (widthEm, character) => widthEm + getCharacterWidthEm(character),
    0,
  );
}

/** Reduces `sizePt` just enough for the longest word of `text` to fit in `widthPt`. */
export function fitFontSizePt(
  text: string,
  sizePt: number,
  widthPt: number,
): number {
  if (sizePt <= MIN_FITTED_SIZE_PT) {
    return sizePt;
  }
  const longWords = (text.match(WORD_PATTERN) ?? []).filter(
    word => word.length * WIDE_WIDTH_EM * sizePt > widthPt,
  );
  const fittingSizesPt = longWords.map(word =>
    Math.floor(widthPt / getWordWidthEm(word)),
  );
  return Math.max(MIN_FITTED_SIZE_PT, Math.min(sizePt, ...fittingSizesPt));
}
