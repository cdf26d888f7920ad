import { useCallback, useEffect, useRef, useState } from 'react';
import { releaseTranscript } from '../../../features/captions/session-lifecycle';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { useServices } from '../../../store/services-context';
import type { OpenTranscript } from '../../../features/transcripts/transcript-records';
import { loadTranscript } from '../../../features/transcripts/transcript-thunks';
import { selectTranscript } from '../../../features/transcripts/transcripts-slice';

type LoadStatus = 'loading' | 'loaded' | 'missing' | 'failed';

interface SavedTranscript {
  /** Undefined until it is loaded, and after it is deleted. */
  transcript: OpenTranscript | undefined;
  status: LoadStatus;
  retryLoad(): void;
}

/** Keeps a stored transcript in memory while the caller is mounted. */
export function useSavedTranscript(sessionId: string): SavedTranscript {
  const dispatch = useAppDispatch();
  const { diagnostics } = useServices();
  const transcript = useAppSelector(state =>
    selectTranscript(state, sessionId),
  );
  const [status, setStatus] = useState<LoadStatus>('loading');
  const isMounted = useRef(false);

  const startLoad = useCallback(async () => {
    setStatus('loading');
    try {
      const isFound = await dispatch(loadTranscript(sessionId));
      setStatus(isFound ? 'loaded' : 'missing');
    } catch (error) {
      diagnostics.recordError('history.transcriptReadFailed', error);
      setStatus('failed');
    }
    if (!isMounted.current) {
      dispatch(releaseTranscript(sessionId));
    }
  }, [diagnostics, dispatch, sessionId]);

  useEffect(() => {
    isMounted.current = true;
    startLoad();
    return () => {
      isMounted.current = false;
      dispatch(releaseTranscript(sessionId));
    };
  }, [dispatch, sessionId, startLoad]);

  return { transcript, status, retryLoad: startLoad };
}
