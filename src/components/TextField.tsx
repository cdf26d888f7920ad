import { clsx } from 'clsx';
import type { ReactElement, Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from '../theme/theme-context';
import { useTabIndex } from './accessibility/InertRegion';
import { AppText, useTextStyle } from './AppText';
import { ErrorText } from './ErrorText';
import { Icon, type IconComponent } from './Icon';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'className'> {
  ref?: Ref<TextInput>;
  label: string;
  /** Hides the label above the field, when a title or placeholder already shows it. */
  isLabelHidden?: boolean;
  error?: string | null;
  icon?: IconComponent;
  /** A short text button inside the field's end. */
  action?: ReactElement;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  icon,
  action,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { palette } = useTheme();
  const tabIndex = useTabIndex();
  // A line height misplaces the text of a single-line input on iOS.
  const { color, fontFamily, fontSize } = useTextStyle({});
  return (
    <View className="gap-1.5">
      {!isLabelHidden && (
        <AppText
          aria-hidden
          variant="secondary"
          weight="semibold"
          color="textMuted"
          className="px-1"
        >
          {label}
        </AppText>
      )}
      <View className="justify-center">
        <TextInput
          aria-label={label}
          tabIndex={tabIndex}
          allowFontScaling={false}
          disableFullscreenUI
          keyboardAppearance={palette.isDark ? 'dark' : 'light'}
          placeholderTextColor={palette.textMuted}
          className={clsx(
            'max-h-48 min-h-14 rounded-[28px] border-2 bg-card py-3',
            icon ? 'pl-12' : 'pl-4',
            action ? 'pr-24' : 'pr-4',
            error ? 'border-danger-text' : 'border-control-border',
          )}
          style={{ color, fontFamily, fontSize }}
          {...inputProps}
        />
        {icon && (
          <View className="pointer-events-none absolute left-4">
            <Icon icon={icon} color="textMuted" />
          </View>
        )}
        {action && <View className="absolute right-0">{action}</View>}
      </View>
      {error ? <ErrorText message={error} /> : null}
    </View>
  );
}
