import { useFocusEffect } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  selectDetections,
  selectMonitoringMode,
} from '../../features/alerts/alert-selectors';
import { checkDelivery } from '../../features/alerts/delivery-check';
import { useToday } from '../../components/use-today';
import type { Detection } from '../../features/alerts/detection-repository';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { AlertsHeader } from './components/AlertsHeader';
import { DetectionRow } from './components/DetectionRow';
import { DetectionSheet } from './components/DetectionSheet';
import { LogHeader } from './sections/LogHeader';
import { MasterSection } from './sections/MasterSection';
import { ProblemsSection } from './sections/ProblemsSection';
import { RulesSection } from './sections/RulesSection';
import { useLogShortcut } from './hooks/use-log-shortcut';

export function AlertsScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const isOn = useAppSelector(state => selectMonitoringMode(state) === 'on');
  const detections = useAppSelector(selectDetections);
  const [openDetection, setOpenDetection] = useState<Detection | null>(null);
  const shortcut = useLogShortcut();
  const todayEpochMs = useToday();
  // Android's quick settings change Do Not Disturb while the app stays in the foreground.
  useFocusEffect(
    useCallback(() => {
      dispatch(checkDelivery());
    }, [dispatch]),
  );

  return (
    <>
      <AlertsHeader
        isLogVisible={shortcut.isLogVisible}
        onToggleSection={shortcut.toggleSection}
      />
      <FlashList
        ref={shortcut.listRef}
        data={detections}
        extraData={todayEpochMs}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <DetectionRow
            detection={item}
            todayEpochMs={todayEpochMs}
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
              {isOn && <ProblemsSection />}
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
    </>
  );
}
