import { clsx } from 'clsx';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useViewport } from '../../../components/use-viewport';
import { getShortLanguageName } from '../../../features/captions/languages/language-groups';
import { selectRecognitionLanguage } from '../../../features/captions/languages/languages-slice';
import { useAppSelector } from '../../../store/hooks';
import { useOutline } from '../../../theme/use-outline';

/** A longer name would push the chip onto a second row of the header. */
const MAX_NAME_LENGTH = 14;

interface LanguageChipProps {
  /** Without it, the chip shows the language's code. */
  hasSpaceForName: boolean;
  onPress(): void;
}

export function LanguageChip({
  hasSpaceForName,
  onPress,
}: LanguageChipProps): ReactElement {
  const { t } = useTranslation();
  const { isNarrow } = useViewport();
  const outline = useOutline();
  const language = useAppSelector(selectRecognitionLanguage);
  const name = getShortLanguageName(language);
  const code = language.tag.split('-')[0].toUpperCase();
  const isCompact = !hasSpaceForName || name.length > MAX_NAME_LENGTH;
  return (
    <Touchable
      role="button"
      label={t('languages.chipLabel', {
        language: isCompact ? `${code}, ${name}` : name,
      })}
      className={clsx(
        'flex-row items-center justify-center rounded-full bg-card',
        isCompact ? 'gap-1 px-2.5' : 'gap-2 px-4',
      )}
      style={outline}
      onPress={onPress}
    >
      {!isNarrow && <Icon icon={Languages} size={isCompact ? 20 : 24} />}
      {isCompact ? (
        <AppText weight="semibold" sizePt={16}>
          {code}
        </AppText>
      ) : (
        <AppText variant="status">{name}</AppText>
      )}
    </Touchable>
  );
}
