import type { Feature } from '../../../store/types';
import { liveSessionChanged } from './people-slice';
import { loadPeople } from './people-thunks';

export const peopleFeature: Feature = {
  loadRecords: loadPeople(),

  async shutDown(dispatch, _getState, { liveVoices, peopleQueue }) {
    liveVoices.timeline = null;
    dispatch(liveSessionChanged(null));
    // A write in progress must not follow the deletion of the keychain item.
    await peopleQueue.runTask(async () => {});
  },
};
