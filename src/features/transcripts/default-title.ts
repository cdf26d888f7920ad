import type { Segment } from './transcript-records';
import { shortenText } from '../../text/excerpts';

const DEFAULT_TITLE_LENGTH = 48;
const OPENING_SEGMENT_COUNT = 8;
const MIN_INFORMATIVE_LENGTH = 24;

/** Quotes the first sentence that is longer than a greeting, cut at a word boundary. */
export function createDefaultTitle(segments: Segment[]): string {
  const texts = segments
    .slice(0, OPENING_SEGMENT_COUNT)
    .map(segment => segment.text);
  const source =
    texts.find(text => text.length >= MIN_INFORMATIVE_LENGTH) ??
    texts.join(' ');
  return shortenText(source, DEFAULT_TITLE_LENGTH);
}
