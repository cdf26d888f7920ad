import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { MAX_DETECTION_COUNT, type Detection } from './detection-repository';

interface DetectionLogState {
  /** Newest first. */
  detections: Detection[];
  /** False until the database has been read. Until then, detections are in memory only. */
  isLoaded: boolean;
}

const initialState: DetectionLogState = { detections: [], isLoaded: false };

const detectionLogSlice = createSlice({
  name: 'detectionLog',
  initialState,
  reducers: {
    detectionsLoaded(state, { payload }: PayloadAction<Detection[]>) {
      state.detections = payload.slice(0, MAX_DETECTION_COUNT);
      state.isLoaded = true;
    },
    detectionLogged(state, { payload }: PayloadAction<Detection>) {
      state.detections.unshift(payload);
      state.detections.splice(MAX_DETECTION_COUNT);
    },
    detectionDeleted(state, { payload }: PayloadAction<string>) {
      state.detections = state.detections.filter(({ id }) => id !== payload);
    },
    logCleared(state) {
      state.detections = [];
    },
  },
});

export const detectionLogReducer = detectionLogSlice.reducer;
export const {
  detectionsLoaded,
  detectionLogged,
  detectionDeleted,
  logCleared,
} = detectionLogSlice.actions;
