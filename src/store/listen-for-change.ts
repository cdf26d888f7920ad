import type { FeatureApi, RootState } from './types';

/** Calls `effect` with the selected value whenever that value changes. */
export function listenForChange<Value>(
  { startListening, getState }: FeatureApi,
  selectValue: (state: RootState) => Value,
  effect: (value: Value) => void,
): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectValue(state) !== selectValue(previousState),
    effect: () => effect(selectValue(getState())),
  });
}
