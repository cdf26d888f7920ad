import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '../../components/accessibility/use-announcement';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import {
  MAX_KEYWORD_COUNT,
  removeKeyword,
} from '../../features/captions/keywords/keyword-list';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { KeywordForm } from './KeywordForm';

function KeywordRow({ keyword }: { keyword: string }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <View className="flex-row flex-wrap items-center justify-end py-1 pl-4">
      <AppText variant="label" className="max-w-full grow">
        {keyword}
      </AppText>
      <Button
        label={t('keywords.removeLabel', { keyword })}
        text={t('keywords.remove')}
        variant="plain"
        isCompact
        onPress={() => dispatch(removeKeyword(keyword))}
      />
    </View>
  );
}

export function KeywordsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const keywords = useAppSelector(state => state.preferences.keywords);
  const listTitle = t('keywords.listTitle', {
    keywordCount: keywords.length,
    maxCount: MAX_KEYWORD_COUNT,
  });
  useAnnouncement(listTitle);
  return (
    <>
      <ScreenHeader title={t('keywords.title')} onBack={navigation.goBack} />
      <ScrollContent>
        <AppText color="textMuted">{t('keywords.intro')}</AppText>
        <KeywordForm />
        <Section title={listTitle}>
          {keywords.length === 0 && (
            <AppText color="textMuted" className="p-4">
              {t('keywords.empty')}
            </AppText>
          )}
          {keywords.map(keyword => (
            <KeywordRow key={keyword} keyword={keyword} />
          ))}
        </Section>
      </ScrollContent>
    </>
  );
}
