import type { PanelProps } from './controls';

export function AlertControls(_props: PanelProps): null {
  return null;
}
