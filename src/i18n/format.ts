function createFormats(languageTag: string, uses24HourClock: boolean) {
  const createFormat = (options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(languageTag, options);
  const time: Intl.DateTimeFormatOptions = {
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
  };
  return {
    time: createFormat(time),
    timeWithSeconds: createFormat({ ...time, second: '2-digit' }),
    shortDate: createFormat({ month: 'short', day: 'numeric' }),
    weekdayDate: createFormat({
      weekday: 'long',
      month: 'long',
      day: 'numeric',
    }),
    fullDate: createFormat({ year: 'numeric', month: 'long', day: 'numeric' }),
  };
}

// Constructing a format is slow on Android, so they are built once per locale.
let formats = createFormats('en', false);

export type DateStyle = keyof typeof formats;

export function setFormatLocale(
  languageTag: string,
  uses24HourClock: boolean,
): void {
  formats = createFormats(languageTag, uses24HourClock);
}

export function formatDate(epochMs: number, style: DateStyle): string {
  const text = formats[style].format(epochMs);
  // Hermes on Android formats the hour after midnight as 24, despite `h23`.
  return style.startsWith('time') ? text.replace(/^24\b/, '00') : text;
}

/** Formats as `4:12` or `1:04:12`. */
export function formatElapsedTime(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
}
