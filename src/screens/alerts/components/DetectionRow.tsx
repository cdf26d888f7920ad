import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  formatConfidence,
  formatDetectionTime,
} from '../../../alerts/alert-texts';
import { getSoundLabel } from '../../../alerts/sound-labels';
import { isEmergencyType } from '../../../alerts/sound-rules';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { SOUND_ICONS } from '../../../components/sound-icons';
import { useServices } from '../../../services/services-context';
import type { Detection } from '../../../storage/detection-repository';

interface DetectionRowProps {
  detection: Detection;
  onOpen(detection: Detection): void;
}

export function DetectionRow({
  detection,
  onOpen,
}: DetectionRowProps): ReactElement {
  const { clock } = useServices();
  const { type, confidence } = detection;
  const time = formatDetectionTime(detection, clock.getEpochMs());
  return (
    <View className="w-full max-w-content self-center px-4 pb-2">
      <Card>
        <Row
          label={getSoundLabel(type)}
          description={`${time} · ${formatConfidence(confidence)}`}
          icon={SOUND_ICONS[type]}
          iconColor={isEmergencyType(type) ? 'dangerText' : 'primaryText'}
          onPress={() => onOpen(detection)}
        />
      </Card>
    </View>
  );
}
