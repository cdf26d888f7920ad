import { clsx } from 'clsx';
import Eraser from 'lucide-react-native/icons/eraser';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Languages from 'lucide-react-native/icons/languages';
import Pin from 'lucide-react-native/icons/pin';
import { isValidElement, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { pinChanged } from '../../../features/captions/captions-slice';
import { clearScreen } from '../../../features/captions/live-entries';
import { AppText } from '../../../components/AppText';
import { Icon, type IconComponent } from '../../../components/Icon';
import { Touchable, type TouchableProps } from '../../../components/Touchable';
import { useBarLabelSizePt } from '../../../components/use-bar-label-size';
import { FONT_SIZES } from '../../../features/preferences/preferences';
import { preferencesChanged } from '../../../features/preferences/preferences-slice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { useTheme } from '../../../theme/theme-context';
import { FontSizeGlyph } from './FontSizeGlyph';

interface ToolbarButtonProps extends Omit<TouchableProps, 'children'> {
  /** An icon, or a drawn glyph such as "A+". */
  symbol: IconComponent | ReactElement;
  isSelected?: boolean;
}

function ToolbarButton({
  symbol,
  isSelected = false,
  ...touchableProps
}: ToolbarButtonProps): ReactElement {
  const { palette } = useTheme();
  const labelSizePt = useBarLabelSizePt();
  const color = isSelected ? 'primaryText' : 'text';
  const restingBorder =
    palette.outlineWidth > 0 ? 'border-border' : 'border-card';
  return (
    <Touchable
      className={clsx(
        'grow items-center justify-center rounded-card border-2 bg-card py-0.5',
        isSelected ? 'border-primary-text' : restingBorder,
      )}
      {...touchableProps}
    >
      <View className="h-7 justify-center">
        {isValidElement(symbol) ? (
          symbol
        ) : (
          <Icon icon={symbol} color={color} isFilled={isSelected} />
        )}
      </View>
      <AppText
        weight="semibold"
        sizePt={labelSizePt}
        color={color}
        className="min-w-12 text-center"
      >
        {touchableProps.label}
      </AppText>
    </Touchable>
  );
}

function FontSizeButton({ step }: { step: -1 | 1 }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const currentSize = useAppSelector(state => state.preferences.fontSize);
  const fontSize = FONT_SIZES[FONT_SIZES.indexOf(currentSize) + step];
  return (
    <ToolbarButton
      label={t(step < 0 ? 'listen.toolbar.smaller' : 'listen.toolbar.larger')}
      symbol={<FontSizeGlyph step={step} />}
      disabled={fontSize === undefined}
      onPress={() => dispatch(preferencesChanged({ fontSize }))}
    />
  );
}

interface ToolbarProps {
  onReplyPress(): void;
  /** Adds a language button, for the layout that has no header. */
  onLanguagePress?(): void;
}

export function Toolbar({
  onReplyPress,
  onLanguagePress,
}: ToolbarProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isPinned = useAppSelector(state => state.captions.isPinned);
  return (
    <View className="flex-row flex-wrap gap-1">
      <FontSizeButton step={-1} />
      <FontSizeButton step={1} />
      <ToolbarButton
        label={t('listen.toolbar.clear')}
        symbol={Eraser}
        onPress={() => dispatch(clearScreen())}
      />
      <ToolbarButton
        role="switch"
        label={t('listen.toolbar.pin')}
        accessibilityHint={t('listen.toolbar.pinHint')}
        aria-checked={isPinned}
        symbol={Pin}
        isSelected={isPinned}
        onPress={() => dispatch(pinChanged(!isPinned))}
      />
      <ToolbarButton
        label={t('listen.toolbar.reply')}
        symbol={Keyboard}
        onPress={onReplyPress}
      />
      {onLanguagePress && (
        <ToolbarButton
          label={t('languages.shortTitle')}
          symbol={Languages}
          onPress={onLanguagePress}
        />
      )}
    </View>
  );
}
