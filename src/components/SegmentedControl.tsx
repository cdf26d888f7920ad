import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useOutline } from '../theme/use-outline';
import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { useViewport } from './use-viewport';

const SINGLE_ROW_MIN_WIDTH_PT = 375;

interface SegmentedControlProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  selectedValue: Value;
  onChange(value: Value): void;
}

/** Options wrap onto further lines when they do not fit. */
export function SegmentedControl<Value>({
  label,
  options,
  selectedValue,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const outline = useOutline();
  const { width, isNarrow } = useViewport();
  // Rows of three, so that one option is not left alone on the second row.
  const hasRowsOfThree =
    options.length > 3 && (isNarrow || width < SINGLE_ROW_MIN_WIDTH_PT);
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap gap-1.5"
    >
      {options.map(option => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={clsx(
              'max-w-full grow items-center justify-center rounded-xl px-2',
              isSelected ? 'bg-primary' : 'bg-control',
              hasRowsOfThree && 'basis-[30%]',
            )}
            style={outline}
          >
            <AppText
              variant="label"
              color={isSelected ? 'onPrimary' : 'text'}
              className="text-center"
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
