import { useContext, type ComponentProps, type ReactElement } from 'react';
import { AppText } from '../AppText';
import { FocusScopeContext } from './FocusScope';

/** The one title of a screen or an overlay, where a screen reader starts. */
export function ScopeHeading(
  textProps: ComponentProps<typeof AppText>,
): ReactElement {
  const scope = useContext(FocusScopeContext);
  return (
    <AppText ref={scope?.setInitialTarget} role="heading" {...textProps} />
  );
}
