import { clsx } from 'clsx';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScopeHeading } from '../../../components/accessibility/ScopeHeading';
import { AppText } from '../../../components/AppText';
import { ScrollContent } from '../../../components/ScrollContent';
import { useViewport } from '../../../components/use-viewport';
import type { PermissionName } from '../../../services/permissions';
import { useAppSelector } from '../../../store/hooks';
import {
  AlertsIllustration,
  BoostIllustration,
  CaptionsIllustration,
} from '../illustrations/FeatureIllustrations';
import { IllustrationPanel } from '../illustrations/IllustrationPanel';
import {
  LanguageIllustration,
  MicrophoneIllustration,
  MonitoringIllustration,
  NotificationsIllustration,
  SpeechRecognitionIllustration,
  VoiceIllustration,
} from '../illustrations/SetupIllustrations';
import { isPermissionStep, type OnboardingStep } from '../onboarding-steps';

const ILLUSTRATIONS: Record<OnboardingStep, ComponentType> = {
  captions: CaptionsIllustration,
  boost: BoostIllustration,
  alerts: AlertsIllustration,
  microphone: MicrophoneIllustration,
  speechRecognition: SpeechRecognitionIllustration,
  notifications: NotificationsIllustration,
  language: LanguageIllustration,
  monitoring: MonitoringIllustration,
  voice: VoiceIllustration,
};

/** Shows the earlier answer to a user who has gone back. */
function PermissionAnswer({
  name,
}: {
  name: PermissionName;
}): ReactElement | null {
  const { t } = useTranslation();
  const status = useAppSelector(state => state.permissions[name]);
  if (status === 'requestable') {
    return null;
  }
  const isGranted = status === 'granted';
  return (
    <AppText
      variant="label"
      color={isGranted ? 'successText' : 'warningText'}
      className="text-center"
    >
      {t(isGranted ? 'onboarding.granted' : 'onboarding.denied')}
    </AppText>
  );
}

interface StepContentProps {
  step: OnboardingStep;
  title: string;
  body: string;
}

export function StepContent({
  step,
  title,
  body,
}: StepContentProps): ReactElement {
  const { isShort, isNarrow } = useViewport();
  const Illustration = ILLUSTRATIONS[step];
  return (
    <ScrollContent>
      <View
        className={clsx(
          'w-full grow justify-center gap-6 self-center',
          isShort ? 'flex-row' : 'max-w-md',
        )}
      >
        {!isNarrow && (
          <IllustrationPanel>
            <Illustration />
          </IllustrationPanel>
        )}
        <View
          className={clsx(
            'gap-3',
            isShort ? 'flex-1 justify-center' : 'min-h-36',
          )}
        >
          <ScopeHeading variant="title" className="text-center">
            {title}
          </ScopeHeading>
          <AppText color="textMuted" className="text-center">
            {body}
          </AppText>
          {isPermissionStep(step) && <PermissionAnswer name={step} />}
        </View>
      </View>
    </ScrollContent>
  );
}
