import { useEffect, useState } from 'react';
import type { Reply } from '../../../features/captions/replies/phrases';
import {
  speakReply,
  type SpeakResult,
} from '../../../features/captions/replies/speak-reply';
import { useAppDispatch } from '../../../store/hooks';
import { useServices } from '../../../store/services-context';

export type SpeechStatus = SpeakResult | 'speaking';

interface Speech {
  status: SpeechStatus;
  toggleSpeech(): Promise<void>;
}

/** Reads `reply` aloud on request, until the calling component unmounts. */
export function useSpeech(reply: Reply): Speech {
  const dispatch = useAppDispatch();
  const { speechSynthesizer } = useServices();
  const [status, setStatus] = useState<SpeechStatus>('ended');
  useEffect(() => () => speechSynthesizer.stop(), [speechSynthesizer]);

  return {
    status,
    async toggleSpeech() {
      if (status === 'speaking') {
        speechSynthesizer.stop();
      } else {
        setStatus('speaking');
        setStatus(await dispatch(speakReply(reply)));
      }
    },
  };
}
