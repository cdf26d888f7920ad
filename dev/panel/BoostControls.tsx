import type { PanelProps } from './controls';

export function BoostControls(_props: PanelProps): null {
  return null;
}
