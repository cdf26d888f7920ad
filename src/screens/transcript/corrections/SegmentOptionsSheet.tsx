import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextPromptDialog } from '../../../components/overlay/TextPromptDialog';
import {
  MAX_NOTE_LENGTH,
  MAX_SEGMENT_LENGTH,
} from '../../../features/transcripts/limits';
import {
  noteChanged,
  selectSegment,
} from '../../../features/transcripts/transcripts-slice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { SegmentMenu, type MenuStep } from './SegmentMenu';
import { WhoIsThisSheet } from './WhoIsThisSheet';
import { correctSegment, type WordOffer } from './word-offer';
import { WordOfferSheet } from './WordOfferSheet';

type Step =
  | { name: 'menu' | MenuStep | 'closed' }
  | { name: 'offer'; offer: WordOffer };

interface SegmentOptionsSheetProps {
  sessionId: string;
  segmentId: string;
  /** The segments of the same paragraph, in order. The menu can step through them. */
  paragraphSegmentIds?: string[];
  onClose(): void;
}

/** Everything that the user can do with one segment, live or saved. Shown while mounted. */
export function SegmentOptionsSheet({
  sessionId,
  segmentId: initialSegmentId,
  paragraphSegmentIds = [initialSegmentId],
  onClose,
}: SegmentOptionsSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [segmentId, setSegmentId] = useState(initialSegmentId);
  const [step, setStep] = useState<Step>({ name: 'menu' });
  const segment = useAppSelector(state =>
    selectSegment(state, sessionId, segmentId),
  );

  // The recognizer can withdraw a live segment at any time.
  const isClosed = segment === undefined || step.name === 'closed';
  useEffect(() => {
    if (isClosed) {
      onClose();
    }
  }, [isClosed, onClose]);
  if (isClosed) {
    return null;
  }

  switch (step.name) {
    case 'correctText':
      return (
        <TextPromptDialog
          title={t('transcript.correctText')}
          fieldLabel={t('transcript.textField')}
          initialValue={segment.text}
          maxLength={MAX_SEGMENT_LENGTH}
          isMultiline
          onSubmit={text => {
            const offer = dispatch(correctSegment(sessionId, segment, text));
            if (offer !== null) {
              setStep({ name: 'offer', offer });
            }
          }}
          onClose={() =>
            setStep(current =>
              current.name === 'offer' ? current : { name: 'closed' },
            )
          }
        />
      );
    case 'offer':
      return (
        <WordOfferSheet
          sessionId={sessionId}
          offer={step.offer}
          onClose={onClose}
        />
      );
    case 'note':
      return (
        <TextPromptDialog
          title={t(
            segment.note === null
              ? 'transcript.addNote'
              : 'transcript.editNote',
          )}
          fieldLabel={t('transcript.noteField')}
          initialValue={segment.note ?? ''}
          maxLength={MAX_NOTE_LENGTH}
          onSubmit={note =>
            dispatch(noteChanged({ sessionId, segmentId, note }))
          }
          onClose={onClose}
        />
      );
    case 'whoIsThis':
      return (
        <WhoIsThisSheet
          sessionId={sessionId}
          segmentId={segmentId}
          onClose={onClose}
        />
      );
    default:
      return (
        <SegmentMenu
          sessionId={sessionId}
          segment={segment}
          paragraphSegmentIds={paragraphSegmentIds}
          onSelectSegment={setSegmentId}
          onSelectStep={name => setStep({ name })}
          onClose={onClose}
        />
      );
  }
}
