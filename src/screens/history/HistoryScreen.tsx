import type { ReactElement } from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';

export function HistoryScreen(): ReactElement {
  return <ScreenHeader title="History" />;
}
