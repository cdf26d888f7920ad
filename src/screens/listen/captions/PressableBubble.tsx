import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  GestureDetector,
  useLongPressGesture,
} from 'react-native-gesture-handler';
import { Touchable, type TouchableProps } from '../../../components/Touchable';

interface PressableBubbleProps extends Omit<TouchableProps, 'onLongPress'> {
  isLongPressEnabled: boolean;
  onLongPress(): void;
}

export function PressableBubble({
  isLongPressEnabled,
  onLongPress,
  ...touchableProps
}: PressableBubbleProps): ReactElement {
  const { t } = useTranslation();
  const longPress = useLongPressGesture({
    enabled: isLongPressEnabled,
    runOnJS: true,
    onActivate: onLongPress,
  });
  return (
    <GestureDetector gesture={longPress}>
      <Touchable
        role="button"
        accessibilityHint={t('transcript.bubbleHint')}
        {...touchableProps}
      />
    </GestureDetector>
  );
}
