import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatLogEntry } from '../../../features/alerts/alert-texts';
import { getSoundLabel } from '../../../features/alerts/sound-labels';
import { getSoundDefinition } from '../../../features/alerts/sound-catalog';
import { Row } from '../../../components/Row';
import { Separator } from '../../../components/Section';
import { getSoundIcon } from '../../../features/alerts/sound-icons';
import type { Detection } from '../../../features/alerts/detection-repository';
import { useOutline } from '../../../theme/use-outline';

interface DetectionRowProps {
  detection: Detection;
  todayEpochMs: number;
  isFirst: boolean;
  isLast: boolean;
  onOpen(detection: Detection): void;
}

/** The list is virtualized, so each row draws its part of one card. */
export function DetectionRow({
  detection,
  todayEpochMs,
  isFirst,
  isLast,
  onOpen,
}: DetectionRowProps): ReactElement {
  const outline = useOutline();
  const edgeWidths = {
    borderTopWidth: isFirst ? outline.borderWidth : 0,
    borderBottomWidth: isLast ? outline.borderWidth : 0,
  };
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
          label={getSoundLabel(detection)}
          description={formatLogEntry(detection, todayEpochMs)}
          icon={getSoundIcon(detection)}
          accent={getSoundDefinition(detection.type).color}
          onPress={() => onOpen(detection)}
        />
      </View>
    </View>
  );
}
