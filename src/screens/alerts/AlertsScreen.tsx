import { useFocusEffect } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { selectDetections } from '../../features/alerts/alert-selectors';
import { disableAlerts } from '../../features/alerts/alert-thunks';
import { checkDelivery } from '../../features/alerts/delivery-check';
import { Button } from '../../components/Button';
import { PermissionDenied } from '../../components/PermissionDenied';
import { ScreenHeader, StatusLine } from '../../components/ScreenHeader';
import { selectIsPermissionDenied } from '../../permissions/permissions-slice';
import type { Detection } from '../../features/alerts/detection-repository';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { AlertsHeader } from './components/AlertsHeader';
import { DetectionRow } from './components/DetectionRow';
import { DetectionSheet } from './components/DetectionSheet';
import { SafetyNotice } from './components/SafetyNotice';
import { LogHeader } from './sections/LogHeader';
import { MasterSection } from './sections/MasterSection';
import { ProblemsSection } from './sections/ProblemsSection';
import { RulesSection } from './sections/RulesSection';
import { useLogShortcut } from './hooks/use-log-shortcut';

function MicrophoneDenied(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isEnabled = useAppSelector(state => state.preferences.alertsEnabled);
  return (
    <>
      <ScreenHeader
        title={t('common.tabs.Alerts')}
        status={
          <StatusLine text={t('common.microphoneOff')} color="dangerText" />
        }
      >
        {isEnabled && (
          <Button
            label={t('alerts.master.turnOff')}
            variant="card"
            isCompact
            onPress={() => dispatch(disableAlerts())}
          />
        )}
      </ScreenHeader>
      <PermissionDenied body={t('alerts.master.deniedBody')} />
    </>
  );
}

function RulesAndLog(): ReactElement {
  const isEnabled = useAppSelector(state => state.preferences.alertsEnabled);
  const detections = useAppSelector(selectDetections);
  const [openDetection, setOpenDetection] = useState<Detection | null>(null);
  const shortcut = useLogShortcut();

  return (
    <>
      <AlertsHeader
        isLogVisible={shortcut.isLogVisible}
        onToggleSection={shortcut.toggleSection}
      />
      <FlashList
        ref={shortcut.listRef}
        data={detections}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <DetectionRow
            detection={item}
            isFirst={index === 0}
            isLast={index === detections.length - 1}
            onOpen={setOpenDetection}
          />
        )}
        // It would hold the first log entry in position, and move the controls above it.
        maintainVisibleContentPosition={{ disabled: true }}
        onScroll={shortcut.handleScroll}
        ListHeaderComponent={
          <View className="w-full max-w-content self-center px-4">
            <View
              className="gap-5 pb-4"
              onLayout={shortcut.handleControlsLayout}
            >
              <MasterSection />
              {isEnabled && <ProblemsSection />}
              <RulesSection />
            </View>
            <LogHeader />
          </View>
        }
      />
      {openDetection !== null && (
        <DetectionSheet
          detection={openDetection}
          onClose={() => setOpenDetection(null)}
        />
      )}
      <SafetyNotice />
    </>
  );
}

export function AlertsScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const isMicrophoneDenied = useAppSelector(state =>
    selectIsPermissionDenied(state, 'microphone'),
  );
  // Android's quick settings change Do Not Disturb while the app stays in the foreground.
  useFocusEffect(
    useCallback(() => {
      dispatch(checkDelivery());
    }, [dispatch]),
  );
  return isMicrophoneDenied ? <MicrophoneDenied /> : <RulesAndLog />;
}
