import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FocusScope } from '../../../components/accessibility/FocusScope';
import { useViewport } from '../../../components/use-viewport';
import { useAppSelector } from '../../../store/hooks';
import { LargestText } from './LargestText';

const styles = StyleSheet.create({
  upright: { transform: [{ rotate: '0deg' }] },
  rotated: { transform: [{ rotate: '180deg' }] },
});

/** The other person's part of the screen: above the captions, or beside them in landscape. */
export function ReplyPanel({ text }: { text: string }): ReactElement {
  const { isShort } = useViewport();
  const isRotated = useAppSelector(state => state.replies.isRotated);
  return (
    <FocusScope>
      <View
        testID="reply-display"
        className={clsx(
          'm-2 rounded-[28px] bg-primary p-4',
          isShort ? 'mr-0 w-[46%]' : 'h-[38%]',
        )}
        style={isRotated ? styles.rotated : styles.upright}
      >
        <LargestText text={text} />
      </View>
    </FocusScope>
  );
}
