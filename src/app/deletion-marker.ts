import { runBestEffort } from '../services/best-effort';
import { incompleteDeletionFound } from '../store/app-slice';
import type { Feature, StoreContext } from '../store/types';

const MARKER_KEY = 'deletionStarted';

/** The last step of a deletion clears the key-value store, so the marker outlives only an incomplete one. */
export function writeDeletionMarker({
  diagnostics,
  keyValueStore,
}: StoreContext): Promise<void> {
  return runBestEffort(diagnostics, 'deletion.markerWriteFailed', () =>
    keyValueStore.setItem(MARKER_KEY, 'true'),
  );
}

export const deletionMarkerFeature: Feature = {
  async loadSettings(dispatch, _getState, { keyValueStore }) {
    if ((await keyValueStore.getItem(MARKER_KEY)) !== null) {
      dispatch(incompleteDeletionFound());
    }
  },
};
