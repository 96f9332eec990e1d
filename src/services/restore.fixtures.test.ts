import { readFileSync } from 'node:fs';
import { createBackupHarness } from '@test/support/backupHarness';

// Every release must open these two files, which hold the same diary. Never regenerate them.
const BACKUP_TEXT = readFileSync('test/fixtures/backup-v1.json', 'utf8');
const DATABASE_FILE = readFileSync('test/fixtures/database-v1.sqlite');

const { alarms, measurements } = JSON.parse(BACKUP_TEXT);

// sql.js writes to the array that it is given, so each test opens a copy.
const openDatabaseFixture = () =>
  createBackupHarness({}, { databaseFile: new Uint8Array(DATABASE_FILE) });

test('the version 1 backup restores every field', async () => {
  const phone = await createBackupHarness();
  await phone.restoreText(BACKUP_TEXT);
  expect(await phone.readDiary()).toMatchObject({ alarms, measurements });
});

test('the version 1 database opens with every field', async () => {
  const phone = await openDatabaseFixture();
  expect(await phone.readDiary()).toMatchObject({ alarms, measurements });
});

test('the version 1 database migrates to the schema of a new install', async () => {
  const sql = 'SELECT name, sql FROM sqlite_schema ORDER BY name';
  const [upgraded, installed] = [await openDatabaseFixture(), await createBackupHarness()];
  expect(await upgraded.database.selectRows(sql)).toEqual(await installed.database.selectRows(sql));
});
