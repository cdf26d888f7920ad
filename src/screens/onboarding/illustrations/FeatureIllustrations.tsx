import Headphones from 'lucide-react-native/icons/headphones';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { GlowingIcon, SampleBubble, SoundCard, Waveform } from './shapes';

export function CaptionsIllustration(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SampleBubble text={t('onboarding.illustrations.question')} />
      <SampleBubble text={t('onboarding.illustrations.answer')} isOwn />
      <SampleBubble text={t('onboarding.illustrations.partial')} isPartial />
    </>
  );
}

export function BoostIllustration(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View className="flex-row items-center justify-between">
        <Waveform heightsPt={[8, 16, 26, 14, 20]} isMuted />
        <GlowingIcon icon={Headphones} />
        <Waveform heightsPt={[52, 92, 124, 76, 40]} />
      </View>
      <Card className="mt-4 flex-row items-center gap-3 p-4">
        <Icon icon={Volume2} color="primaryText" size={28} />
        <View className="flex-1 flex-row items-center">
          <View className="h-2 flex-[2] rounded-l-full bg-primary" />
          <View className="h-7 w-7 rounded-full border-4 border-primary bg-card" />
          <View className="h-2 flex-1 rounded-r-full bg-border" />
        </View>
        <AppText variant="heading">
          {t('onboarding.illustrations.gain')}
        </AppText>
      </Card>
    </>
  );
}

export function AlertsIllustration(): ReactElement {
  return (
    <>
      <SoundCard type="doorbell" className="mr-12" />
      <SoundCard type="smoke_detector" isEmergency className="ml-12" />
      <SoundCard type="baby_cry" className="mr-12" />
    </>
  );
}
