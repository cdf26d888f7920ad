import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { saveDecisionPostponed } from '../../features/captions/captions-slice';
import { saveUndecidedSession } from '../../features/captions/session-lifecycle';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/overlay/Dialog';
import { formatDate } from '../../i18n/format';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { createDefaultTitle } from '../../features/transcripts/default-title';
import { isSegment } from '../../features/transcripts/entries';
import {
  selectTranscript,
  sessionDeleted,
} from '../../features/transcripts/transcripts-slice';

/** With auto-save off, asks about each stopped or recovered session in turn. */
export function SaveDecisionDialog(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const transcript = useAppSelector(state =>
    state.captions.isSaveDecisionPostponed
      ? undefined
      : selectTranscript(state, state.captions.undecidedSessionIds[0] ?? null),
  );
  if (transcript === undefined) {
    return null;
  }

  const sessionId = transcript.session.id;
  const startEpochMs = Date.parse(transcript.session.startedAt);
  return (
    <Dialog
      title={t('listen.saveDecision.title')}
      body={t('listen.saveDecision.body', {
        date: formatDate(startEpochMs, 'shortDate'),
        time: formatDate(startEpochMs, 'time'),
        excerpt: createDefaultTitle(transcript.entries.filter(isSegment)),
      })}
      onClose={() => dispatch(saveDecisionPostponed())}
    >
      <Button
        label={t('common.save')}
        onPress={() => dispatch(saveUndecidedSession(sessionId))}
      />
      <Button
        label={t('listen.saveDecision.discard')}
        variant="secondary"
        onPress={() => dispatch(sessionDeleted({ sessionId }))}
      />
    </Dialog>
  );
}
