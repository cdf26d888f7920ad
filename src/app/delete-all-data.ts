import { eraseDatabase } from '../storage/erase-database';
import type { AppThunk } from '../store/types';
import { relaunchStarted } from '../store/app-slice';
import { writeDeletionMarker } from './deletion-marker';
import { FEATURES } from './features';
import { launchApp } from './launch-app';

/** Discards the state and the pending writes, then launches from what storage still holds. */
export function relaunchApp(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { writeQueue }) => {
    dispatch(relaunchStarted());
    await writeQueue.cancelAllWrites();
    await dispatch(launchApp());
  };
}

/**
 * Stops every feature, erases all storage and launches into onboarding. If a
 * step fails, it rejects: dispatch it again, or else `relaunchApp`.
 */
export function deleteAllData(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, context) => {
    await writeDeletionMarker(context);
    for (const { shutDown } of [...FEATURES].reverse()) {
      if (shutDown !== undefined) {
        await dispatch(shutDown);
      }
    }
    await context.writeQueue.cancelAllWrites();

    // A late write, such as a speaker label, fails from here on, and relaunchApp drops it.
    await eraseDatabase(context.database, context.diagnostics);
    await context.secretStore.deleteSecret();
    await context.peopleSecretStore.deleteSecret();
    await context.shareSheet.deleteSharedFiles();
    context.diagnostics.clearLog();
    // Last, so that onboarding never appears while other data remains.
    await context.keyValueStore.clear();
    await dispatch(relaunchApp());
  };
}

/** Replaces unreadable settings with the defaults. The database and the keychain are untouched. */
export function resetSettings(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { keyValueStore }) => {
    await keyValueStore.clear();
    await dispatch(relaunchApp());
  };
}
