import type { ReactElement, Ref } from 'react';
import { Platform, Text, type TextProps, type TextStyle } from 'react-native';
import type { ColorToken } from '../theme/palettes';
import { useTheme } from '../theme/theme-context';
import {
  FONT_FAMILIES,
  LINE_HEIGHT_RATIO,
  TEXT_VARIANTS,
  type FontWeight,
  type TextVariant,
} from '../theme/typography';

interface TextStyleOptions {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorToken;
  /** An exact size, which the system text size does not scale further. */
  sizePt?: number;
}

/** Applies the system text size, up to the variant's limit. Use it with `allowFontScaling={false}`. */
export function useTextStyle({
  variant = 'body',
  weight = TEXT_VARIANTS[variant].weight,
  color = 'text',
  sizePt,
}: TextStyleOptions): TextStyle & { fontSize: number } {
  const { palette, textScale } = useTheme();
  const { size, maxScale } = TEXT_VARIANTS[variant];
  const fontSize =
    sizePt ?? Math.round(size * Math.min(Math.max(textScale, 1), maxScale));
  return {
    color: palette[color],
    fontFamily: FONT_FAMILIES[weight],
    // iOS selects the family's upright face without it; Android would look for another file.
    fontStyle:
      weight === 'italic' && Platform.OS === 'ios' ? 'italic' : 'normal',
    fontSize,
    lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO),
  };
}

export function AppText({
  variant,
  weight,
  color,
  sizePt,
  style,
  ...textProps
}: TextStyleOptions & TextProps & { ref?: Ref<Text> }): ReactElement {
  const textStyle = useTextStyle({ variant, weight, color, sizePt });
  return (
    <Text allowFontScaling={false} style={[textStyle, style]} {...textProps} />
  );
}
