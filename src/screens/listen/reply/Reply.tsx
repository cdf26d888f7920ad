import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { addTypedReply } from '../../../features/captions/live-entries';
import { FocusScope } from '../../../components/accessibility/FocusScope';
import { useTypedText } from '../../../components/use-typed-text';
import { useAppDispatch } from '../../../store/hooks';
import { MAX_REPLY_LENGTH } from '../../../features/transcripts/limits';
import { ReplyComposer } from './ReplyComposer';
import { ReplyDisplay } from './ReplyDisplay';

interface ReplyProps {
  isOpen: boolean;
  onClose(): void;
}

/** Stays mounted while closed, so that a draft is not lost. */
export function Reply({ isOpen, onClose }: ReplyProps): ReactElement {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const draft = useTypedText('', MAX_REPLY_LENGTH);
  const [shownText, setShownText] = useState<string | null>(null);

  function showReply(text: string): void {
    dispatch(addTypedReply(text));
    setShownText(text);
    onClose();
  }

  return (
    <>
      {isOpen && isFocused && (
        <FocusScope>
          <ReplyComposer draft={draft} onShow={showReply} onClose={onClose} />
        </FocusScope>
      )}
      {shownText !== null && (
        <ReplyDisplay text={shownText} onClose={() => setShownText(null)} />
      )}
    </>
  );
}
