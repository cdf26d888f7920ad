import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { Services } from './services';
import type { WriteQueue } from '../storage/write-queue';
import type { RootState } from '../app/root-reducer';
import type { SpeakerTimeline } from '../features/speakers/timeline/speaker-timeline';
import type { CaptionPipeline } from '../features/captions/pipeline/caption-pipeline';
import type { SerialQueue } from '../services/serial-queue';

export type { RootState };

/** The extra argument of thunks and listeners. */
export interface StoreContext extends Services {
  writeQueue: WriteQueue;
  /** Orders the start, pause and stop of captions, each of which awaits the phone. */
  captionQueue: SerialQueue;
  /** Orders changes to the remembered people. */
  peopleQueue: SerialQueue;
  /** The voices of the latest session. They exist only in memory. */
  liveVoices: { timeline: SpeakerTimeline | null };
  /** The open session's pipeline, from Start to Stop. */
  liveCaptions: { pipeline: CaptionPipeline | null };
}

export type AppDispatch = ThunkDispatch<RootState, StoreContext, UnknownAction>;

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  StoreContext,
  UnknownAction
>;

export interface FeatureApi {
  dispatch: AppDispatch;
  getState(): RootState;
  startListening: TypedStartListening<RootState, AppDispatch, StoreContext>;
  context: StoreContext;
}

/** How one domain takes part in the life of the app. */
export interface Feature {
  /** Registers store listeners and subscribes to services, once per store. */
  registerListeners?(api: FeatureApi): void;
  /** Reads the key-value store before the first frame. The database is not open yet. */
  loadSettings?: AppThunk<Promise<void>>;
  /** Reads the database before the first frame. */
  loadRecords?: AppThunk<Promise<void>>;
  /** Stops whatever is running, before all data is deleted. */
  shutDown?: AppThunk<Promise<void>>;
}
