import {
  configureStore,
  createListenerMiddleware,
  type Store,
} from '@reduxjs/toolkit';
import { writeFailureChanged } from '../store/app-slice';
import { FEATURES } from './features';
import type { Services } from '../store/services';
import { DeferredMigrationDatabase } from '../storage/deferred-migration-database';
import { WriteQueue } from '../storage/write-queue';
import { rootReducer } from './root-reducer';
import { SerialQueue } from '../services/serial-queue';
import type { AppDispatch, RootState, StoreContext } from '../store/types';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createStore(services: Services): AppStore {
  const context: StoreContext = {
    ...services,
    database: new DeferredMigrationDatabase(services.database),
    writeQueue: new WriteQueue(
      services.clock,
      hasFailed => store.dispatch(writeFailureChanged(hasFailed)),
      error => services.diagnostics.recordError('storage.writeFailed', error),
    ),
    captionQueue: new SerialQueue(),
    peopleQueue: new SerialQueue(),
    liveVoices: { timeline: null },
    liveCaptions: { pipeline: null },
  };
  const { middleware, startListening } = createListenerMiddleware<
    RootState,
    AppDispatch,
    StoreContext
  >({
    extra: context,
    // The default prints the error, whose message can quote a caption, to the system log.
    onError: error =>
      services.diagnostics.recordError('store.listenerFailed', error),
  });

  const store: AppStore = configureStore({
    reducer: rootReducer,
    // The debugger extension would receive transcripts.
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // These development checks traverse every segment on every partial result.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(middleware),
  });

  const { dispatch, getState } = store;
  for (const feature of FEATURES) {
    feature.registerListeners?.({
      dispatch,
      getState,
      startListening,
      context,
    });
  }
  return store;
}
