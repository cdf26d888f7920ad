import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useTypedText,
  type TypedText,
} from '../../../components/use-typed-text';
import {
  MAX_PERSON_COUNT,
  selectCanRememberVoice,
  selectPersonOfVoices,
} from '../../../features/speakers/people/people-slice';
import { rememberVoice } from '../../../features/speakers/people/people-thunks';
import { MAX_SPEAKER_LABEL_LENGTH } from '../../../features/transcripts/limits';
import type {
  Segment,
  Speaker,
} from '../../../features/transcripts/transcript-records';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import {
  applySpeakerChoice,
  type ChoiceScope,
  type SpeakerChoice,
} from './speaker-choice';

type Selection = Exclude<SpeakerChoice, { kind: 'name' }>;

interface WhoIsThisState {
  name: TypedText;
  isNameEdited: boolean;
  typeName(text: string): void;
  selection: Selection | null;
  selectSpeaker(selection: Selection): void;
  scope: ChoiceScope;
  hasScopeChoice: boolean;
  setScope(scope: ChoiceScope): void;
  /** Whether the speaker's voice is in memory, which it is only for the latest session. */
  hasVoice: boolean;
  isRemembered: boolean;
  canRemember: boolean;
  shouldRemember: boolean;
  setShouldRemember(shouldRemember: boolean): void;
  error: string | null;
  /** Resolves to whether everything was saved. */
  submitForm(): Promise<boolean>;
}

/** The state of the "Who is this?" form. A typed name and a selected speaker exclude each other. */
export function useWhoIsThis(
  sessionId: string,
  segment: Segment,
  speaker: Speaker | null,
): WhoIsThisState {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasName =
    speaker !== null && (speaker.isNamed || speaker.personId !== null);
  const [initialName] = useState(hasName ? speaker.label : '');
  const name = useTypedText(initialName, MAX_SPEAKER_LABEL_LENGTH);
  const [selection, setSelection] = useState<Selection | null>(null);
  const [chosenScope, setScope] = useState<ChoiceScope>('speaker');
  const [shouldRemember, setShouldRemember] = useState(false);
  const [error, setError] = useState<string | null>(null);

  const voices = { sessionId, voiceIds: speaker?.voiceIds ?? [] };
  const person = useAppSelector(state => selectPersonOfVoices(state, voices));
  const hasVoice = useAppSelector(state =>
    selectCanRememberVoice(state, voices),
  );
  const hasScopeChoice = speaker !== null && selection?.kind !== 'someoneNew';
  const scope = hasScopeChoice ? chosenScope : 'segment';
  const isRemembered = person?.name === name.value.trim();
  const canRemember =
    hasVoice && !isRemembered && selection === null && scope === 'speaker';

  /** Resolves to the message of a failure, or to null. */
  async function saveChoice(choice: SpeakerChoice): Promise<string | null> {
    if (!dispatch(applySpeakerChoice(sessionId, segment, choice, scope))) {
      return t('transcript.whoIsThis.speakerLimit');
    }
    if (choice.kind !== 'name' || !canRemember || !shouldRemember) {
      return null;
    }
    const result = await dispatch(
      rememberVoice({ ...voices, name: choice.name }),
    );
    return result === 'remembered'
      ? null
      : t(`transcript.whoIsThis.rememberError.${result}`, {
          maxCount: MAX_PERSON_COUNT,
        });
  }

  return {
    name,
    isNameEdited: !['', initialName, speaker?.label].includes(
      name.value.trim(),
    ),
    selection,
    scope,
    hasScopeChoice,
    setScope,
    hasVoice,
    isRemembered,
    canRemember,
    shouldRemember,
    setShouldRemember,
    error,
    typeName(text) {
      name.setValue(text);
      setSelection(null);
      setError(null);
    },
    selectSpeaker(newSelection) {
      name.setValue('');
      setSelection(newSelection);
      setError(null);
    },
    async submitForm() {
      const text = selection === null ? name.submitValue() : null;
      const choice =
        text === null ? selection : { kind: 'name' as const, name: text };
      if (choice === null) {
        return false;
      }
      const message = await saveChoice(choice);
      setError(message);
      return message === null;
    },
  };
}
