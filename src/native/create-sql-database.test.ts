import { NitroSQLite } from 'react-native-nitro-sqlite';
import { createSqlDatabase } from './create-sql-database';

jest.mock('react-native-nitro-sqlite', () => ({
  NitroSQLite: { open: jest.fn(), native: { drop: jest.fn() } },
}));

async function openDatabase() {
  const connection = {
    executeAsync: jest.fn().mockResolvedValue({ rows: { _array: [] } }),
    executeBatchAsync: jest.fn(),
    close: jest.fn(),
  };
  NitroSQLite.open.mockReturnValue(connection);
  const database = createSqlDatabase();
  await database.open();
  return { database, connection };
}

beforeEach(() => jest.resetAllMocks());

it('opens one connection for repeated calls', async () => {
  const { database } = await openDatabase();

  await database.open();

  expect(NitroSQLite.open).toHaveBeenCalledTimes(1);
});

it('gives a batch statement without parameters one empty parameter list', async () => {
  const { database, connection } = await openDatabase();

  await database.executeBatch([
    { sql: 'DELETE FROM sessions', parameters: [] },
  ]);

  expect(connection.executeBatchAsync).toHaveBeenCalledWith([
    { query: 'DELETE FROM sessions', params: [[]] },
  ]);
});

it('does not pass on an empty batch', async () => {
  const { database, connection } = await openDatabase();

  await database.executeBatch([]);

  expect(connection.executeBatchAsync).not.toHaveBeenCalled();
});

it('runs a statement after an earlier one has failed', async () => {
  const { database, connection } = await openDatabase();
  connection.executeAsync.mockRejectedValueOnce(new Error('disk is full'));

  const results = await Promise.allSettled([
    database.execute('SELECT 1'),
    database.execute('SELECT 2'),
  ]);

  expect(results.map(result => result.status)).toEqual([
    'rejected',
    'fulfilled',
  ]);
});

it('closes the connection only after a pending batch', async () => {
  const { database, connection } = await openDatabase();
  const steps = [];
  connection.executeBatchAsync.mockImplementation(async () => {
    await new Promise(resolve => setImmediate(resolve));
    steps.push('batch');
  });
  connection.close.mockImplementation(() => steps.push('close'));

  await Promise.all([
    database.executeBatch([{ sql: 'SELECT 1' }]),
    database.deleteFiles(),
  ]);

  expect(steps).toEqual(['batch', 'close']);
});

it('deletes the write-ahead log of a database that is absent', async () => {
  NitroSQLite.native.drop.mockImplementationOnce(() => {
    throw new Error('Database file not found: saylight.sqlite');
  });

  await createSqlDatabase().deleteFiles();

  expect(NitroSQLite.native.drop).toHaveBeenCalledWith('saylight.sqlite-wal');
});
