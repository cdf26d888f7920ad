import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { Touchable } from '../../../components/Touchable';
import {
  selectPhrases,
  type Reply,
} from '../../../features/captions/replies/phrases';
import { useAppSelector } from '../../../store/hooks';
import { useOutline } from '../../../theme/use-outline';

interface PhrasePickerProps {
  onSelect(reply: Reply): void;
}

/** One scrolling line, which leaves the screen to the captions. */
export function PhraseChips({ onSelect }: PhrasePickerProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const outline = useOutline();
  const phrases = useAppSelector(selectPhrases);
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('reply.phrases.title')}
      className="grow-0"
      contentContainerClassName="gap-2 px-3"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      {phrases.map(phrase => (
        <Touchable
          role="button"
          key={phrase.id}
          label={phrase.text}
          accessibilityHint={phrase.translation}
          className="max-w-[220px] justify-center rounded-card bg-card px-4 py-2"
          style={outline}
          onPress={() => onSelect(phrase)}
        >
          <AppText variant="status" color="primaryText" numberOfLines={3}>
            {phrase.text}
          </AppText>
          {phrase.translation !== undefined && (
            <AppText variant="toolbar" weight="regular" color="textMuted">
              {phrase.translation}
            </AppText>
          )}
        </Touchable>
      ))}
      <Button
        label={t('reply.phrases.edit')}
        icon={Pencil}
        variant="secondary"
        isCompact
        className="self-center"
        onPress={() => navigation.navigate('Phrases')}
      />
    </ScrollView>
  );
}

/** The whole list, for when there are no captions to keep in view. */
export function PhraseRows({ onSelect }: PhrasePickerProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const phrases = useAppSelector(selectPhrases);
  return (
    <Section title={t('reply.phrases.title')}>
      {phrases.map(phrase => (
        <Row
          key={phrase.id}
          label={phrase.text}
          description={phrase.translation}
          trailingIcon={null}
          onPress={() => onSelect(phrase)}
        />
      ))}
      <Row
        label={t('reply.phrases.edit')}
        labelColor="primaryText"
        onPress={() => navigation.navigate('Phrases')}
      />
    </Section>
  );
}
