import { useReducer, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectLiveTranscript } from '../../../features/captions/caption-selectors';
import { StatusLine } from '../../../components/ScreenHeader';
import { useInterval } from '../../../components/use-interval';
import { formatElapsedTime } from '../../../i18n/format';
import { selectIsPermissionDenied } from '../../../permissions/permissions-slice';
import { useServices } from '../../../store/services-context';
import { useAppSelector } from '../../../store/hooks';
import type { RootState } from '../../../store/types';

const STATUS_COLORS = {
  ready: 'successText',
  saved: 'successText',
  starting: 'primaryText',
  stopping: 'primaryText',
  paused: 'warningText',
  unsaved: 'warningText',
  unavailable: 'dangerText',
} as const;

type StatusName = keyof typeof STATUS_COLORS | 'listening' | 'microphoneOff';

function selectStatusName(state: RootState): StatusName {
  const { status, problem } = state.captions;
  if (status !== 'idle') {
    return status;
  }
  if (selectIsPermissionDenied(state, 'microphone')) {
    return 'microphoneOff';
  }
  if (
    problem !== null ||
    selectIsPermissionDenied(state, 'speechRecognition')
  ) {
    return 'unavailable';
  }
  const session = selectLiveTranscript(state)?.session;
  if (session === undefined) {
    return 'ready';
  }
  return session.status === 'saved' && !state.app.hasWriteFailed
    ? 'saved'
    : 'unsaved';
}

function ListeningStatus(): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const startedAt = useAppSelector(
    state => selectLiveTranscript(state)?.session.startedAt,
  );
  const isForeground = useAppSelector(state => state.app.isForeground);
  const [, renderAgain] = useReducer((count: number) => count + 1, 0);
  useInterval(renderAgain, isForeground ? 1_000 : null);

  const elapsedMs = startedAt ? clock.getEpochMs() - Date.parse(startedAt) : 0;
  return (
    <StatusLine
      color="primaryText"
      text={t('listen.status.listening', {
        elapsedTime: formatElapsedTime(elapsedMs),
      })}
    />
  );
}

export function ListenStatus(): ReactElement {
  const { t } = useTranslation();
  const name = useAppSelector(selectStatusName);
  if (name === 'listening') {
    return <ListeningStatus />;
  }
  if (name === 'microphoneOff') {
    return <StatusLine color="dangerText" text={t('common.microphoneOff')} />;
  }
  return (
    <StatusLine color={STATUS_COLORS[name]} text={t(`listen.status.${name}`)} />
  );
}
