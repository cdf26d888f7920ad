import { t } from '../../../i18n';
import type { AppThunk } from '../../../store/types';
import { collapseWhiteSpace } from '../../../text/search-text';
import type { Transcript } from '../transcript-records';
import { formatMarkdown, formatPlainText, formatWebVtt } from './share-formats';
import { createSharedDocument } from './shared-document';

/**
 * In UTF-16 code units. An Android intent carries the text several times
 * through a 1 MB buffer that the whole process shares.
 */
export const MAX_SHARED_TEXT_LENGTH = 50_000;

/** Path separators, what Windows and memory cards reserve, and what has a meaning in a file URL. */
const UNSAFE_FILE_NAME_CHARACTERS = /[\\/:*?"<>|#%]|\p{Cf}/gu;

const FORMATS = {
  text: { formatDocument: formatPlainText, extension: 'txt' },
  markdown: { formatDocument: formatMarkdown, extension: 'md' },
  webVtt: { formatDocument: formatWebVtt, extension: 'vtt' },
} as const;

export type ShareFormat = keyof typeof FORMATS;

export interface ShareOptions {
  format?: ShareFormat;
  isBookmarksOnly: boolean;
}

function createFileName(title: string): string {
  const name = collapseWhiteSpace(
    title.replace(UNSAFE_FILE_NAME_CHARACTERS, ' '),
  );
  // A leading dot hides a file, and Windows refuses a trailing one.
  return name.replace(/^[. ]+|[. ]+$/g, '') || t('history.untitled');
}

/** Short plain text is shared as a message, the rest as a file. Resolves to false if the share sheet could not be opened. */
export function shareTranscript(
  transcript: Transcript,
  { format = 'text', isBookmarksOnly }: ShareOptions,
): AppThunk<Promise<boolean>> {
  return async (_dispatch, _getState, { shareSheet, diagnostics }) => {
    const { formatDocument, extension } = FORMATS[format];
    const document = createSharedDocument(transcript, isBookmarksOnly);
    const text = formatDocument(document);
    try {
      await (format === 'text' && text.length <= MAX_SHARED_TEXT_LENGTH
        ? shareSheet.shareText(document.title, text)
        : shareSheet.shareTextFile(
            createFileName(document.title),
            text,
            extension,
          ));
      return true;
    } catch (error) {
      diagnostics.recordError('history.shareFailed', error);
      return false;
    }
  };
}
