import { createSearchLine } from '../../text/search-query';
import type { Transcript, TranscriptEntry } from './transcript-records';

/** Entries are immutable, and one block's lines are needed again at every revision. */
const linesByEntry = new WeakMap<TranscriptEntry, string>();

/** The searchable form of a segment's text and note. A sound tag has none. */
export function getEntrySearchLine(entry: TranscriptEntry): string {
  if (entry.kind !== 'segment') {
    return '';
  }
  let line = linesByEntry.get(entry);
  if (line === undefined) {
    const noteLine =
      entry.note === null ? '' : `\t${createSearchLine(entry.note)}`;
    line = createSearchLine(entry.text) + noteLine;
    linesByEntry.set(entry, line);
  }
  return line;
}

/** The title and the names. Default labels are omitted: nearly every conversation has a "Speaker 2". */
export function createHeaderSearchLine({
  session,
  speakers,
}: Transcript): string {
  const names = speakers
    .filter(({ isNamed, personId }) => isNamed || personId !== null)
    .map(({ label }) => label);
  return [session.title, ...names].map(createSearchLine).join('');
}
