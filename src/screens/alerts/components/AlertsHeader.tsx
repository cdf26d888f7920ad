import { clsx } from 'clsx';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Touchable } from '../../../components/Touchable';
import { useViewport } from '../../../components/use-viewport';
import { useOutline } from '../../../theme/use-outline';
import { AlertsStatus } from './AlertsStatus';

const MIN_PILL_WINDOW_WIDTH_PT = 375;
/** The margins and the stacked shortcut, at its largest text size. */
const RESERVED_WIDTH_PT = 124;

interface AlertsHeaderProps {
  isLogVisible: boolean;
  onToggleSection(): void;
}

/** Where a pill would wrap below the status, the shortcut stacks its icon over its word. */
export function AlertsHeader({
  isLogVisible,
  onToggleSection,
}: AlertsHeaderProps): ReactElement {
  const { t } = useTranslation();
  const outline = useOutline();
  const { width, isNarrow } = useViewport();
  const isStacked = isNarrow || width < MIN_PILL_WINDOW_WIDTH_PT;
  const label = t(isLogVisible ? 'alerts.log.showRules' : 'alerts.log.showLog');
  return (
    <ScreenHeader
      title={t('common.tabs.Alerts')}
      status={
        <View style={{ maxWidth: width - RESERVED_WIDTH_PT }}>
          <AlertsStatus />
        </View>
      }
    >
      <Touchable
        role="button"
        label={label}
        onPress={onToggleSection}
        className={clsx(
          'items-center justify-center bg-card',
          isStacked
            ? 'rounded-card px-1.5'
            : 'flex-row gap-2 rounded-[28px] px-4',
        )}
        style={outline}
      >
        <Icon icon={isLogVisible ? ArrowUp : ArrowDown} size={22} />
        <AppText variant={isStacked ? 'toolbar' : 'label'}>{label}</AppText>
      </Touchable>
    </ScreenHeader>
  );
}
