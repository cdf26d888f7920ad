import type { FeatureApi, RootState } from './types';

/** Writes the selected settings under `key` whenever the user changes them. */
export function persistSettings(
  { startListening, context }: FeatureApi,
  key: string,
  selectSettings: (state: RootState) => unknown,
): void {
  startListening({
    // While the app is launching, settings change only because they are being loaded.
    predicate: (_action, state, previousState) =>
      state.app.launchStatus !== 'launching' &&
      state.app.launchStatus !== 'settingsFailed' &&
      selectSettings(state) !== selectSettings(previousState),
    effect: (_action, { getState }) => {
      const json = JSON.stringify(selectSettings(getState()));
      context.writeQueue.cancelWrites(key);
      context.writeQueue.enqueueWrite(key, () =>
        context.keyValueStore.setItem(key, json),
      );
    },
  });
}
