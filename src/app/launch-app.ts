import { openDatabase } from '../storage/database';
import { launchFinished, type LaunchStatus } from '../store/app-slice';
import type { AppThunk, StoreContext } from '../store/types';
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

async function isDatabaseIntact({
  database,
  diagnostics,
}: StoreContext): Promise<boolean> {
  try {
    const [row] = await database.execute('PRAGMA quick_check(1)');
    return row.quick_check === 'ok';
  } catch (error) {
    diagnostics.recordError('launch.integrityCheckFailed', error);
    return false;
  }
}

function loadStorage(): AppThunk<Promise<LaunchStatus>> {
  return async (dispatch, _getState, context) => {
    const { database, diagnostics } = context;
    try {
      await dispatch(runLoaders('loadSettings'));
    } catch (error) {
      diagnostics.recordError('launch.settingsFailed', error);
      return 'settingsFailed';
    }
    try {
      await openDatabase(database);
    } catch (error) {
      diagnostics.recordError('launch.databaseFailed', error);
      return 'databaseFailed';
    }
    try {
      await dispatch(runLoaders('loadRecords'));
    } catch (error) {
      diagnostics.recordError('launch.loaderFailed', error);
      // Erasing is offered only for a damaged file, never for a fault in the app's own code.
      return (await isDatabaseIntact(context))
        ? 'loaderFailed'
        : 'databaseFailed';
    }
    return 'ready';
  };
}

/** Loads everything that the first frame needs. Dispatch it again to retry a failed launch. */
export function launchApp(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { diagnostics }) => {
    await diagnostics.loadLog();
    dispatch(launchFinished(await dispatch(loadStorage())));
  };
}
