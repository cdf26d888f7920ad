import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Touchable } from '../../../components/Touchable';
import { useViewport } from '../../../components/use-viewport';
import { getShortLanguageName } from '../../../features/captions/languages/language-groups';
import { selectRecognitionLanguage } from '../../../features/captions/languages/languages-slice';
import { useAppSelector } from '../../../store/hooks';
import { useTheme } from '../../../theme/theme-context';
import { useOutline } from '../../../theme/use-outline';
import { ListenStatus } from './ListenStatus';

/** Window width per unit of text scale that fits the status beside a language's name. */
const MIN_WIDTH_FOR_NAME_PT = 350;

interface ListenHeaderProps {
  onLanguagePress(): void;
}

export function ListenHeader({
  onLanguagePress,
}: ListenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const outline = useOutline();
  const { width } = useViewport();
  const { textScale } = useTheme();
  const language = useAppSelector(selectRecognitionLanguage);
  const name = getShortLanguageName(language);
  const code = language.tag.split('-')[0].toUpperCase();
  const text = width / textScale >= MIN_WIDTH_FOR_NAME_PT ? name : code;

  return (
    <ScreenHeader
      title={t('common.appName')}
      status={<ListenStatus />}
      isFullWidth
    >
      <Touchable
        role="button"
        label={t('languages.chipLabel', {
          language: text === name ? name : `${code}, ${name}`,
        })}
        className="flex-row items-center gap-2 rounded-full bg-card px-4"
        style={outline}
        onPress={onLanguagePress}
      >
        <Icon icon={Languages} />
        <AppText variant="status">{text}</AppText>
      </Touchable>
    </ScreenHeader>
  );
}
