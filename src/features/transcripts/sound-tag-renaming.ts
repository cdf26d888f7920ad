import type { FeatureApi } from '../../store/types';
import { detectionRenamed } from '../alerts/sound-events';
import { entryAdded } from './transcripts-slice';

/** A sound tag has the ID of its detection, and follows it when a custom sound renames it. */
export function registerSoundTagRenaming({
  dispatch,
  getState,
  startListening,
}: FeatureApi): void {
  startListening({
    actionCreator: detectionRenamed,
    effect: ({ payload: { id, sound } }) => {
      for (const [sessionId, transcript] of Object.entries(
        getState().transcripts,
      )) {
        const tag = transcript?.entries.find(entry => entry.id === id);
        if (tag?.kind === 'soundTag') {
          dispatch(entryAdded({ sessionId, entry: { ...tag, ...sound } }));
        }
      }
    },
  });
}
