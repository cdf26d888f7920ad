import type { DeviceInfo } from '../device';
import type {
  DiagnosticEntry,
  DiagnosticsContent,
  Measurement,
} from './diagnostics-log';

/** The percentiles are those of the recent values; the count and the maximum cover all. */
export function describeMeasurement({
  count,
  maximum,
  recentValues,
}: Measurement): string {
  const sortedValues = [...recentValues].sort(
    (first, second) => first - second,
  );
  const getPercentile = (fraction: number) =>
    sortedValues[Math.ceil(fraction * sortedValues.length) - 1];
  return `median ${getPercentile(0.5)}, p95 ${getPercentile(
    0.95,
  )}, max ${maximum}, count ${count}`;
}

export function describeEntry({ detail, count }: DiagnosticEntry): string {
  return [detail, count > 1 && `${count} times`].filter(Boolean).join(', ');
}

function formatEntry(entry: DiagnosticEntry): string {
  return `${new Date(entry.epochMs).toISOString()} ${
    entry.code
  } ${describeEntry(entry)}`.trimEnd();
}

/** The whole log as text for a developer, in English whatever the app's language. */
export function formatDiagnosticsReport(
  { errors, events, measurements }: DiagnosticsContent,
  { appVersion, platform }: DeviceInfo,
): string {
  return [
    `Saylight ${appVersion} on ${platform}`,
    '\nMeasurements',
    ...Object.entries(measurements)
      .map(
        ([code, measurement]) => `${code} ${describeMeasurement(measurement)}`,
      )
      .sort(),
    '\nErrors',
    ...errors.map(formatEntry),
    '\nEvents',
    ...events.map(formatEntry),
  ].join('\n');
}
