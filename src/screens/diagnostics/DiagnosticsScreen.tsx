import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { formatDate } from '../../i18n/format';
import type { DiagnosticEntry } from '../../services/diagnostics/diagnostics-log';
import {
  describeEntry,
  describeMeasurement,
} from '../../services/diagnostics/diagnostics-report';
import { useServices } from '../../store/services-context';
import { ShareDiagnosticsButton } from './ShareDiagnosticsButton';

/** The shared report has every entry. */
const MAX_SHOWN_ENTRY_COUNT = 50;

interface LogLine {
  code: string;
  detail: string;
}

/** Turns `speakers.inferenceMs` into `speakers: inference ms`, which can wrap. */
function splitIdentifiers(text: string): string {
  return text
    .replace(/([a-z])\.(?=[a-z])/g, '$1: ')
    .replace(
      /([a-z])([A-Z])(?=[a-z])/g,
      (_match, last, first) => `${last} ${first.toLowerCase()}`,
    );
}

function listNewestLines(entries: DiagnosticEntry[]): LogLine[] {
  return entries
    .slice(-MAX_SHOWN_ENTRY_COUNT)
    .reverse()
    .map(entry => ({
      code: entry.code,
      detail: [
        formatDate(entry.epochMs, 'shortDate'),
        formatDate(entry.epochMs, 'timeWithSeconds'),
        describeEntry(entry),
      ]
        .filter(Boolean)
        .join(' · '),
    }));
}

function LogSection({
  title,
  lines,
}: {
  title: string;
  lines: LogLine[];
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={title}>
      {lines.length === 0 && (
        <AppText color="textMuted" className="p-4">
          {t('diagnostics.empty')}
        </AppText>
      )}
      {lines.map(({ code, detail }, index) => (
        <View key={index} accessible className="gap-0.5 px-4 py-3">
          <AppText variant="compactLabel">{splitIdentifiers(code)}</AppText>
          <AppText variant="status" weight="regular" color="textMuted">
            {splitIdentifiers(detail)}
          </AppText>
        </View>
      ))}
    </Section>
  );
}

/** Shows the log as it is when the screen opens. */
export function DiagnosticsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { errors, events, measurements } =
    useServices().diagnostics.getContent();
  const measurementLines = Object.keys(measurements)
    .sort()
    .map(code => ({ code, detail: describeMeasurement(measurements[code]) }));
  return (
    <>
      <ScreenHeader title={t('diagnostics.title')} onBack={navigation.goBack} />
      <ScrollContent>
        <AppText color="textMuted" className="px-1">
          {t('diagnostics.intro')}
        </AppText>
        <ShareDiagnosticsButton variant="primary" />
        <LogSection
          title={t('diagnostics.errors')}
          lines={listNewestLines(errors)}
        />
        <LogSection
          title={t('diagnostics.measurements')}
          lines={measurementLines}
        />
        <LogSection
          title={t('diagnostics.events')}
          lines={listNewestLines(events)}
        />
      </ScrollContent>
    </>
  );
}
