import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderShortcut } from '../../../components/HeaderShortcut';
import { ScreenHeader, StatusLine } from '../../../components/ScreenHeader';
import { useStatusText } from '../hooks/use-status-text';

interface AlertsHeaderProps {
  isLogVisible: boolean;
  onToggleSection(): void;
}

export function AlertsHeader({
  isLogVisible,
  onToggleSection,
}: AlertsHeaderProps): ReactElement {
  const { t } = useTranslation();
  const status = useStatusText();
  const label = t(isLogVisible ? 'alerts.log.showRules' : 'alerts.log.showLog');
  return (
    <ScreenHeader
      title={t('common.tabs.Alerts')}
      status={<StatusLine {...status} />}
      shortcut={
        <HeaderShortcut
          icon={isLogVisible ? ArrowUp : ArrowDown}
          label={label}
          onPress={onToggleSection}
        />
      }
    />
  );
}
