import type { SqlDatabase, SqlStatement } from '../../../services/sql-database';
import {
  truncateWriteAheadLog,
  yieldToEventLoop,
} from '../../../storage/database';
import { isSegment } from '../entries';
import type { TranscriptChange } from './pending-writes-slice';
import {
  createBlockStatement,
  createSessionStatements,
  findChangedBlocks,
} from './transcript-statements';

/** Writes the difference, and `extraStatements`, in one transaction. */
export async function writeTranscript(
  database: SqlDatabase,
  { stored, current }: TranscriptChange,
  extraStatements: SqlStatement[] = [],
): Promise<void> {
  if (
    stored?.entries !== current.entries &&
    current.session.status === 'saved'
  ) {
    // The edit of a saved transcript can touch every entry, and has used this task's time.
    await yieldToEventLoop(database);
  }
  const blocks = findChangedBlocks(stored?.entries ?? [], current.entries);
  const blockStatements: SqlStatement[] = [];
  for (const block of blocks) {
    // Serializing a block takes a few milliseconds on Hermes.
    if (blocks.length > 1) {
      await yieldToEventLoop(database);
    }
    blockStatements.push(createBlockStatement(current.session.id, block));
  }
  await database.executeBatch([
    ...blockStatements,
    ...createSessionStatements(stored, current),
    ...extraStatements,
  ]);

  // The log still holds the words that the user has removed.
  const hasCorrection = blocks.some(({ entries }) =>
    entries.some(entry => isSegment(entry) && entry.isTextCorrected),
  );
  if (hasCorrection) {
    await truncateWriteAheadLog(database);
  }
}
