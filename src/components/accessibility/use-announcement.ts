import { useEffect, useRef } from 'react';
import { useServices } from '../../store/services-context';
import { FOCUS_DELAY_MS } from './FocusScope';
import { useIsInert } from './InertRegion';

/** Follows the focus change, which would interrupt it. */
export const ANNOUNCEMENT_DELAY_MS = FOCUS_DELAY_MS + 200;

/**
 * Announces each new `title` and `body` once, as soon as the calling component is in
 * front. `role="alert"` announces nothing on a phone, and `aria-live` nothing on iOS.
 */
export function useAnnouncement(title: string | null, body?: string): void {
  const { clock, screenReader } = useServices();
  const isInert = useIsInert();
  const announcedMessageRef = useRef<string | null>(null);
  const message = title !== null && body ? `${title}. ${body}` : title;

  useEffect(() => {
    if (message === null) {
      announcedMessageRef.current = null;
    } else if (!isInert && message !== announcedMessageRef.current) {
      return clock.setTimeout(() => {
        announcedMessageRef.current = message;
        screenReader.announceMessage(message);
      }, ANNOUNCEMENT_DELAY_MS);
    }
  }, [clock, screenReader, isInert, message]);
}
