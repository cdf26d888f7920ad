import { createAction } from '@reduxjs/toolkit';
import {
  enableAutoVacuum,
  hasSpareSpace,
  releaseFreePages,
  truncateWriteAheadLog,
} from '../../../storage/database';
import type { AppThunk } from '../../../store/types';
import { eraseTranscript, readOrphanedSessionIds } from './erase-transcript';
import {
  convertFormat1Session,
  readFormat1SessionIds,
  zeroEmptyFormat1Tables,
} from './format1';
import {
  erasureFailed,
  erasureQueued,
  writeFinished,
  writeQueued,
  type TranscriptChange,
} from './pending-writes-slice';
import { writeTranscript } from './write-transcript';

const CONVERSIONS_PER_SPACE_CHECK = 25;

/** The stored conversations now follow the present spelling rules. */
export const conversionFinished = createAction(
  'transcripts/conversionFinished',
);

/** Changes that arrive during a write, or while storage fails, are written together. */
export function queueWrite(change: TranscriptChange): AppThunk {
  return (dispatch, getState, { database, writeQueue }) => {
    if (getState().pendingWrites.isShutDown) {
      return;
    }
    const sessionId = change.current.session.id;
    const getChange = () => getState().pendingWrites.changes[sessionId];
    const isQueued = getChange() !== undefined;
    if (!isQueued) {
      writeQueue.enqueueWrite(sessionId, async function writeChange() {
        const pendingChange = getChange();
        if (pendingChange === undefined) {
          return;
        }
        // A format 1 session never records again.
        if (pendingChange.current.session.status !== 'recording') {
          await convertFormat1Session(database, sessionId);
        }
        await writeTranscript(database, pendingChange);
        dispatch(writeFinished(pendingChange.current));
        if (getChange() !== undefined) {
          writeQueue.enqueueWrite(sessionId, writeChange);
        }
      });
    }
    dispatch(writeQueued(change));
  };
}

/** A failure is reported instead of being retried on a timer, because each attempt can fill the disk. */
export function queueErasure(sessionId: string): AppThunk {
  return (dispatch, _getState, { database, writeQueue, diagnostics }) => {
    dispatch(erasureQueued(sessionId));
    writeQueue.cancelWrites(sessionId);
    writeQueue.enqueueWrite(sessionId, async () => {
      try {
        await eraseTranscript(database, sessionId);
      } catch (error) {
        diagnostics.recordError('transcripts.erasureFailed', error);
        dispatch(erasureFailed(sessionId));
      }
    });
  };
}

export function retryFailedErasures(): AppThunk {
  return (dispatch, getState) =>
    getState().pendingWrites.failedErasureIds.forEach(sessionId =>
      dispatch(queueErasure(sessionId)),
    );
}

/** Stops at a failure or a nearly full disk. The remaining sessions stay readable, and the next launch continues. */
function convertFormat1Sessions(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { database, writeQueue, diagnostics }) => {
    const sessionIds = await readFormat1SessionIds(database);
    let hasFailed = false;
    for (const [index, sessionId] of sessionIds.entries()) {
      const hasSpace =
        index % CONVERSIONS_PER_SPACE_CHECK !== 0 ||
        (await hasSpareSpace(database));
      if (!hasSpace || hasFailed || getState().pendingWrites.isShutDown) {
        break;
      }
      // The queue orders the conversion among the session's edits and its erasure.
      writeQueue.enqueueWrite(sessionId, () =>
        convertFormat1Session(database, sessionId).catch(error => {
          diagnostics.recordError('transcripts.conversionFailed', error);
          hasFailed = true;
        }),
      );
      await writeQueue.flushWrites();
    }
    if (sessionIds.length > 0) {
      dispatch(conversionFinished());
      await zeroEmptyFormat1Tables(database);
    }
  };
}

/** Completes, behind the first frame, what an interrupted erasure or the migration has left. */
export function maintainStorage(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database }) => {
    try {
      for (const sessionId of await readOrphanedSessionIds(database)) {
        dispatch(queueErasure(sessionId));
      }
      await dispatch(convertFormat1Sessions());
      await enableAutoVacuum(database);
      await releaseFreePages(database);
    } finally {
      await truncateWriteAheadLog(database);
    }
  };
}
