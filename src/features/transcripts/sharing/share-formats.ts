import { collapseWhiteSpace } from '../../../text/search-text';
import { groupReadingParagraphs, splitAtBookmarks } from '../bookmarks';
import type { TranscriptItem } from '../paragraphs';
import type { TranscriptEntry } from '../transcript-records';
import {
  describeBookmark,
  describeSoundTag,
  type SharedDocument,
} from './shared-document';

/** Inline markup, HTML and entities, and the separators that make a web or mail address a link. */
const MARKDOWN_SYNTAX = /[\\`*_[\]<>&#|~$@]|:(?=\/\/)/g;
/** What starts a list, a rule or an underlined heading at the start of a line. */
const MARKDOWN_BLOCK_START = /^(\d*)([-+=.)])/;

/** Typed replies and sound tags have no duration, which a cue must have. */
const MIN_CUE_DURATION_MS = 1_000;

function formatTextEntry(
  entry: TranscriptEntry,
  { getLabel, formatTime }: SharedDocument,
): string {
  if (entry.kind === 'soundTag') {
    return `[${formatTime(entry)}] ${describeSoundTag(entry)}`;
  }
  const line = `[${formatTime(entry)}] ${getLabel(entry)}: ${entry.text}`;
  return entry.isBookmarked ? `${line}\n  (${describeBookmark(entry)})` : line;
}

export function formatPlainText(document: SharedDocument): string {
  const { title, detailLines, passages } = document;
  const passageLines = passages.map(entries =>
    entries.map(entry => formatTextEntry(entry, document)),
  );
  return [[title, ...detailLines], ...passageLines]
    .map(lines => lines.join('\n'))
    .join('\n\n');
}

function escapeMarkdown(text: string): string {
  return collapseWhiteSpace(text)
    .replace(MARKDOWN_SYNTAX, '\\$&')
    .replace(/\b(www)\./gi, '$1\\.')
    .replace(MARKDOWN_BLOCK_START, '$1\\$2');
}

function formatMarkdownItem(
  item: TranscriptItem,
  { getLabel, formatTime }: SharedDocument,
): string[] {
  if (item.kind === 'soundTag') {
    return [`*${escapeMarkdown(describeSoundTag(item))}*`];
  }
  const [first] = item.segments;
  const blocks = splitAtBookmarks(item.segments).map(segments => {
    const text = escapeMarkdown(
      segments.map(segment => segment.text).join(' '),
    );
    const last = segments[segments.length - 1];
    return last.isBookmarked
      ? `> ${text}\n>\n> **${escapeMarkdown(describeBookmark(last))}**`
      : text;
  });
  const heading = `**${escapeMarkdown(getLabel(first))}** · ${formatTime(
    first,
  )}`;
  return item.isTurnStart ? [heading, ...blocks] : blocks;
}

export function formatMarkdown(document: SharedDocument): string {
  const { title, detailLines, passages } = document;
  const blocks = [
    `# ${escapeMarkdown(title)}`,
    ...detailLines.map(escapeMarkdown),
    ...passages
      .flatMap(entries => groupReadingParagraphs(entries))
      .flatMap(item => formatMarkdownItem(item, document)),
  ];
  return `${blocks.join('\n\n')}\n`;
}

/** Escaping ">" also disarms "-->", which would start a cue. */
function escapeWebVtt(text: string): string {
  return collapseWhiteSpace(text)
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;');
}

function formatCueTime(offsetMs: number): string {
  const hours = String(Math.floor(offsetMs / 3_600_000)).padStart(2, '0');
  return `${hours}:${new Date(offsetMs).toISOString().slice(-10, -1)}`;
}

function formatCue(
  entry: TranscriptEntry,
  { getLabel }: SharedDocument,
): string[] {
  const startMs = Math.max(0, entry.startMs);
  const hasDuration = entry.kind === 'segment' && entry.endMs > startMs;
  const endMs = hasDuration ? entry.endMs : startMs + MIN_CUE_DURATION_MS;
  const timing = `${formatCueTime(startMs)} --> ${formatCueTime(endMs)}`;
  if (entry.kind === 'soundTag') {
    return [`${timing}\n${escapeWebVtt(describeSoundTag(entry))}`];
  }
  return [
    `${timing}\n<v ${escapeWebVtt(getLabel(entry))}>${escapeWebVtt(
      entry.text,
    )}`,
    ...(entry.isBookmarked
      ? [`NOTE ${escapeWebVtt(describeBookmark(entry))}`]
      : []),
  ];
}

export function formatWebVtt(document: SharedDocument): string {
  const { title, detailLines, passages } = document;
  const blocks = [
    'WEBVTT',
    ...[title, ...detailLines].map(line => `NOTE ${escapeWebVtt(line)}`),
    ...passages.flat().flatMap(entry => formatCue(entry, document)),
  ];
  return `${blocks.join('\n\n')}\n`;
}
