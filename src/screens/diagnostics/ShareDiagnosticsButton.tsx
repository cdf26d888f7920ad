import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { formatDiagnosticsReport } from '../../services/diagnostics/diagnostics-report';
import { useServices } from '../../store/services-context';

export function ShareDiagnosticsButton({
  variant,
}: {
  variant: 'primary' | 'secondary';
}): ReactElement {
  const { t } = useTranslation();
  const { deviceInfo, diagnostics, shareSheet } = useServices();
  const [hasFailed, setHasFailed] = useState(false);

  async function shareReport(): Promise<void> {
    setHasFailed(false);
    try {
      const report = formatDiagnosticsReport(
        diagnostics.getContent(),
        deviceInfo,
      );
      // As text, because a full disk could not hold a file.
      await shareSheet.shareText(t('diagnostics.title'), report);
    } catch (error) {
      diagnostics.recordError('diagnostics.shareFailed', error);
      setHasFailed(true);
    }
  }

  return (
    <>
      <Button
        label={t('diagnostics.share')}
        icon={Share}
        variant={variant}
        onPress={shareReport}
      />
      {hasFailed && (
        <ErrorText
          message={t('diagnostics.shareFailed')}
          className="text-center"
        />
      )}
    </>
  );
}
