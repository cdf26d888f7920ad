import { clsx } from 'clsx';
import {
  Children,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { ScopeHeading } from '../accessibility/ScopeHeading';
import { AppText } from '../AppText';
import { ScrollRegion } from '../ScrollRegion';
import { useViewport } from '../use-viewport';
import { ModalFrame } from './ModalFrame';
import { Overlay } from './Overlay';

interface DialogProps {
  title: string;
  body?: string;
  /** Fields or other content, which scroll with the body. */
  content?: ReactNode;
  onClose(): void;
}

/** The visible part of `Dialog`, for a form that keeps its state inside the `Overlay`. */
export function DialogPanel({
  title,
  body,
  content,
  onClose,
  children,
}: PropsWithChildren<DialogProps>): ReactElement {
  const { isShort, isNarrow } = useViewport();
  const buttons = Children.toArray(children).filter(isValidElement);
  return (
    <ModalFrame title={title} position="center" onClose={onClose}>
      <ScrollRegion contentContainerClassName="gap-3 px-5 pt-5">
        <ScopeHeading variant={isNarrow ? 'heading' : 'headline'}>
          {title}
        </ScopeHeading>
        {body !== undefined && <AppText color="textMuted">{body}</AppText>}
        {content}
      </ScrollRegion>
      <View
        className={clsx(
          'gap-3',
          isNarrow ? 'p-3' : 'p-5 pt-4',
          isShort && 'flex-row flex-wrap',
        )}
      >
        {buttons.map(button => (
          <View key={button.key} className={clsx(isShort && 'max-w-full grow')}>
            {button}
          </View>
        ))}
      </View>
    </ModalFrame>
  );
}

/** Shown while mounted. `children` are its buttons, which stay in view while its text scrolls. */
export function Dialog(props: PropsWithChildren<DialogProps>): ReactElement {
  return (
    // A new title is a new dialog, to which the focus moves.
    <Overlay key={props.title} onClose={props.onClose}>
      <DialogPanel {...props} />
    </Overlay>
  );
}
