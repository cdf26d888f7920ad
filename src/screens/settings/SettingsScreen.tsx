import type { ReactElement } from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';

export function SettingsScreen(): ReactElement {
  return <ScreenHeader title="Settings" />;
}
