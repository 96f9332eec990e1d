import { openDatabaseAsync } from 'expo-sqlite';
import { excludeDataFromBackup } from './backupExclusion';
import { openExpoDatabase } from './database';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('./backupExclusion', () => ({ excludeDataFromBackup: jest.fn() }));

const sqlite = {
  execAsync: jest.fn(),
  runAsync: jest.fn(),
  getAllAsync: jest.fn(),
  closeAsync: jest.fn(),
};

beforeEach(() => {
  jest.resetAllMocks();
  openDatabaseAsync.mockResolvedValue(sqlite);
});

test('opens a connection that no other wrapper shares', async () => {
  await openExpoDatabase();
  expect(openDatabaseAsync).toHaveBeenCalledWith('tidemark.db', { useNewConnection: true });
});

test('opens no database if the backup exclusion fails', async () => {
  excludeDataFromBackup.mockRejectedValue(new Error('setResourceValues failed'));
  await expect(openExpoDatabase()).rejects.toThrow('setResourceValues failed');
  expect(openDatabaseAsync).not.toHaveBeenCalled();
});

test('runs a script with the method that accepts several statements', async () => {
  await (await openExpoDatabase()).executeScript('BEGIN; COMMIT');
  expect(sqlite.execAsync).toHaveBeenCalledWith('BEGIN; COMMIT');
});

test('binds the parameters of a statement', async () => {
  await (await openExpoDatabase()).executeStatement('INSERT INTO t VALUES (?, ?)', ["it's", null]);
  expect(sqlite.runAsync).toHaveBeenCalledWith('INSERT INTO t VALUES (?, ?)', ["it's", null]);
});

test('rejects if a statement fails', async () => {
  sqlite.runAsync.mockRejectedValue(new Error('SQLITE_FULL'));
  const database = await openExpoDatabase();
  await expect(database.executeStatement('DELETE FROM t', [])).rejects.toThrow('SQLITE_FULL');
});

test('binds nothing for a query without parameters', async () => {
  await (await openExpoDatabase()).selectRows('PRAGMA user_version');
  expect(sqlite.getAllAsync).toHaveBeenCalledWith('PRAGMA user_version', []);
});

test('closes the connection', async () => {
  await (await openExpoDatabase()).close();
  expect(sqlite.closeAsync).toHaveBeenCalledTimes(1);
});
