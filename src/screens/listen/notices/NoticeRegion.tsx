import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollRegion } from '../../../components/ScrollRegion';

/** Notices below the captions. They scroll, so that several of them never displace the captions or Stop. */
export function NoticeRegion({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollRegion
      // The margins cancel out, so that an empty region takes no height.
      className="-mt-1 mb-1 max-h-[40%] shrink-0 grow-0"
      contentContainerClassName="w-full max-w-content gap-2 self-center px-3"
    >
      {children}
    </ScrollRegion>
  );
}
