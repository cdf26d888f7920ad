import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { FlowStep } from '../../../components/FlowStep';
import {
  convertToSound,
  type CustomSound,
} from '../../../features/alerts/custom-sounds/custom-sound';
import { startEnrollmentListening } from '../../../features/alerts/custom-sounds/custom-sound-thunks';
import type { TrialStatus } from '../../../features/alerts/custom-sounds/enrollment-slice';
import { getSoundIcon } from '../../../features/alerts/sound-icons';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { SoundPanel } from './SoundPanel';

const ACCENTS = {
  listening: 'blue',
  matched: 'green',
  stopped: 'gray',
} as const;

/** The sound is already saved. */
export function TrialStep({
  sound,
  status,
}: {
  sound: CustomSound;
  status: TrialStatus;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const areAlertsEnabled = useAppSelector(
    state => state.preferences.alertsEnabled,
  );
  const isMatched = status === 'matched';
  return (
    <FlowStep
      illustration={
        <SoundPanel
          icon={isMatched ? CircleCheck : getSoundIcon(convertToSound(sound))}
          accent={ACCENTS[status]}
          isListening={status === 'listening'}
        />
      }
      title={t(`customSounds.trial.${status}.title`)}
      body={t(`customSounds.trial.${status}.body`, { name: sound.name })}
      buttons={
        <>
          {status === 'stopped' && (
            <Button
              label={t('common.tryAgain')}
              onPress={() => dispatch(startEnrollmentListening())}
            />
          )}
          <Button
            label={t(isMatched ? 'common.done' : 'customSounds.trial.skip')}
            variant={isMatched ? 'primary' : 'secondary'}
            onPress={() => navigation.goBack()}
          />
        </>
      }
    >
      {isMatched && !areAlertsEnabled && (
        <AppText weight="semibold" color="warningText" className="text-center">
          {t('customSounds.trial.listeningOff')}
        </AppText>
      )}
    </FlowStep>
  );
}
