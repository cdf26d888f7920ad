import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  startCaptions,
  stopCaptions,
} from '../../../features/captions/caption-thunks';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { LevelBars } from '../../../components/LevelBars';
import { Touchable } from '../../../components/Touchable';
import { useViewport } from '../../../components/use-viewport';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

function StopButton({ isListening }: { isListening: boolean }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isShort } = useViewport();
  return (
    <Touchable
      role="button"
      label={t('listen.stop')}
      className="min-h-16 grow flex-row items-center justify-center gap-2.5 rounded-full bg-danger px-3"
      onPress={() => dispatch(stopCaptions())}
    >
      {!(isShort && isListening) && (
        <View className="h-[18px] w-[18px] rounded bg-on-danger" />
      )}
      <AppText variant="heading" color="onDanger">
        {t('listen.stop')}
      </AppText>
      {isListening && <LevelBars color="onDanger" heightPt={26} />}
    </Touchable>
  );
}

/** Start, Stop, or both Resume and Stop while paused. */
export function SessionButtons(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => state.captions.status);
  const isSessionOpen = useAppSelector(state => state.captions.isSessionOpen);
  const canStart = status !== 'listening' && status !== 'stopping';
  return (
    <View className="flex-row flex-wrap gap-2">
      {canStart && (
        <Button
          label={t(isSessionOpen ? 'listen.resume' : 'listen.start')}
          icon={isSessionOpen ? undefined : Mic}
          className="grow"
          onPress={() => dispatch(startCaptions())}
        />
      )}
      {isSessionOpen && <StopButton isListening={status === 'listening'} />}
    </View>
  );
}
