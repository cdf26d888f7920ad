import type { FeatureApi, RootState, StoreContext } from './types';

/** Replaces any pending write of `key`. */
export function enqueueSettingsWrite(
  { keyValueStore, writeQueue }: StoreContext,
  key: string,
  settings: unknown,
): void {
  const json = JSON.stringify(settings);
  writeQueue.cancelWrites(key);
  writeQueue.enqueueWrite(key, () => keyValueStore.setItem(key, json));
}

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
    effect: (_action, { getState }) =>
      enqueueSettingsWrite(context, key, selectSettings(getState())),
  });
}
