import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { selectLiveTranscript } from '../../../features/captions/caption-selectors';
import { getSessionTimeMs } from '../../../features/captions/live-entries';
import { AppText } from '../../../components/AppText';
import { LevelBars } from '../../../components/LevelBars';
import { StatusLine } from '../../../components/ScreenHeader';
import { useInterval } from '../../../components/use-interval';
import { formatElapsedTime } from '../../../i18n/format';
import { selectIsPermissionDenied } from '../../../permissions/permissions-slice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import type { RootState } from '../../../store/types';
import { selectIsLanguageMissing } from '../notices/use-listen-notice';

const STATUS_COLORS = {
  ready: 'successText',
  saved: 'successText',
  starting: 'primaryText',
  stopping: 'primaryText',
  paused: 'warningText',
  unsaved: 'warningText',
  unavailable: 'dangerText',
} as const;

const styles = StyleSheet.create({
  time: { fontVariant: ['tabular-nums'] },
});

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
    return selectIsLanguageMissing(state) ? 'unavailable' : 'ready';
  }
  return session.status === 'saved' && !state.app.hasWriteFailed
    ? 'saved'
    : 'unsaved';
}

function ListeningStatus(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isForeground = useAppSelector(state => state.app.isForeground);
  const [elapsedMs, setElapsedMs] = useState(() =>
    dispatch(getSessionTimeMs()),
  );
  useInterval(
    () => setElapsedMs(dispatch(getSessionTimeMs())),
    isForeground ? 1_000 : null,
  );

  return (
    <>
      <StatusLine color="primaryText" text={t('listen.status.listening')} />
      <View className="flex-row items-center gap-2">
        <AppText
          testID="elapsed-time"
          sizePt={16}
          color="textMuted"
          style={styles.time}
        >
          {formatElapsedTime(elapsedMs)}
        </AppText>
        <LevelBars color="primaryText" heightPt={16} />
      </View>
    </>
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
