import { selectAlarms, upsertAlarms } from './alarm.repository';
import { createConnection, NewerDatabaseError } from './connection';
import { openMemoryDatabase } from '@test/fakes/database';
import { buildAlarm } from '@test/fakes/records';

async function insertAlarmAndFail(database) {
  await upsertAlarms(database, [buildAlarm()]);
  throw new Error('injected failure');
}

test('rolls back a transaction whose task rejects', async () => {
  const connection = await createConnection(await openMemoryDatabase());

  await expect(connection.runTransaction(insertAlarmAndFail)).rejects.toThrow('injected failure');

  expect(await connection.runQuery(selectAlarms)).toEqual([]);
});

test('commits a transaction that overlaps a failing one', async () => {
  const connection = await createConnection(await openMemoryDatabase());
  const alarm = buildAlarm();

  await Promise.allSettled([
    connection.runTransaction(insertAlarmAndFail),
    connection.runTransaction((database) => upsertAlarms(database, [alarm])),
  ]);

  expect(await connection.runQuery(selectAlarms)).toEqual([alarm]);
});

test('refuses a database with a newer version and leaves its file unchanged', async () => {
  const database = await openMemoryDatabase();
  await database.executeScript('PRAGMA user_version = 99');
  const expectedFile = database.exportFile();

  await expect(createConnection(database)).rejects.toThrow(NewerDatabaseError);

  expect(database.exportFile()).toEqual(expectedFile);
});

test('leaves no table behind when a migration fails', async () => {
  const database = await openMemoryDatabase();
  await database.executeScript('CREATE TABLE measurements (id)');

  await expect(createConnection(database)).rejects.toThrow('already exists');

  expect(await database.selectRows('SELECT name FROM sqlite_schema')).toEqual([
    { name: 'measurements' },
  ]);
});
