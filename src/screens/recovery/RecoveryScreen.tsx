import type { ReactElement } from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';

export function RecoveryScreen(): ReactElement {
  return <ScreenHeader title="Recovery" />;
}
