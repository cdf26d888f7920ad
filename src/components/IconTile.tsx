import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getTintToken, type Accent } from '../theme/palettes';
import { useTheme } from '../theme/theme-context';
import { Icon, type IconComponent } from './Icon';

interface IconTileProps {
  icon: IconComponent;
  accent?: Accent;
}

/** An icon on its tint, at the start of a row. */
export function IconTile({
  icon,
  accent = 'blue',
}: IconTileProps): ReactElement {
  const { palette } = useTheme();
  return (
    <View
      className="h-11 w-11 items-center justify-center rounded-xl"
      style={{
        backgroundColor: palette[getTintToken(accent)],
        borderColor: palette[accent],
        borderWidth: palette.outlineWidth,
      }}
    >
      <Icon icon={icon} color={accent} />
    </View>
  );
}
