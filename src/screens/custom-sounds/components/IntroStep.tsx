import BellRing from 'lucide-react-native/icons/bell-ring';
import Lock from 'lucide-react-native/icons/lock';
import Music from 'lucide-react-native/icons/music';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FlowStep } from '../../../components/FlowStep';
import { Icon } from '../../../components/Icon';
import { useViewport } from '../../../components/use-viewport';
import { startEnrollmentListening } from '../../../features/alerts/custom-sounds/custom-sound-thunks';
import { useAppDispatch } from '../../../store/hooks';
import { SoundPanel } from './SoundPanel';

const FACTS = [
  { name: 'suitable', icon: Music },
  { name: 'privacy', icon: Lock },
  { name: 'alarms', icon: ShieldCheck },
] as const;

export function IntroStep({
  isImproving,
}: {
  isImproving: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isNarrow } = useViewport();
  return (
    <FlowStep
      illustration={<SoundPanel icon={BellRing} />}
      title={t(
        isImproving
          ? 'customSounds.intro.improveTitle'
          : 'customSounds.intro.title',
      )}
      body={t('customSounds.intro.body')}
      buttons={
        <Button
          label={t('customSounds.intro.start')}
          onPress={() => dispatch(startEnrollmentListening())}
        />
      }
    >
      <Card className="gap-3 p-4">
        {FACTS.map(({ name, icon }) => (
          <View key={name} className="flex-row items-center gap-3">
            {!isNarrow && <Icon icon={icon} color="primaryText" />}
            <AppText variant="secondary" className="flex-1">
              {t(`customSounds.intro.${name}`)}
            </AppText>
          </View>
        ))}
      </Card>
    </FlowStep>
  );
}
