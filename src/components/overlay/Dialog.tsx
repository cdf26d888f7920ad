import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { ScopeHeading } from '../accessibility/ScopeHeading';
import { AppText } from '../AppText';
import { ScrollRegion } from '../ScrollRegion';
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
    // A new title is a new dialog, to which the focus moves.
    <Overlay key={title} onClose={onClose}>
      <ModalFrame title={title} position="center" onClose={onClose}>
        <ScrollRegion contentContainerClassName="gap-3 p-5">
          <ScopeHeading variant="headline">{title}</ScopeHeading>
          {body !== undefined && <AppText color="textMuted">{body}</AppText>}
          <View className="mt-1 gap-3">{children}</View>
        </ScrollRegion>
      </ModalFrame>
    </Overlay>
  );
}
