import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  formatConfidence,
  formatDetectionTime,
} from '../../../features/alerts/alert-texts';
import { getSoundLabel } from '../../../features/alerts/sound-labels';
import { isEmergencyType } from '../../../features/alerts/sound-rules';
import { Row } from '../../../components/Row';
import { Separator } from '../../../components/Section';
import { getSoundIcon } from '../../../features/alerts/sound-icons';
import { useServices } from '../../../store/services-context';
import type { Detection } from '../../../features/alerts/detection-repository';
import { useOutline } from '../../../theme/use-outline';

interface DetectionRowProps {
  detection: Detection;
  isFirst: boolean;
  isLast: boolean;
  onOpen(detection: Detection): void;
}

/** The list is virtualized, so each row draws its part of one card. */
export function DetectionRow({
  detection,
  isFirst,
  isLast,
  onOpen,
}: DetectionRowProps): ReactElement {
  const outline = useOutline();
  const edgeWidths = {
    borderTopWidth: isFirst ? outline.borderWidth : 0,
    borderBottomWidth: isLast ? outline.borderWidth : 0,
  };
  const { clock } = useServices();
  const { type, confidence } = detection;
  const time = formatDetectionTime(detection, clock.getEpochMs());
  return (
    <View
      className={clsx(
        'w-full max-w-content self-center px-4',
        isLast && 'pb-4',
      )}
    >
      <View
        className={clsx(
          'bg-card',
          isFirst && 'rounded-t-card',
          isLast && 'rounded-b-card',
        )}
        style={[outline, edgeWidths]}
      >
        {!isFirst && <Separator />}
        <Row
          label={getSoundLabel({ type })}
          description={`${time} · ${formatConfidence(confidence)}`}
          icon={getSoundIcon({ type })}
          accent={isEmergencyType(type) ? 'red' : 'blue'}
          onPress={() => onOpen(detection)}
        />
      </View>
    </View>
  );
}
