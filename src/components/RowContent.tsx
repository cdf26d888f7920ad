import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorToken } from '../theme/palettes';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { useViewport } from './use-viewport';

export interface RowContentProps {
  label: string;
  description?: string;
  icon?: IconComponent;
  iconColor?: ColorToken;
  labelColor?: ColorToken;
}

export const ROW_CLASS_NAME = 'min-h-16 flex-row items-center gap-3 px-4 py-2';

/** The icon tile and texts at the start of a row. The tile gives way to large text. */
export function RowContent({
  label,
  description,
  icon,
  iconColor = 'primaryText',
  labelColor,
}: RowContentProps): ReactElement {
  const { isCramped } = useViewport();
  return (
    <>
      {icon && !isCramped && (
        <View className="h-11 w-11 items-center justify-center rounded-xl bg-control">
          <Icon icon={icon} color={iconColor} />
        </View>
      )}
      <View className="flex-1">
        <AppText variant="label" color={labelColor}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="secondary" color="textMuted">
            {description}
          </AppText>
        )}
      </View>
    </>
  );
}
