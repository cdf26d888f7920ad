import type { ReactElement } from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';

export function ListenScreen(): ReactElement {
  return <ScreenHeader title="Listen" />;
}
