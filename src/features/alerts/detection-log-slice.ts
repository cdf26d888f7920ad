import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { MAX_DETECTION_COUNT, type Detection } from './detection-repository';
import { continuesEpisode, extendEpisode } from './episodes';
import type { SoundId } from './sound';
import { detectionRenamed } from './sound-events';

interface LatestDetection {
  detection: Detection;
  /** The episode before `detection` extended it, which a renaming restores. */
  previousEpisode?: Detection;
}

interface DetectionLogState {
  /** One entry per episode, most recently detected first. */
  detections: Detection[];
  latestByType: Partial<Record<SoundId, LatestDetection>>;
  /** False until the database has been read. Until then, detections are in memory only. */
  isLoaded: boolean;
}

const initialState: DetectionLogState = {
  detections: [],
  latestByType: {},
  isLoaded: false,
};

function addDetection(
  state: DetectionLogState,
  { payload: detection }: PayloadAction<Detection>,
): void {
  const episode = state.detections.find(entry =>
    continuesEpisode(entry, detection),
  );
  state.latestByType[detection.type] = { detection, previousEpisode: episode };
  state.detections = [
    episode ? extendEpisode(episode, detection) : detection,
    ...state.detections.filter(entry => entry !== episode),
  ].slice(0, MAX_DETECTION_COUNT);
}

const detectionLogSlice = createSlice({
  name: 'detectionLog',
  initialState,
  reducers: {
    detectionsLoaded(state, { payload }: PayloadAction<Detection[]>) {
      state.detections = [...state.detections, ...payload].slice(
        0,
        MAX_DETECTION_COUNT,
      );
      state.isLoaded = true;
    },
    /** A new sound was heard. Captions add a tag for it. */
    detectionLogged: addDetection,
    /** The custom sound that a `detectionRenamed` announced. It has its tag already. */
    renamedDetectionLogged: addDetection,
    detectionDeleted(state, { payload }: PayloadAction<string>) {
      state.detections = state.detections.filter(({ id }) => id !== payload);
    },
    logCleared(state) {
      state.detections = [];
      state.latestByType = {};
    },
  },
  extraReducers: builder =>
    builder.addCase(detectionRenamed, (state, { payload: { id } }) => {
      const previousEpisode = Object.values(state.latestByType).find(
        latest => latest?.detection.id === id,
      )?.previousEpisode;
      state.detections = state.detections
        .filter(entry => entry.id !== id)
        .map(entry =>
          entry.id === previousEpisode?.id ? previousEpisode : entry,
        );
    }),
});

export const detectionLogReducer = detectionLogSlice.reducer;
export const {
  detectionsLoaded,
  detectionLogged,
  renamedDetectionLogged,
  detectionDeleted,
  logCleared,
} = detectionLogSlice.actions;
