import type { Database, Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import type { FakeStorage } from '../../dev/fakes/fake-services';

// test/setup/environment.js loads it.
declare const sqlite3: Sqlite3Static;

/** The offsets of `xRead` and `xFileSize` in `sqlite3_io_methods`, on 32-bit WebAssembly. */
const READ_METHOD_OFFSET = 8;
const FILE_SIZE_METHOD_OFFSET = 24;

let fileCount = 0;

/** Storage whose database is a file on the in-memory file system of sqlite-wasm. */
export function createWalStorage(): FakeStorage {
  fileCount += 1;
  const connection = new sqlite3.oo1.DB(
    `/wal-${process.pid}-${fileCount}.sqlite`,
    'c',
  );
  // That file system has no shared memory, so WAL mode needs an exclusive lock.
  connection.exec('PRAGMA locking_mode = EXCLUSIVE');
  // The phone's default; this build's is 8192.
  connection.exec('PRAGMA page_size = 4096');
  return { connection, items: {} };
}

/** Reads the raw bytes of an open file through its VFS methods, past the page cache. */
function readFile(connection: Database, fileControlCode: number): string {
  const { capi, wasm } = sqlite3;
  const callMethod = (
    filePointer: number,
    offset: number,
    ...parameters: (number | bigint)[]
  ) => {
    const methodPointer = wasm.peek32(
      wasm.peek32(filePointer) + offset,
    ) as number;
    const resultCode = wasm.functionEntry(methodPointer)!(
      filePointer,
      ...parameters,
    );
    connection.checkRc(resultCode);
  };

  const scope = wasm.scopedAllocPush();
  try {
    const outputPointer = wasm.scopedAlloc(8);
    connection.checkRc(
      capi.sqlite3_file_control(
        connection,
        'main',
        fileControlCode,
        outputPointer,
      ),
    );
    const filePointer = wasm.peek32(outputPointer) as number;
    callMethod(filePointer, FILE_SIZE_METHOD_OFFSET, outputPointer);
    const byteCount = wasm.peek32(outputPointer) as number;
    const bufferPointer = wasm.scopedAlloc(byteCount + 1);
    callMethod(
      filePointer,
      READ_METHOD_OFFSET,
      bufferPointer,
      byteCount,
      BigInt(0),
    );
    return Buffer.from(
      wasm.heap8u().slice(bufferPointer, bufferPointer + byteCount),
    ).toString('latin1');
  } finally {
    wasm.scopedAllocPop(scope);
  }
}

/** The bytes of the database file and of its write-ahead log, one character a byte. */
export function readDatabaseFiles({ connection }: FakeStorage) {
  const { capi } = sqlite3;
  return {
    databaseFile: readFile(connection, capi.SQLITE_FCNTL_FILE_POINTER),
    writeAheadLog: readFile(connection, capi.SQLITE_FCNTL_JOURNAL_POINTER),
  };
}
