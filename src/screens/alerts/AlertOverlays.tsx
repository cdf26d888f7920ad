import type { ReactElement } from 'react';
import { alarmAcknowledged } from '../../features/alerts/active-alerts-slice';
import { Overlay } from '../../components/overlay/Overlay';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { AlarmScreen } from './components/AlarmScreen';

/** Only the button acknowledges an alarm: Back is too easy to press by accident. */
function ignoreBack(): void {}

export function AlertOverlays(): ReactElement | null {
  const dispatch = useAppDispatch();
  const alarms = useAppSelector(state => state.alerts.active.alarms);
  const isFlashing = useAppSelector(state => state.alerts.active.isFlashing);
  // Touches pass through the flash, and could press a button hidden under it.
  if (alarms.length === 0 || isFlashing) {
    return null;
  }
  return (
    <Overlay key={alarms[0].id} layer="alarm" onClose={ignoreBack}>
      <AlarmScreen
        alarm={alarms[0]}
        remainingCount={alarms.length - 1}
        onAcknowledge={() => dispatch(alarmAcknowledged(alarms[0]))}
      />
    </Overlay>
  );
}
