import type { AppThunk, FeatureApi, StoreContext } from '../../store/types';
import { selectDetections } from './alert-selectors';
import { detectionsLoaded, logCleared } from './detection-log-slice';
import {
  eraseAllDetections,
  eraseDetection,
  readDetections,
  writeDetection,
  type Detection,
} from './detection-repository';

const WRITE_SCOPE = 'detections';

/** Both lists are newest first. An unchanged entry is the same object in both. */
function writeChanges(
  { database, writeQueue }: StoreContext,
  previousEntries: Detection[],
  entries: Detection[],
): void {
  const ids = new Set(entries.map(({ id }) => id));
  previousEntries
    .filter(({ id }) => !ids.has(id))
    .forEach(({ id }) =>
      writeQueue.enqueueWrite(WRITE_SCOPE, () => eraseDetection(database, id)),
    );
  entries
    .filter(entry => !previousEntries.includes(entry))
    .reverse()
    .forEach(entry =>
      writeQueue.enqueueWrite(WRITE_SCOPE, () =>
        writeDetection(database, entry),
      ),
    );
}

/** Reads the stored log, then stores the detections that preceded the opening of the database. */
export function loadDetections(): AppThunk<Promise<void>> {
  return async (dispatch, getState, context) => {
    const storedDetections = await readDetections(context.database);
    const { isLoaded, detections } = getState().alerts.log;
    if (!isLoaded) {
      dispatch(detectionsLoaded(storedDetections));
      writeChanges(context, [], detections);
    }
  };
}

export function persistDetections({
  startListening,
  context,
}: FeatureApi): void {
  startListening({
    predicate: (_action, { alerts }, { alerts: previousAlerts }) =>
      previousAlerts.log.isLoaded &&
      alerts.log.isLoaded &&
      alerts.log.detections !== previousAlerts.log.detections,
    effect: (action, { getState, getOriginalState }) => {
      if (logCleared.match(action)) {
        // Also erases the rows that failed validation.
        context.writeQueue.cancelWrites(WRITE_SCOPE);
        context.writeQueue.enqueueWrite(WRITE_SCOPE, () =>
          eraseAllDetections(context.database),
        );
      } else {
        writeChanges(
          context,
          selectDetections(getOriginalState()),
          selectDetections(getState()),
        );
      }
    },
  });
}
