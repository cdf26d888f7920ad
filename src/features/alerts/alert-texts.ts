import { t } from '../../i18n';
import { formatDate } from '../../i18n/format';
import type { SoundAlert } from './active-alerts-slice';
import type { Detection } from './detection-repository';
import { getEpisodeDurationMs, isContinuousEpisode } from './episodes';
import { getSoundDefinition } from './sound-catalog';
import { getSoundLabel } from './sound-labels';

const MINUTE_MS = 60_000;

export function formatPercentage(confidence: number): string {
  return t('alerts.percentage', { percent: Math.round(confidence * 100) });
}

function isSameDay(first: Date, second: Date): boolean {
  return first.toDateString() === second.toDateString();
}

/** The time alone on the day of `nowEpochMs`. On other days, the day precedes it. */
export function formatDetectionTime(
  isoTime: string,
  nowEpochMs: number,
): string {
  const date = new Date(isoTime);
  const time = formatDate(date.getTime(), 'time');
  const today = new Date(nowEpochMs);
  if (isSameDay(date, today)) {
    return time;
  }
  const yesterday = new Date(
    today.getFullYear(),
    today.getMonth(),
    today.getDate() - 1,
  );
  const day = isSameDay(date, yesterday)
    ? t('alerts.log.yesterday')
    : formatDate(date.getTime(), 'shortDate');
  return `${day}, ${time}`;
}

function formatEpisodeDuration(episode: Detection): string {
  const count = Math.round(getEpisodeDurationMs(episode) / MINUTE_MS);
  return t('alerts.episode.duration', { count });
}

/** Such as "11:40–11:52 PM", with a day period that both times share only once. */
function formatEpisodeTime(
  { detectedAt, lastDetectedAt }: Detection,
  nowEpochMs: number,
): string {
  const start = formatDetectionTime(detectedAt, nowEpochMs);
  const end = formatDate(Date.parse(lastDetectedAt), 'time');
  if (end === formatDate(Date.parse(detectedAt), 'time')) {
    return start;
  }
  const startDigits = start.replace(/\s\D+$/, '');
  const isPeriodShared = end.endsWith(start.slice(startDigits.length));
  return `${isPeriodShared ? startDigits : start}–${end}`;
}

/** Such as "11:40–11:52 PM · 14 times · 90%". */
export function formatLogEntry(episode: Detection, nowEpochMs: number): string {
  const { count, confidence } = episode;
  const hasCount = count > 1 && !isContinuousEpisode(episode);
  return [
    formatEpisodeTime(episode, nowEpochMs),
    ...(hasCount ? [t('alerts.episode.count', { count })] : []),
    formatPercentage(confidence),
  ].join(' · ');
}

export function getAlertTitle(alert: SoundAlert): string {
  const sound = getSoundLabel(alert);
  return alert.isTest ? t('alerts.test.title', { sound }) : sound;
}

export function getAlertBody(alert: SoundAlert, nowEpochMs: number): string {
  if (alert.isTest) {
    return t('alerts.test.body');
  }
  let detail: string = t('alerts.confidence', {
    percentage: formatPercentage(alert.confidence),
  });
  if (isContinuousEpisode(alert)) {
    detail = formatEpisodeDuration(alert);
  } else if (alert.count > 1) {
    detail = t('alerts.episode.count', { count: alert.count });
  }
  return `${formatDetectionTime(alert.lastDetectedAt, nowEpochMs)} · ${detail}`;
}

/** What to do now, for the sounds that have advice. */
export function getAlertAdvice({
  type,
  isTest,
}: SoundAlert): string | undefined {
  const { advice } = getSoundDefinition(type);
  return advice && !isTest ? t(`alerts.advice.${advice}`) : undefined;
}
