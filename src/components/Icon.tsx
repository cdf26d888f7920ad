import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorToken } from '../theme/palettes';
import { useTheme } from '../theme/theme-context';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  color?: ColorToken;
  size?: number;
  isFilled?: boolean;
}

/** Decorative: the surrounding control or text carries the meaning. */
export function Icon({
  icon: Glyph,
  color = 'text',
  size = 24,
  isFilled = false,
}: IconProps): ReactElement {
  const { palette } = useTheme();
  return (
    <View aria-hidden>
      <Glyph
        color={palette[color]}
        fill={isFilled ? palette[color] : 'none'}
        size={size}
      />
    </View>
  );
}
