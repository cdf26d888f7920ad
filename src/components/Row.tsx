import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Icon, type IconComponent } from './Icon';
import { ROW_CLASS_NAME, RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

interface RowProps extends RowContentProps {
  onPress(): void;
  /** A chevron by default; null for a row that acts at once. */
  trailingIcon?: IconComponent | null;
}

export function Row({
  onPress,
  trailingIcon = ChevronRight,
  ...content
}: RowProps): ReactElement {
  const { label, description } = content;
  return (
    <Touchable
      role="button"
      label={description === undefined ? label : `${label}, ${description}`}
      actionKey={label}
      onPress={onPress}
      className={ROW_CLASS_NAME}
    >
      <RowContent {...content} />
      {trailingIcon && <Icon icon={trailingIcon} color="textMuted" />}
    </Touchable>
  );
}
