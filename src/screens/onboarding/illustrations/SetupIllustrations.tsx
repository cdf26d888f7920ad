import ArrowDown from 'lucide-react-native/icons/arrow-down';
import Bell from 'lucide-react-native/icons/bell';
import Ear from 'lucide-react-native/icons/ear';
import Languages from 'lucide-react-native/icons/languages';
import Lock from 'lucide-react-native/icons/lock';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { BrandMark } from '../../../components/BrandMark';
import { Card } from '../../../components/Card';
import { Icon, type IconComponent } from '../../../components/Icon';
import { GlowingIcon, SampleBubble, Waveform } from './shapes';

const SPEECH_HEIGHTS_PT = [
  10, 22, 44, 30, 62, 84, 50, 26, 56, 76, 96, 60, 34, 48, 70, 38, 20, 12,
];

function SpeechToCaption({
  text,
  isOwn,
}: {
  text: string;
  isOwn: boolean;
}): ReactElement {
  return (
    <View className="items-center gap-4">
      <Waveform heightsPt={SPEECH_HEIGHTS_PT} />
      <Icon icon={ArrowDown} color="primaryText" size={32} />
      <View className="w-full flex-row justify-center">
        <SampleBubble text={text} isOwn={isOwn} />
      </View>
    </View>
  );
}

function ListeningIcon({ icon }: { icon: IconComponent }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View className="flex-row items-center justify-between">
        <Waveform heightsPt={[14, 32, 60, 40, 72]} />
        <GlowingIcon icon={icon} />
        <Waveform heightsPt={[72, 40, 60, 32, 14]} />
      </View>
      <Card className="mt-4 flex-row items-center gap-2 self-center p-4">
        <Icon icon={Lock} color="successText" />
        <AppText variant="label">
          {t('onboarding.illustrations.private')}
        </AppText>
      </Card>
    </>
  );
}

export function MicrophoneIllustration(): ReactElement {
  return <ListeningIcon icon={Mic} />;
}

export function MonitoringIllustration(): ReactElement {
  return <ListeningIcon icon={Ear} />;
}

export function LanguageIllustration(): ReactElement {
  return <GlowingIcon icon={Languages} />;
}

export function SpeechRecognitionIllustration(): ReactElement {
  const { t } = useTranslation();
  return (
    <SpeechToCaption
      text={t('onboarding.illustrations.greeting')}
      isOwn={false}
    />
  );
}

export function NotificationsIllustration(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <GlowingIcon icon={Bell} />
      <Card className="mt-2 flex-row items-center gap-3 p-3">
        <BrandMark sizePt={48} />
        <View className="flex-1">
          <AppText variant="heading">{t('alerts.soundTypes.doorbell')}</AppText>
          <AppText variant="secondary" color="textMuted">
            {`${t('common.appName')} · ${t('onboarding.illustrations.now')}`}
          </AppText>
        </View>
      </Card>
    </>
  );
}

export function VoiceIllustration(): ReactElement {
  const { t } = useTranslation();
  return (
    <SpeechToCaption text={t('onboarding.illustrations.ownSpeech')} isOwn />
  );
}
