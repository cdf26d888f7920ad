import type { ReactElement } from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';

export function BoostScreen(): ReactElement {
  return <ScreenHeader title="Boost" />;
}
