import type { ReactElement } from 'react';
import { Overlay } from '../../components/overlay/Overlay';
import { acknowledgeAlert } from '../../features/alerts/alert-delivery';
import { selectIsScreenFlashing } from '../../features/alerts/screen-flash';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { AlarmScreen } from './components/AlarmScreen';
import { PhoneTestDialog } from './components/PhoneTestDialog';
import { SafetyNotice } from './components/SafetyNotice';
import { TurnOffDialog } from './components/TurnOffDialog';

/** Only the button acknowledges an alarm: Back is too easy to press by accident. */
function ignoreBack(): void {}

function AlarmOverlay(): ReactElement | null {
  const dispatch = useAppDispatch();
  const alarms = useAppSelector(state => state.alerts.active.alarms);
  const isFlashing = useAppSelector(selectIsScreenFlashing);
  const alarm = alarms.at(0);
  // The time under the flash must not count as time in which the alarm was visible.
  if (alarm === undefined || isFlashing) {
    return null;
  }
  return (
    // The key outlasts further detections, which must not cancel a press.
    <Overlay
      key={`${alarm.type} ${alarm.isTest}`}
      layer="alarm"
      onClose={ignoreBack}
    >
      <AlarmScreen
        alarm={alarm}
        remainingCount={alarms.length - 1}
        onAcknowledge={() => dispatch(acknowledgeAlert(alarm))}
      />
    </Overlay>
  );
}

/** The alarm, and the dialogs that can open over any screen. */
export function AlertOverlays(): ReactElement {
  return (
    <>
      <SafetyNotice />
      <TurnOffDialog />
      <PhoneTestDialog />
      <AlarmOverlay />
    </>
  );
}
