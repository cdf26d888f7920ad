import type { ReactElement } from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';

export function CalibrationScreen(): ReactElement {
  return <ScreenHeader title="Calibration" />;
}
