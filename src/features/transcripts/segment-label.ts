import { t } from '../../i18n';
import type { Segment, Speaker } from './transcript-records';

/** Who a segment is attributed to, on screen and in shared text. */
export function getSegmentLabel(
  segment: Segment,
  speaker: Speaker | null,
): string {
  if (segment.isTyped) {
    return t('transcript.typed');
  }
  return speaker?.label ?? t('transcript.unknownSpeaker');
}
