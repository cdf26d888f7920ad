import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollRegion } from './ScrollRegion';

/** The scrolling body of a screen: 16 pt margins, centered on wide windows. */
export function ScrollContent({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollRegion
      className="flex-1"
      contentContainerClassName="w-full max-w-content grow gap-5 self-center px-4 pb-4 pt-2"
    >
      {children}
    </ScrollRegion>
  );
}
