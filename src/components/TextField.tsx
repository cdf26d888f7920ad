import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from '../theme/theme-context';
import { AppText, useTextStyle } from './AppText';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'className'> {
  label: string;
  /** Hides the label above the field, when a title or placeholder already shows it. */
  isLabelHidden?: boolean;
  error?: string | null;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { palette } = useTheme();
  // A line height misplaces the text of a single-line input on iOS.
  const { color, fontFamily, fontSize } = useTextStyle({});
  return (
    <View className="gap-1">
      {!isLabelHidden && (
        <AppText variant="secondary" color="textMuted">
          {label}
        </AppText>
      )}
      <TextInput
        aria-label={label}
        allowFontScaling={false}
        disableFullscreenUI
        keyboardAppearance={palette.isDark ? 'dark' : 'light'}
        placeholderTextColor={palette.textMuted}
        className={clsx(
          'max-h-48 min-h-14 rounded-[28px] border-2 bg-card px-4 py-3',
          error ? 'border-danger-text' : 'border-control-border',
        )}
        style={{ color, fontFamily, fontSize }}
        {...inputProps}
      />
      {error ? (
        <AppText role="alert" variant="secondary" color="dangerText">
          {error}
        </AppText>
      ) : null}
    </View>
  );
}
