import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorToken } from '../theme/palettes';
import { FittedText } from './FittedText';
import { Icon, type IconComponent } from './Icon';
import { useViewport } from './use-viewport';

export interface RowContentProps {
  label: string;
  description?: string;
  icon?: IconComponent;
  iconColor?: ColorToken;
  labelColor?: ColorToken;
}

/** The margins, outlines, padding and gap of a row in a sheet. */
const ROW_MARGINS_PT = 92;

export const ROW_CLASS_NAME = 'min-h-16 flex-row items-center gap-3 px-4 py-2';

/** The icon tile and texts at the start of a row. The tile gives way to large text. */
export function RowContent({
  label,
  description,
  icon,
  iconColor = 'primaryText',
  labelColor,
  accessoryWidthPt = 24,
}: RowContentProps & {
  /** Width of the icon or switch at the end of the row. */
  accessoryWidthPt?: number;
}): ReactElement {
  const { isNarrow } = useViewport();
  const reservedWidthPt = ROW_MARGINS_PT + accessoryWidthPt;
  return (
    <>
      {icon && !isNarrow && (
        <View className="h-11 w-11 items-center justify-center rounded-xl bg-control">
          <Icon icon={icon} color={iconColor} />
        </View>
      )}
      <View className="flex-1">
        <FittedText
          reservedWidthPt={reservedWidthPt}
          variant="label"
          color={labelColor}
        >
          {label}
        </FittedText>
        {description !== undefined && (
          <FittedText
            reservedWidthPt={reservedWidthPt}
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
