import { openDatabase } from '../storage/database';
import type { AppThunk } from '../store/types';
import { launchFinished } from '../store/app-slice';
import { FEATURES } from './features';

function runLoaders(
  stage: 'loadSettings' | 'loadRecords',
): AppThunk<Promise<void>> {
  return async dispatch => {
    for (const feature of FEATURES) {
      const loader = feature[stage];
      if (loader !== undefined) {
        await dispatch(loader);
      }
    }
  };
}

/** Loads everything that the first frame needs. Dispatch it again to retry a failed launch. */
export function launchApp(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database, diagnostics }) => {
    await diagnostics.loadLog();
    try {
      await dispatch(runLoaders('loadSettings'));
    } catch (error) {
      diagnostics.recordError('launch.settingsFailed', error);
      dispatch(launchFinished('settingsFailed'));
      return;
    }
    try {
      await openDatabase(database);
      await dispatch(runLoaders('loadRecords'));
    } catch (error) {
      diagnostics.recordError('launch.databaseFailed', error);
      dispatch(launchFinished('databaseFailed'));
      return;
    }
    dispatch(launchFinished('ready'));
  };
}
