import { clsx } from 'clsx';
import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollRegion } from '../../../components/ScrollRegion';
import { useViewport } from '../../../components/use-viewport';

/** Notices below the captions. They scroll, so that several of them never displace the captions or Stop. */
export function NoticeRegion({ children }: PropsWithChildren): ReactElement {
  const { isShort } = useViewport();
  return (
    <ScrollRegion
      // In landscape nothing follows it. The margins cancel out, so that an empty region takes no height.
      className={clsx('max-h-[40%] shrink-0 grow-0', isShort && '-mt-1 mb-1')}
      contentContainerClassName="w-full max-w-content gap-2 self-center px-3"
    >
      {children}
    </ScrollRegion>
  );
}
