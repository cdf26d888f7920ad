import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '../../../components/accessibility/use-announcement';
import { Button } from '../../../components/Button';
import { FlowStep } from '../../../components/FlowStep';
import {
  ROW_CLASS_NAME,
  RowContent,
  type RowContentProps,
} from '../../../components/RowContent';
import { Section } from '../../../components/Section';
import type { EnrollmentStep } from '../../../features/alerts/custom-sounds/enrollment-slice';
import { FinishEarlyButton } from './FinishEarlyButton';
import { SoundPanel } from './SoundPanel';

const ORDINALS = ['first', 'second', 'third'] as const;

interface RecordingStepProps {
  step: Extract<EnrollmentStep, { name: 'recording' }>;
  durationsMs: number[];
  /** When a sound is improved, the count of its earlier recordings. One more completes it. */
  earlierRecordingCount?: number;
}

export function RecordingStep({
  step: { activity, problem },
  durationsMs,
  earlierRecordingCount,
}: RecordingStepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentIndex = earlierRecordingCount ?? durationsMs.length;
  const hint = problem === null ? null : t(`customSounds.hints.${problem}`);
  useAnnouncement(hint);

  function describeRecording(index: number): Omit<RowContentProps, 'label'> {
    if (index < currentIndex) {
      const seconds = Math.ceil(durationsMs[index] / 1000);
      return {
        icon: Check,
        accent: 'green',
        description: t('customSounds.recording.heard', { seconds }),
      };
    }
    if (index > currentIndex) {
      return { icon: Circle, accent: 'gray', labelColor: 'textMuted' };
    }
    if (activity !== 'waiting') {
      return { icon: Mic, description: t('customSounds.recording.hearing') };
    }
    return {
      icon: Mic,
      accent: hint === null ? 'blue' : 'orange',
      description: hint ?? t('customSounds.recording.listening'),
    };
  }

  const isOverlong = activity === 'overlong';
  return (
    <FlowStep
      illustration={<SoundPanel icon={BellRing} isListening />}
      title={t(
        isOverlong
          ? 'customSounds.recording.overlongTitle'
          : `customSounds.recording.titles.${ORDINALS[currentIndex]}`,
      )}
      body={t(
        isOverlong
          ? 'customSounds.recording.overlongBody'
          : 'customSounds.recording.body',
      )}
      buttons={
        <>
          {durationsMs.length > 0 && <FinishEarlyButton />}
          <Button
            label={t('common.cancel')}
            variant="secondary"
            onPress={() => navigation.goBack()}
          />
        </>
      }
    >
      <Section>
        {ORDINALS.map(
          (ordinal, index) =>
            (earlierRecordingCount === undefined || index === currentIndex) && (
              <View key={ordinal} accessible className={ROW_CLASS_NAME}>
                <RowContent
                  label={t(`customSounds.recording.ordinals.${ordinal}`)}
                  {...describeRecording(index)}
                />
              </View>
            ),
        )}
      </Section>
    </FlowStep>
  );
}
