const MIN_SIZE_PT = 28;
const MAX_SIZE_PT = 120;
/** A generous advance width of the bold typeface, in ems. */
const CHARACTER_WIDTH_EM = 0.62;
/** One character's share of the area, with its line height and ragged line ends, in square ems. */
const CHARACTER_AREA_EM = 1.4;

/** The largest size at which `text` fills the box without breaking a word. Longer text scrolls. */
export function fitReplySizePt(
  text: string,
  widthPt: number,
  heightPt: number,
): number {
  const longestWordLength = Math.max(
    ...text.split(' ').map(word => word.length),
  );
  const sizePt = Math.min(
    widthPt / (longestWordLength * CHARACTER_WIDTH_EM),
    Math.sqrt((widthPt * heightPt) / (text.length * CHARACTER_AREA_EM)),
    MAX_SIZE_PT,
  );
  return Math.max(MIN_SIZE_PT, Math.floor(sizePt));
}
