import type { ReactElement } from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';

export function AlertsScreen(): ReactElement {
  return <ScreenHeader title="Alerts" />;
}
