import { t } from '../../i18n';
import { formatDate } from '../../i18n/format';
import type { Detection } from './detection-repository';
import type { SoundAlert } from './active-alerts-slice';
import { getSoundLabel } from './sound-labels';

export function formatPercentage(confidence: number): string {
  return t('alerts.percentage', { percent: Math.round(confidence * 100) });
}

export function formatConfidence(confidence: number): string {
  return t('alerts.confidence', { percentage: formatPercentage(confidence) });
}

/** The time alone on the day of `nowEpochMs`, and the date with the time on other days. */
export function formatDetectionTime(
  { detectedAt }: Detection,
  nowEpochMs: number,
): string {
  const date = new Date(detectedAt);
  const time = formatDate(date.getTime(), 'time');
  return date.toDateString() === new Date(nowEpochMs).toDateString()
    ? time
    : `${formatDate(date.getTime(), 'shortDate')}, ${time}`;
}

export function getAlertTitle(alert: SoundAlert): string {
  const sound = getSoundLabel(alert);
  return alert.isTest ? t('alerts.test.title', { sound }) : sound;
}

export function getAlertBody(alert: SoundAlert): string {
  return alert.isTest
    ? t('alerts.test.body')
    : t('alerts.heardAt', {
        time: formatDate(Date.parse(alert.detectedAt), 'time'),
        confidence: formatConfidence(alert.confidence),
      });
}
