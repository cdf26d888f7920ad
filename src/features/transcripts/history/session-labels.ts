import { t } from '../../../i18n';
import { formatDate } from '../../../i18n/format';
import type { Session } from '../transcript-records';

/** A session whose segments are all invalid has no default title. */
export function getSessionTitle({ title }: Session): string {
  return title || t('history.untitled');
}

export function formatDuration(durationMs: number): string {
  const seconds = Math.max(1, Math.round(durationMs / 1000));
  if (seconds < 60) {
    return t('history.duration.seconds', { seconds });
  }
  const totalMinutes = Math.round(seconds / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return [
    hours > 0 && t('history.duration.hours', { hours }),
    minutes > 0 && t('history.duration.minutes', { minutes }),
  ]
    .filter(Boolean)
    .join(' ');
}

/** The start time, the duration, the speaker count and whether captions were cut off. An unknown value is omitted. */
export function getSessionDetails(
  { startedAt, endedAt, isCutOff }: Session,
  speakerCount: number,
): string[] {
  const startEpochMs = Date.parse(startedAt);
  return [
    formatDate(startEpochMs, 'time'),
    endedAt !== null && formatDuration(Date.parse(endedAt) - startEpochMs),
    speakerCount > 0 && t('history.speakerCount', { count: speakerCount }),
    isCutOff && t('history.cutOff'),
  ].filter(detail => detail !== false);
}

/** Names the calendar day of `epochMs` in the phone's time zone. */
export function formatDay(epochMs: number, nowEpochMs: number): string {
  const date = new Date(epochMs);
  const today = new Date(nowEpochMs);
  // Not 24 hours earlier: a day has 23 or 25 when the clocks change.
  const yesterday = new Date(nowEpochMs);
  yesterday.setDate(today.getDate() - 1);

  if (date.toDateString() === today.toDateString()) {
    return t('history.today');
  }
  if (date.toDateString() === yesterday.toDateString()) {
    return t('history.yesterday');
  }
  const isThisYear = date.getFullYear() === today.getFullYear();
  return formatDate(epochMs, isThisYear ? 'weekdayDate' : 'fullDate');
}
