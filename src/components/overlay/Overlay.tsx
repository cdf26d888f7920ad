import {
  useContext,
  useId,
  useLayoutEffect,
  type PropsWithChildren,
} from 'react';
import { Keyboard } from 'react-native';
import { useBackHandler } from '../use-back-handler';
import { OverlayContext, type OverlayLayer } from './OverlayHost';

interface OverlayProps {
  layer?: OverlayLayer;
  /** Called for Android's back action. */
  onClose(): void;
}

/**
 * While mounted, shows `children` above the whole app. They render in
 * `OverlayHost`, outside the navigator, and one commit late: keep the state of
 * a text input inside them.
 */
export function Overlay({
  layer = 'dialog',
  onClose,
  children,
}: PropsWithChildren<OverlayProps>): null {
  const id = useId();
  const registry = useContext(OverlayContext);
  useBackHandler(onClose);
  // KeyboardAvoidingView ignores a keyboard that was open before it mounted.
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);
  useLayoutEffect(
    () => registry?.setOverlay(id, { layer, content: children }),
    [registry, id, layer, children],
  );
  useLayoutEffect(() => () => registry?.removeOverlay(id), [registry, id]);
  return null;
}
