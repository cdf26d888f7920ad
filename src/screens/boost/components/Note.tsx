import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon, type IconComponent } from '../../../components/Icon';
import { useViewport } from '../../../components/use-viewport';
import type { ColorToken } from '../../../theme/palettes';

interface NoteProps {
  icon: IconComponent;
  text: string;
  color?: ColorToken;
}

export function Note({
  icon,
  text,
  color = 'textMuted',
}: NoteProps): ReactElement {
  const { isNarrow } = useViewport();
  return (
    <View className="flex-row items-center gap-3 px-1">
      {!isNarrow && <Icon icon={icon} color={color} />}
      <AppText variant="secondary" color={color} className="flex-1">
        {text}
      </AppText>
    </View>
  );
}
