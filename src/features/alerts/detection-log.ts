import {
  eraseAllDetections,
  eraseDetection,
  insertDetection,
  readDetections,
} from './detection-repository';
import type { AppThunk, FeatureApi } from '../../store/types';
import {
  detectionDeleted,
  detectionLogged,
  detectionsLoaded,
  logCleared,
} from './detection-log-slice';

const WRITE_SCOPE = 'detections';

/** Reads the stored log, then stores the detections that preceded the opening of the database. */
export function loadDetections(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { database }) => {
    const storedDetections = await readDetections(database);
    const { isLoaded, detections } = getState().alerts.log;
    if (!isLoaded) {
      dispatch(detectionsLoaded(storedDetections));
      [...detections]
        .reverse()
        .forEach(detection => dispatch(detectionLogged(detection)));
    }
  };
}

export function persistDetections(api: FeatureApi): void {
  const { getState, startListening, context } = api;
  const { database, writeQueue } = context;

  startListening({
    actionCreator: detectionLogged,
    effect: ({ payload: detection }) => {
      if (getState().alerts.log.isLoaded) {
        writeQueue.enqueueWrite(WRITE_SCOPE, () =>
          insertDetection(database, detection),
        );
      }
    },
  });

  startListening({
    actionCreator: detectionDeleted,
    effect: ({ payload: id }) =>
      writeQueue.enqueueWrite(WRITE_SCOPE, () => eraseDetection(database, id)),
  });

  startListening({
    actionCreator: logCleared,
    effect: () => {
      writeQueue.cancelWrites(WRITE_SCOPE);
      writeQueue.enqueueWrite(WRITE_SCOPE, () => eraseAllDetections(database));
    },
  });
}
