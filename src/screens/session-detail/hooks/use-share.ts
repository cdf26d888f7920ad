import { useRef, useState } from 'react';
import {
  shareTranscript,
  type ShareFormat,
} from '../../../features/transcripts/sharing/share-transcript';
import type { Transcript } from '../../../features/transcripts/transcript-records';
import { useAppDispatch } from '../../../store/hooks';

interface Share {
  /** Does nothing while the system's share sheet is opening or open. */
  shareAs(format: ShareFormat): Promise<void>;
  /** The format of the last attempt, if it failed. */
  failedFormat: ShareFormat | null;
  dismissFailure(): void;
}

export function useShare(
  transcript: Transcript,
  isBookmarksOnly: boolean,
): Share {
  const dispatch = useAppDispatch();
  const isSharing = useRef(false);
  const [failedFormat, setFailedFormat] = useState<ShareFormat | null>(null);

  async function shareAs(format: ShareFormat): Promise<void> {
    if (isSharing.current) {
      return;
    }
    isSharing.current = true;
    const isShared = await dispatch(
      shareTranscript(transcript, { format, isBookmarksOnly }),
    );
    isSharing.current = false;
    setFailedFormat(isShared ? null : format);
  }

  return { shareAs, failedFormat, dismissFailure: () => setFailedFormat(null) };
}
