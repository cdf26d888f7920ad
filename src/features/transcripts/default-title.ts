import { isSegment } from './entries';
import type { TranscriptEntry } from './transcript-records';
import { shortenText } from '../../text/excerpts';

const DEFAULT_TITLE_LENGTH = 48;
const OPENING_SEGMENT_COUNT = 8;
const MIN_INFORMATIVE_LENGTH = 24;

/** Quotes the first sentence that is longer than a greeting, cut at a word boundary. */
export function createDefaultTitle(entries: TranscriptEntry[]): string {
  const texts: string[] = [];
  for (const entry of entries) {
    if (texts.length === OPENING_SEGMENT_COUNT) {
      break;
    }
    if (isSegment(entry)) {
      texts.push(entry.text);
    }
  }
  const source =
    texts.find(text => text.length >= MIN_INFORMATIVE_LENGTH) ??
    texts.join(' ');
  return shortenText(source, DEFAULT_TITLE_LENGTH);
}
