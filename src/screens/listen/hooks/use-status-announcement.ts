import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../../components/accessibility/use-announcement';
import { useAppSelector } from '../../../store/hooks';

/** Announces Start and Stop. A pause or a failure shows a notice, which announces itself. */
export function useStatusAnnouncement(): void {
  const { t } = useTranslation();
  const status = useAppSelector(state => state.captions.status);
  const hasProblem = useAppSelector(state => state.captions.problem !== null);
  const [hasStarted, setHasStarted] = useState(false);
  if (status === 'listening' && !hasStarted) {
    setHasStarted(true);
  }
  const isStopped = hasStarted && status === 'idle' && !hasProblem;

  useAnnouncement(
    status === 'listening' ? t('listen.announcements.started') : null,
  );
  useAnnouncement(isStopped ? t('listen.announcements.stopped') : null);
}
