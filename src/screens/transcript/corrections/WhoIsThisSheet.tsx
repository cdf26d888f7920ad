import UserPlus from 'lucide-react-native/icons/user-plus';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ErrorText } from '../../../components/ErrorText';
import { useLayoutShift } from '../../../components/input-guard/InputGuardProvider';
import { DiscardChangesDialog } from '../../../components/overlay/DiscardChangesDialog';
import { Overlay } from '../../../components/overlay/Overlay';
import { SheetPanel } from '../../../components/overlay/Sheet';
import { Section } from '../../../components/Section';
import { TextField } from '../../../components/TextField';
import { ToggleRow } from '../../../components/ToggleRow';
import { useBackHandler } from '../../../components/use-back-handler';
import { findSpeaker } from '../../../features/transcripts/speakers';
import type {
  OpenTranscript,
  Segment,
} from '../../../features/transcripts/transcript-records';
import {
  selectSegment,
  selectTranscript,
} from '../../../features/transcripts/transcripts-slice';
import { useAppSelector } from '../../../store/hooks';
import { SPEAKER_ACCENTS } from '../../../theme/palettes';
import { ChoiceGroup, type Choice } from './ChoiceGroup';
import { createNewSpeaker, listOtherSpeakers } from './speaker-choice';
import { useWhoIsThis } from './use-who-is-this';

interface WhoIsThisFormProps {
  transcript: OpenTranscript;
  segment: Segment;
  onClose(): void;
}

function WhoIsThisForm({
  transcript,
  segment,
  onClose,
}: WhoIsThisFormProps): ReactElement {
  const { t } = useTranslation();
  const speaker = findSpeaker(transcript, segment.speakerId);
  const form = useWhoIsThis(transcript.session.id, segment, speaker);
  const { selection } = form;
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const requestClose = () =>
    form.isNameEdited ? setIsConfirmingDiscard(true) : onClose();
  useBackHandler(requestClose);

  async function saveAndClose(): Promise<void> {
    if (await form.submitForm()) {
      onClose();
    }
  }

  const speakerChoices = listOtherSpeakers(transcript, segment.speakerId).map(
    (other): Choice => ({
      key: other.id,
      label: other.label,
      accent: SPEAKER_ACCENTS[other.colorIndex],
      isSelected:
        selection?.kind === 'speaker' && selection.speaker.id === other.id,
      onSelect: () => form.selectSpeaker({ kind: 'speaker', speaker: other }),
    }),
  );
  if (createNewSpeaker(transcript) !== undefined) {
    speakerChoices.push({
      key: 'someoneNew',
      label: t('transcript.whoIsThis.someoneNew'),
      accent: 'gray',
      isSelected: selection?.kind === 'someoneNew',
      onSelect: () => form.selectSpeaker({ kind: 'someoneNew' }),
    });
  }
  const scopes = form.hasScopeChoice
    ? (['speaker', 'segment'] as const)
    : (['segment'] as const);
  const scopeChoices = scopes.map(
    (scope): Choice => ({
      key: scope,
      label: t(`transcript.whoIsThis.scope.${scope}`, {
        label: speaker?.label ?? '',
      }),
      accent: scope === form.scope ? 'blue' : 'gray',
      isSelected: scope === form.scope,
      onSelect: () => form.setScope(scope),
    }),
  );
  useLayoutShift(speakerChoices.length);

  return (
    <SheetPanel
      title={t('transcript.whoIsThis.title')}
      onClose={requestClose}
      footer={
        <>
          {form.error !== null && (
            <ErrorText message={form.error} className="px-2" />
          )}
          <Button label={t('common.save')} onPress={saveAndClose} />
        </>
      }
    >
      <TextField
        label={t('transcript.nameField')}
        isLabelHidden
        placeholder={t('transcript.nameField')}
        value={form.name.value}
        error={form.name.error}
        onChangeText={form.typeName}
        autoCapitalize="words"
        autoCorrect={false}
        selectTextOnFocus
        returnKeyType="done"
      />
      {(form.hasVoice || form.isRemembered) && (
        <Section>
          <ToggleRow
            icon={UserPlus}
            label={t('transcript.whoIsThis.remember')}
            description={t(
              form.isRemembered
                ? 'transcript.whoIsThis.remembered'
                : 'transcript.whoIsThis.rememberDetail',
            )}
            isOn={
              form.isRemembered || (form.canRemember && form.shouldRemember)
            }
            disabled={!form.canRemember}
            onChange={form.setShouldRemember}
          />
        </Section>
      )}
      {speakerChoices.length > 0 && (
        <ChoiceGroup
          title={t('transcript.whoIsThis.others')}
          choices={speakerChoices}
        />
      )}
      <ChoiceGroup
        title={t('transcript.whoIsThis.scope.title')}
        choices={scopeChoices}
      />
      {isConfirmingDiscard && (
        <DiscardChangesDialog
          onDiscard={onClose}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </SheetPanel>
  );
}

interface WhoIsThisSheetProps {
  sessionId: string;
  segmentId: string;
  onClose(): void;
}

/** Names, remembers, joins or exchanges the speaker of a segment. Shown while mounted. */
export function WhoIsThisSheet({
  sessionId,
  segmentId,
  onClose,
}: WhoIsThisSheetProps): ReactElement | null {
  const transcript = useAppSelector(state =>
    selectTranscript(state, sessionId),
  );
  const segment = useAppSelector(state =>
    selectSegment(state, sessionId, segmentId),
  );
  const isWithdrawn = transcript === undefined || segment === undefined;
  useEffect(() => {
    if (isWithdrawn) {
      onClose();
    }
  }, [isWithdrawn, onClose]);

  return isWithdrawn ? null : (
    <Overlay onClose={onClose}>
      <WhoIsThisForm
        transcript={transcript}
        segment={segment}
        onClose={onClose}
      />
    </Overlay>
  );
}
