import { clsx } from 'clsx';
import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FocusScopeContext } from '../../../components/accessibility/FocusScope';
import { BrandMark } from '../../../components/BrandMark';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useViewport } from '../../../components/use-viewport';
import { useAppSelector } from '../../../store/hooks';
import { useTheme } from '../../../theme/theme-context';
import { FontSizeStepper } from './FontSizeStepper';
import { LanguageChip } from './LanguageChip';
import { ListenStatus } from './ListenStatus';

/** Window width per unit of text scale that fits the brand mark and the language's name beside the status. */
const MIN_FULL_WIDTH_PT = 370;

interface HeaderProps {
  onLanguagePress(): void;
}

function useHasFullWidth(): boolean {
  return useViewport().width / useTheme().textScale >= MIN_FULL_WIDTH_PT;
}

export function ReadyHeader({ onLanguagePress }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const hasFullWidth = useHasFullWidth();
  return (
    <ScreenHeader
      title={t('common.appName')}
      status={<ListenStatus />}
      isFullWidth
    >
      <LanguageChip hasSpaceForName={hasFullWidth} onPress={onLanguagePress} />
    </ScreenHeader>
  );
}

/** Above the captions, or at the top of the control column in landscape. */
export function ConversationHeader({
  onLanguagePress,
}: HeaderProps): ReactElement {
  const { isShort, isNarrow } = useViewport();
  // The status is this header's title, where a screen reader starts.
  const scope = useContext(FocusScopeContext);
  // The statuses after Stop are the longest, and with large text they need a row of their own.
  const isStopped = useAppSelector(state => state.captions.status === 'idle');
  const hasFullWidth = useHasFullWidth();
  return (
    <View
      className={
        isShort
          ? 'gap-1 py-1'
          : 'flex-row flex-wrap items-center justify-end gap-x-1 px-3 py-1.5'
      }
    >
      <View
        className={clsx(
          'min-h-11 flex-row items-center gap-2',
          !isShort && (isNarrow && isStopped ? 'w-full' : 'grow basis-24'),
        )}
      >
        {hasFullWidth && <BrandMark sizePt={40} />}
        <View
          ref={scope?.setInitialTarget}
          testID="listen-status"
          accessible
          role="heading"
          className="flex-1"
        >
          <ListenStatus />
        </View>
      </View>
      <View className="flex-row gap-1">
        <FontSizeStepper />
        <LanguageChip hasSpaceForName={false} onPress={onLanguagePress} />
      </View>
    </View>
  );
}
