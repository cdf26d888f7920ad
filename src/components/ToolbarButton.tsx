import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import type { ColorToken } from '../theme/palettes';
import { useOutline } from '../theme/use-outline';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { useBarLabelSizePt } from './use-bar-label-size';

interface ToolbarButtonProps
  extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  /** The visible word, if it is shorter than `label`. */
  text?: string;
  icon: IconComponent;
  color?: ColorToken;
  /** Makes the button a switch. */
  isSelected?: boolean;
}

/** An icon over a word. The buttons of a bar share its width. */
export function ToolbarButton({
  label,
  text = label,
  icon,
  color = 'text',
  isSelected,
  className,
  ...touchableProps
}: ToolbarButtonProps): ReactElement {
  const outline = useOutline();
  const labelSizePt = useBarLabelSizePt();
  const contentColor = isSelected ? 'primaryText' : color;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'switch'}
      label={label}
      aria-checked={isSelected}
      className={clsx(
        'grow items-center justify-center gap-0.5 rounded-card py-1',
        isSelected ? 'bg-blue-tint' : 'bg-transparent',
        className,
      )}
      style={isSelected && outline}
      {...touchableProps}
    >
      <Icon icon={icon} color={contentColor} isFilled={isSelected} />
      <AppText
        weight="semibold"
        sizePt={labelSizePt}
        color={contentColor}
        className="text-center"
      >
        {text}
      </AppText>
    </Touchable>
  );
}
