import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Accent, ColorToken } from '../theme/palettes';
import { FittedText } from './FittedText';
import type { IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { useViewport } from './use-viewport';

export interface RowContentProps {
  label: string;
  description?: string;
  icon?: IconComponent;
  accent?: Accent;
  labelColor?: ColorToken;
}

export const ROW_CLASS_NAME = 'min-h-16 flex-row items-center gap-3 px-4 py-2';

/** The icon tile and texts at the start of a row. A narrow viewport omits the tile. */
export function RowContent({
  label,
  description,
  icon,
  accent,
  labelColor,
}: RowContentProps): ReactElement {
  const { isNarrow } = useViewport();
  return (
    <>
      {icon && !isNarrow && <IconTile icon={icon} accent={accent} />}
      <View className="flex-1">
        <FittedText variant="label" color={labelColor}>
          {label}
        </FittedText>
        {description !== undefined && (
          <FittedText
            variant="secondary"
            color="textMuted"
            className="self-start"
          >
            {description}
          </FittedText>
        )}
      </View>
    </>
  );
}
