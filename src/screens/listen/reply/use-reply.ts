import { useState } from 'react';
import {
  useTypedText,
  type TypedText,
} from '../../../components/use-typed-text';
import { startCaptions } from '../../../features/captions/caption-thunks';
import { addTypedReply } from '../../../features/captions/live-entries';
import type { Reply } from '../../../features/captions/replies/phrases';
import { MAX_REPLY_LENGTH } from '../../../features/transcripts/limits';
import { useAppDispatch } from '../../../store/hooks';

type ReplyState =
  | { mode: 'closed' | 'composing' }
  | { mode: 'shown'; reply: Reply; isSaved: boolean };

export interface ReplyFlow {
  mode: ReplyState['mode'];
  shownReply: Reply | null;
  /** It outlives the composer, so that closing it loses no text. */
  draft: TypedText;
  openComposer(): void;
  showReply(reply: Reply): void;
  /** Starts captions, and adds a reply that was shown before to their transcript. */
  startSession(): Promise<void>;
  close(): void;
}

export function useReply(): ReplyFlow {
  const dispatch = useAppDispatch();
  const draft = useTypedText('', MAX_REPLY_LENGTH);
  const [state, setState] = useState<ReplyState>({ mode: 'closed' });

  return {
    mode: state.mode,
    shownReply: state.mode === 'shown' ? state.reply : null,
    draft,
    openComposer: () => setState({ mode: 'composing' }),
    showReply(reply) {
      const isSaved = dispatch(addTypedReply(reply.text));
      setState({ mode: 'shown', reply, isSaved });
    },
    async startSession() {
      await dispatch(startCaptions());
      if (state.mode === 'shown' && !state.isSaved) {
        const isSaved = dispatch(addTypedReply(state.reply.text));
        setState(current =>
          current === state ? { ...state, isSaved } : current,
        );
      }
    },
    close: () => setState({ mode: 'closed' }),
  };
}
