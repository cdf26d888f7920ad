import { clsx } from 'clsx';
import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../theme/theme-context';
import { useViewport } from '../use-viewport';

interface ModalFrameProps {
  title: string;
  position: 'center' | 'bottom';
  onClose(): void;
}

/** The scrim and the panel of a dialog or sheet, kept clear of the keyboard and the system bars. */
export function ModalFrame({
  title,
  position,
  onClose,
  children,
}: PropsWithChildren<ModalFrameProps>): ReactElement {
  const insets = useSafeAreaInsets();
  const { isDark, outlineWidth } = useTheme().palette;
  // The scrim hardly darkens a dark screen, so the panel needs an edge.
  const borderWidth = Math.max(outlineWidth, isDark ? 1 : 0);
  const { isNarrow } = useViewport();
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1">
      <View className="absolute inset-0 bg-black opacity-60" />
      <View
        className={clsx(
          'my-2 flex-1',
          position === 'center' ? 'justify-center' : 'justify-end',
          position === 'center' && !isNarrow ? 'mx-4' : 'mx-2',
        )}
        style={{
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        }}
      >
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          className="w-full max-w-lg shrink self-center overflow-hidden rounded-[28px] border-border bg-background"
          style={{ borderWidth }}
        >
          {children}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}
