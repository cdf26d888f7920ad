import { clsx } from 'clsx';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ColorToken } from '../theme/palettes';
import { useTheme } from '../theme/theme-context';
import { ScopeHeading } from './accessibility/ScopeHeading';
import { AppText } from './AppText';
import { BrandMark } from './BrandMark';
import { Button } from './Button';
import { useViewport } from './use-viewport';

/** Below this width, `progress` does not fit beside Back and a German title. */
const INLINE_PROGRESS_MIN_WIDTH_PT = 390;

interface StatusLineProps {
  text: string;
  color: ColorToken;
}

export function StatusLine({ text, color }: StatusLineProps): ReactElement {
  const { palette } = useTheme();
  return (
    <View className="flex-row items-center gap-1.5">
      <View
        className="h-2.5 w-2.5 rounded-full"
        style={{ backgroundColor: palette[color] }}
      />
      <AppText variant="status" color={color} className="shrink">
        {text}
      </AppText>
    </View>
  );
}

interface ScreenHeaderProps {
  title: string;
  /** A `StatusLine` under the title. */
  status?: ReactElement;
  /** The position in a guided flow, such as "2 of 3". */
  progress?: string;
  /** A `HeaderShortcut`, which stays at the right while `status` wraps. */
  shortcut?: ReactElement;
  /** Shows a Back button instead of the brand mark, on screens above the tabs. */
  onBack?(): void;
  /** Spans a wide window, instead of aligning with `ScrollContent`. */
  isFullWidth?: boolean;
}

/** `children` go at the right, and wrap below the title when they do not fit. */
export function ScreenHeader({
  title,
  status,
  progress,
  shortcut,
  onBack,
  isFullWidth = false,
  children,
}: PropsWithChildren<ScreenHeaderProps>): ReactElement {
  const { t } = useTranslation();
  const { width, isNarrow } = useViewport();
  const { textScale } = useTheme();
  const isProgressInline = width / textScale >= INLINE_PROGRESS_MIN_WIDTH_PT;
  const progressText = progress !== undefined && (
    <AppText variant="status" color="textMuted">
      {progress}
    </AppText>
  );
  return (
    <View
      className={clsx(
        'min-h-[72px] w-full flex-row flex-wrap content-center items-center gap-x-3 gap-y-1 self-center px-4 py-2',
        !isFullWidth && 'max-w-content',
      )}
    >
      {onBack && (
        <Button
          label={t('common.back')}
          icon={ChevronLeft}
          variant="card"
          isCompact
          onPress={onBack}
        />
      )}
      <View
        className={clsx(
          'flex-row items-center gap-3',
          shortcut ? 'flex-1' : 'max-w-full grow',
          onBack && !isNarrow && 'basis-36',
        )}
      >
        {!onBack && !isNarrow && <BrandMark sizePt={40} />}
        <View className="shrink">
          <ScopeHeading variant={onBack ? 'heading' : 'title'}>
            {title}
          </ScopeHeading>
          {status}
          {!isProgressInline && progressText}
        </View>
      </View>
      {isProgressInline && progressText}
      {shortcut}
      {children}
    </View>
  );
}
