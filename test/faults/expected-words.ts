import type { Database } from '@sqlite.org/sqlite-wasm';

/**
 * - `recognized`: reported to the app in a partial result.
 * - `final`: part of a final result or of a typed reply.
 * - `stored`: seen in the database.
 * - `optional`: the process died before it was stored or deleted.
 * - `deleted`: the user has deleted it.
 */
export type WordStatus =
  | 'recognized'
  | 'final'
  | 'stored'
  | 'optional'
  | 'deleted';

/** The words of every stored segment, with repetitions. */
export function readStoredWords(connection: Database): string[] {
  return readTableNames(connection).includes('entry_blocks')
    ? connection
        .selectValues(
          "SELECT value ->> 'text' FROM entry_blocks, json_each(entries) WHERE value ->> 'kind' = 'segment'",
        )
        .flatMap(text => String(text).split(' '))
    : [];
}

export function readTableNames(connection: Database): string[] {
  return connection
    .selectValues("SELECT name FROM sqlite_schema WHERE type = 'table'")
    .map(String);
}

/** The model of what the database must hold. Every word of a sequence is unique. */
export class ExpectedWords {
  /** The session that new words belong to. */
  sessionId: string | null = null;

  private readonly deletedSessionIds = new Set<string | null>();
  private readonly words = new Map<
    string,
    { sessionId: string | null; status: WordStatus }
  >();

  createWord(status: WordStatus): string {
    const { sessionId } = this;
    const word = `word${this.words.size}`;
    this.words.set(word, {
      sessionId,
      status: this.deletedSessionIds.has(sessionId) ? 'deleted' : status,
    });
    return word;
  }

  getWords(...statuses: WordStatus[]): string[] {
    return [...this.words]
      .filter(([, { status }]) => statuses.includes(status))
      .map(([word]) => word);
  }

  markFinal(words: string[]): void {
    this.changeStatus(words, ['recognized'], 'final');
  }

  markStored(words: string[]): void {
    this.changeStatus(words, ['final'], 'stored');
  }

  markSessionDeleted(sessionId: string | null): void {
    this.deletedSessionIds.add(sessionId);
    for (const word of this.words.values()) {
      if (word.sessionId === sessionId) {
        word.status = 'deleted';
      }
    }
  }

  markAllDeleted(): void {
    this.words.forEach(word => (word.status = 'deleted'));
  }

  markProcessDied(storedWords: string[]): void {
    this.markStored(storedWords);
    this.changeStatus(storedWords, ['deleted'], 'optional');
    this.changeStatus(
      [...this.words.keys()],
      ['recognized', 'final'],
      'optional',
    );
  }

  private changeStatus(
    words: string[],
    fromStatuses: WordStatus[],
    toStatus: WordStatus,
  ): void {
    for (const record of words.map(word => this.words.get(word))) {
      if (record !== undefined && fromStatuses.includes(record.status)) {
        record.status = toStatus;
      }
    }
  }
}
