import type { ReactElement } from 'react';
import { useLayoutShift } from '../../../components/input-guard/InputGuardProvider';
import { selectMonitoringMode } from '../../../features/alerts/alert-selectors';
import { useAppSelector } from '../../../store/hooks';
import { ListeningCard } from '../components/ListeningCard';
import { NotListeningCard } from '../components/NotListeningCard';

export function MasterSection(): ReactElement {
  const isOn = useAppSelector(state => selectMonitoringMode(state) === 'on');
  useLayoutShift(isOn);
  return isOn ? <ListeningCard /> : <NotListeningCard />;
}
