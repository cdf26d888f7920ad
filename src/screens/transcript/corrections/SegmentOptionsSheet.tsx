import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { MAX_SEGMENT_LENGTH } from '../../../features/transcripts/limits';
import {
  createUnusedSpeakers,
  listSpeakersWithSegments,
} from '../../../features/transcripts/speakers';
import {
  bookmarkToggled,
  segmentCorrected,
  segmentMoved,
  selectSegment,
  selectTranscript,
  speakersMerged,
} from '../../../features/transcripts/transcripts-slice';
import { TextPromptDialog } from '../../../components/overlay/TextPromptDialog';
import { RenameSpeakerDialog } from './RenameSpeakerDialog';
import { SegmentMenu, type CorrectionStep } from './SegmentMenu';
import { SpeakerPickerSheet } from './SpeakerPickerSheet';

interface SegmentOptionsSheetProps {
  sessionId: string;
  segmentId: string;
  onClose(): void;
}

/** Everything that the user can do with one segment, live or saved. Shown while mounted. */
export function SegmentOptionsSheet({
  sessionId,
  segmentId,
  onClose,
}: SegmentOptionsSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<CorrectionStep | null>(null);
  const transcript = useAppSelector(state =>
    selectTranscript(state, sessionId),
  );
  const segment = useAppSelector(state =>
    selectSegment(state, sessionId, segmentId),
  );
  if (transcript === undefined || segment === undefined) {
    return null;
  }
  const speaker =
    transcript.speakers.find(({ id }) => id === segment.speakerId) ?? null;
  const otherSpeakerOptions = listSpeakersWithSegments(transcript)
    .filter(other => other !== speaker)
    .map(other => ({ speaker: other }));

  if (step === 'correctText') {
    return (
      <TextPromptDialog
        title={t('transcript.correctText')}
        fieldLabel={t('transcript.textField')}
        initialValue={segment.text}
        maxLength={MAX_SEGMENT_LENGTH}
        isMultiline
        onSubmit={text =>
          dispatch(segmentCorrected({ sessionId, segmentId, text }))
        }
        onClose={onClose}
      />
    );
  }
  if (step === 'rename' && speaker !== null) {
    return (
      <RenameSpeakerDialog
        sessionId={sessionId}
        speakerId={speaker.id}
        onClose={onClose}
      />
    );
  }
  if (step === 'move') {
    const unusedSpeakerOptions = createUnusedSpeakers(transcript).map(
      unused => ({
        speaker: unused,
        label: unused.isUser ? unused.label : t('transcript.move.newSpeaker'),
      }),
    );
    return (
      <SpeakerPickerSheet
        title={t('transcript.move.title')}
        body={t('transcript.move.body')}
        options={[...otherSpeakerOptions, ...unusedSpeakerOptions]}
        onSelect={target => {
          dispatch(segmentMoved({ sessionId, segmentId, target }));
          onClose();
        }}
        onClose={onClose}
      />
    );
  }
  if (step === 'merge' && speaker !== null) {
    return (
      <SpeakerPickerSheet
        title={t('transcript.merge.title', { label: speaker.label })}
        body={t('transcript.merge.body', { label: speaker.label })}
        options={otherSpeakerOptions}
        onSelect={({ id: targetId }) => {
          dispatch(
            speakersMerged({ sessionId, sourceId: speaker.id, targetId }),
          );
          onClose();
        }}
        onClose={onClose}
      />
    );
  }
  return (
    <SegmentMenu
      segment={segment}
      speaker={speaker}
      canMerge={speaker !== null && otherSpeakerOptions.length > 0}
      onToggleBookmark={() => {
        dispatch(bookmarkToggled({ sessionId, segmentId }));
        onClose();
      }}
      onSelectStep={setStep}
      onClose={onClose}
    />
  );
}
