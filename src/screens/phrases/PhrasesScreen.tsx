import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '../../components/accessibility/use-announcement';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { TextField } from '../../components/TextField';
import { useTypedText } from '../../components/use-typed-text';
import {
  savePhrase,
  selectPhrases,
  type PhraseError,
} from '../../features/captions/replies/phrases';
import {
  builtInPhrasesRestored,
  listRestorablePhrases,
} from '../../features/captions/replies/replies-slice';
import { MAX_PHRASE_COUNT } from '../../features/captions/replies/reply-settings';
import { MAX_REPLY_LENGTH } from '../../features/transcripts/limits';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { PhraseRow } from './PhraseRow';

function PhraseForm(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const field = useTypedText('', MAX_REPLY_LENGTH);
  const [listError, setListError] = useState<PhraseError | null>(null);

  function submitPhrase(): void {
    const text = field.submitValue();
    if (text === null) {
      return;
    }
    const error = dispatch(savePhrase(text));
    setListError(error);
    if (error === null) {
      field.setValue('');
    }
  }

  return (
    <View className="gap-3">
      <TextField
        label={t('reply.phrases.fieldLabel')}
        value={field.value}
        error={
          listError === null
            ? field.error
            : t(`reply.phrases.${listError}`, { maxCount: MAX_PHRASE_COUNT })
        }
        onChangeText={text => {
          field.setValue(text);
          setListError(null);
        }}
        onSubmitEditing={submitPhrase}
        submitBehavior="submit"
        returnKeyType="done"
      />
      <Button
        label={t('reply.phrases.add')}
        icon={Plus}
        isCompact
        onPress={submitPhrase}
      />
    </View>
  );
}

export function PhrasesScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const phrases = useAppSelector(selectPhrases);
  const canRestore = useAppSelector(
    state => listRestorablePhrases(state.replies).length > 0,
  );
  const [expandedId, setExpandedId] = useState<string | null>(null);
  const listTitle = t('reply.phrases.listTitle', {
    phraseCount: phrases.length,
    maxCount: MAX_PHRASE_COUNT,
  });
  useAnnouncement(listTitle);

  return (
    <>
      <ScreenHeader
        title={t('reply.phrases.title')}
        onBack={navigation.goBack}
      />
      <ScrollContent>
        <PhraseForm />
        <AppText variant="secondary" color="textMuted" className="px-1">
          {t('reply.phrases.intro')}
        </AppText>
        <Section title={listTitle}>
          {phrases.length === 0 && (
            <AppText color="textMuted" className="p-4">
              {t('reply.phrases.empty')}
            </AppText>
          )}
          {phrases.map((phrase, index) => (
            <PhraseRow
              key={phrase.id}
              phrase={phrase}
              index={index}
              phraseCount={phrases.length}
              isExpanded={phrase.id === expandedId}
              onPress={() =>
                setExpandedId(phrase.id === expandedId ? null : phrase.id)
              }
            />
          ))}
        </Section>
        {canRestore && (
          <Button
            label={t('reply.phrases.restore')}
            variant="plain"
            isCompact
            onPress={() => dispatch(builtInPhrasesRestored())}
          />
        )}
      </ScrollContent>
    </>
  );
}
