import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScopeHeading } from '../accessibility/ScopeHeading';
import { Button } from '../Button';
import { ScrollRegion } from '../ScrollRegion';
import { ModalFrame } from './ModalFrame';
import { Overlay } from './Overlay';

interface SheetProps {
  title: string;
  /** Stays in view while `children` scroll. */
  footer?: ReactNode;
  onClose(): void;
}

/** The visible part of `Sheet`, for a form that keeps its state inside the `Overlay`. */
export function SheetPanel({
  title,
  footer,
  onClose,
  children,
}: PropsWithChildren<SheetProps>): ReactElement {
  const { t } = useTranslation();
  return (
    <ModalFrame title={title} position="bottom" onClose={onClose}>
      <View className="flex-row flex-wrap items-center justify-end gap-2 p-3 pl-5">
        <ScopeHeading variant="heading" className="grow basis-32">
          {title}
        </ScopeHeading>
        <Button
          label={t('common.close')}
          variant="secondary"
          isCompact
          onPress={onClose}
        />
      </View>
      <ScrollRegion contentContainerClassName="gap-4 px-3 pb-3">
        {children}
      </ScrollRegion>
      {footer !== undefined && <View className="gap-2 p-3 pt-2">{footer}</View>}
    </ModalFrame>
  );
}

/** A scrolling panel at the bottom edge, shown while mounted. */
export function Sheet(props: PropsWithChildren<SheetProps>): ReactElement {
  return (
    <Overlay onClose={props.onClose}>
      <SheetPanel {...props} />
    </Overlay>
  );
}
