import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useOutline } from '../theme/use-outline';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { fill: 'bg-primary', color: 'onPrimary', isOutlined: false },
  danger: { fill: 'bg-danger', color: 'onDanger', isOutlined: false },
  secondary: { fill: 'bg-control', color: 'text', isOutlined: true },
  card: { fill: 'bg-card', color: 'text', isOutlined: true },
  plain: { fill: 'bg-transparent', color: 'primaryText', isOutlined: false },
} as const;

interface ButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  /** The visible text, if it is shorter than `label`. */
  text?: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconComponent;
  /** 56 pt instead of 64 pt, for headers, rows and banners. */
  isCompact?: boolean;
}

export function Button({
  label,
  text = label,
  variant = 'primary',
  icon,
  isCompact = false,
  className,
  ...touchableProps
}: ButtonProps): ReactElement {
  const outline = useOutline();
  const { fill, color, isOutlined } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-[32px] py-2',
        isCompact ? 'px-4' : 'min-h-16 px-6',
        fill,
        className,
      )}
      style={isOutlined && outline}
      {...touchableProps}
    >
      {icon && <Icon icon={icon} color={color} />}
      <AppText
        variant={isCompact ? 'compactLabel' : 'heading'}
        color={color}
        className="shrink text-center"
      >
        {text}
      </AppText>
    </Touchable>
  );
}
