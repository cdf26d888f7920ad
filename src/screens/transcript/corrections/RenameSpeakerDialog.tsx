import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { MAX_SPEAKER_LABEL_LENGTH } from '../../../features/transcripts/limits';
import {
  selectSpeaker,
  speakerRenamed,
} from '../../../features/transcripts/transcripts-slice';
import { TextPromptDialog } from '../../../components/overlay/TextPromptDialog';

interface RenameSpeakerDialogProps {
  sessionId: string;
  speakerId: string;
  onClose(): void;
}

export function RenameSpeakerDialog({
  sessionId,
  speakerId,
  onClose,
}: RenameSpeakerDialogProps): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const speaker = useAppSelector(state =>
    selectSpeaker(state, sessionId, speakerId),
  );
  if (speaker === null) {
    return null;
  }
  return (
    <TextPromptDialog
      title={t('transcript.renameSpeaker')}
      fieldLabel={t('transcript.nameField')}
      initialValue={speaker.label}
      maxLength={MAX_SPEAKER_LABEL_LENGTH}
      onSubmit={label =>
        dispatch(speakerRenamed({ sessionId, speakerId, label }))
      }
      onClose={onClose}
    />
  );
}
