import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Touchable } from '../../../components/Touchable';
import { useOutline } from '../../../theme/use-outline';

export interface StepControl {
  label: string;
  symbol: ReactElement;
}

interface StepButtonProps extends StepControl {
  /** Omits the fill and the outline. */
  isPlain?: boolean;
  disabled: boolean;
  onPress(): void;
}

export function StepButton({
  symbol,
  isPlain = false,
  ...props
}: StepButtonProps): ReactElement {
  const outline = useOutline();
  return (
    <Touchable
      isRepeatable
      className={clsx(
        'items-center justify-center rounded-full',
        !isPlain && 'bg-control',
      )}
      style={!isPlain && outline}
      {...props}
    >
      {symbol}
    </Touchable>
  );
}
