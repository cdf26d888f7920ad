import { useTheme } from '../theme/theme-context';
import { useViewport } from './use-viewport';

const LABEL_SIZE_PT = 14;
/** Window width that five labels need per point of their size. */
const WIDTH_PER_LABEL_PT = 22.5;

/** Size of tab and toolbar labels. It follows the system text size as far as five fit in one row. */
export function useBarLabelSizePt(): number {
  const { textScale } = useTheme();
  const { width, isShort } = useViewport();
  const maxSizePt = isShort ? LABEL_SIZE_PT : width / WIDTH_PER_LABEL_PT;
  return Math.floor(
    Math.min(LABEL_SIZE_PT * Math.max(1, textScale), maxSizePt),
  );
}
