import type { ReactElement } from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';

export function SessionDetailScreen(): ReactElement {
  return <ScreenHeader title="SessionDetail" />;
}
