import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from '../AppText';
import { ModalFrame } from './ModalFrame';
import { Overlay } from './Overlay';

interface DialogProps {
  title: string;
  body?: string;
  onClose(): void;
}

/** Shown while mounted. `children` are its fields and buttons. */
export function Dialog({
  title,
  body,
  onClose,
  children,
}: PropsWithChildren<DialogProps>): ReactElement {
  return (
    <Overlay onClose={onClose}>
      <ModalFrame title={title} position="center" onClose={onClose}>
        <ScrollView
          contentContainerClassName="gap-3 p-5"
          keyboardShouldPersistTaps="handled"
        >
          <AppText role="heading" variant="headline">
            {title}
          </AppText>
          {body !== undefined && <AppText color="textMuted">{body}</AppText>}
          <View className="mt-1 gap-3">{children}</View>
        </ScrollView>
      </ModalFrame>
    </Overlay>
  );
}
