import { createSearchLine } from '../../text/search-query';
import type { Transcript, TranscriptEntry } from './transcript-records';

/** Computing and searching this many lines takes a few milliseconds on Hermes. */
export const ENTRIES_PER_TASK = 50;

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

/** Computes the missing lines of `entries` in short tasks, between which it awaits `yieldTask`. */
export async function cacheSearchLines(
  entries: TranscriptEntry[],
  yieldTask: () => Promise<void>,
): Promise<void> {
  const uncachedEntries = entries.filter(
    entry => entry.kind === 'segment' && !linesByEntry.has(entry),
  );
  for (
    let start = 0;
    start < uncachedEntries.length;
    start += ENTRIES_PER_TASK
  ) {
    await yieldTask();
    uncachedEntries
      .slice(start, start + ENTRIES_PER_TASK)
      .forEach(getEntrySearchLine);
  }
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
