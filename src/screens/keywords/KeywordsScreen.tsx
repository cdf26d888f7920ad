import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash-2';
import Vibrate from 'lucide-react-native/icons/vibrate';
import VibrateOff from 'lucide-react-native/icons/vibrate-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '../../components/accessibility/use-announcement';
import { AppText } from '../../components/AppText';
import { useLayoutShift } from '../../components/input-guard/InputGuardProvider';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { ToolbarButton } from '../../components/ToolbarButton';
import {
  MAX_KEYWORD_COUNT,
  removeKeyword,
  selectListedWords,
  setKeywordVibration,
  type ListedWord,
} from '../../features/captions/keywords/keyword-list';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { KeywordForm } from './KeywordForm';

function KeywordRow({
  text: keyword,
  shouldVibrate,
}: ListedWord): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-2 py-1.5 pl-4 pr-1.5">
      <AppText variant="label" className="max-w-full grow">
        {keyword}
      </AppText>
      <View className="flex-row gap-1">
        <ToolbarButton
          label={t('keywords.vibrateLabel', { keyword })}
          text={t('keywords.vibrate')}
          icon={shouldVibrate ? Vibrate : VibrateOff}
          color="textMuted"
          isSelected={shouldVibrate}
          className="px-2"
          onPress={() => dispatch(setKeywordVibration(keyword, !shouldVibrate))}
        />
        <ToolbarButton
          label={t('keywords.removeLabel', { keyword })}
          text={t('keywords.remove')}
          icon={Trash}
          color="textMuted"
          className="px-2"
          onPress={() => dispatch(removeKeyword(keyword))}
        />
      </View>
    </View>
  );
}

export function KeywordsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const words = useAppSelector(selectListedWords);
  const listTitle = t('keywords.listTitle', {
    keywordCount: words.length,
    maxCount: MAX_KEYWORD_COUNT,
  });
  useAnnouncement(listTitle);
  useLayoutShift(words.length);
  return (
    <>
      <ScreenHeader title={t('keywords.title')} onBack={navigation.goBack} />
      <ScrollContent>
        <KeywordForm />
        <AppText variant="secondary" color="textMuted" className="px-1">
          {t('keywords.intro')}
        </AppText>
        <Section title={listTitle}>
          {words.length === 0 && (
            <AppText color="textMuted" className="p-4">
              {t('keywords.empty')}
            </AppText>
          )}
          {words.map(word => (
            <KeywordRow key={word.text} {...word} />
          ))}
        </Section>
      </ScrollContent>
    </>
  );
}
