import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { ScreenHeader, StatusLine } from '../../../components/ScreenHeader';
import { Touchable } from '../../../components/Touchable';
import { useViewport } from '../../../components/use-viewport';
import { useOutline } from '../../../theme/use-outline';
import { useStatusText } from '../hooks/use-status-text';

/** The margins, the shortcut at its largest text size, and the gap before it. */
const RESERVED_WIDTH_PT = 124;
/** The brand mark and its gap, which a narrow window omits. */
const BRAND_WIDTH_PT = 44;

interface AlertsHeaderProps {
  isLogVisible: boolean;
  onToggleSection(): void;
}

export function AlertsHeader({
  isLogVisible,
  onToggleSection,
}: AlertsHeaderProps): ReactElement {
  const { t } = useTranslation();
  const outline = useOutline();
  const { width, isNarrow } = useViewport();
  const status = useStatusText();
  const label = t(isLogVisible ? 'alerts.log.showRules' : 'alerts.log.showLog');
  return (
    <ScreenHeader
      title={t('common.tabs.Alerts')}
      status={
        <View
          style={{
            maxWidth:
              width - RESERVED_WIDTH_PT - (isNarrow ? 0 : BRAND_WIDTH_PT),
          }}
        >
          <StatusLine {...status} />
        </View>
      }
    >
      <Touchable
        role="button"
        label={label}
        onPress={onToggleSection}
        className="items-center justify-center rounded-card bg-card px-1.5"
        style={outline}
      >
        <Icon icon={isLogVisible ? ArrowUp : ArrowDown} size={22} />
        <AppText variant="toolbar">{label}</AppText>
      </Touchable>
    </ScreenHeader>
  );
}
