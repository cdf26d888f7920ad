import type { ReactElement } from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';

export function LicensesScreen(): ReactElement {
  return <ScreenHeader title="Licenses" />;
}
