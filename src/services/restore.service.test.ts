import * as fc from 'fast-check';
import { createRandom } from '../../dev/sample/random';
import { generateLargeDiary, generateSampleDiary } from '../../dev/sample/sampleDiary';
import { generateValue } from '../../dev/sample/sampleValues';
import { deleteAlarmRow, selectAlarms } from '@/database/alarm.repository';
import { upsertMeasurements } from '@/database/measurement.repository';
import { SCALE_TYPES } from '@/domain/scales/scaleType';
import { DAY_MS } from '@/domain/time/duration';
import { buildAlarm, buildMeasurement } from '@test/fakes/records';
import { buildBackupText, createBackupHarness } from '@test/support/backupHarness';
import { createScheduleArbitrary } from '@test/support/scheduleArbitraries';

const TIME = { nowEpochMs: Date.parse('2027-01-11T09:00:00+01:00'), timeZone: 'Europe/Berlin' };

const epochMsArbitrary = fc.integer({ min: -1e12, max: 4e12 });
const textArbitrary = fc.oneof(
  fc.string({ unit: 'grapheme', minLength: 1, maxLength: 40 }),
  fc.constantFrom('"]}\r\n', '\\', "'); DROP TABLE alarms; --", '\u2028'),
);
const identityFields = { id: fc.uuid(), createdAt: epochMsArbitrary, updatedAt: epochMsArbitrary };

/** Disabled, because a generated schedule may never fire. */
const alarmArbitrary = fc
  .tuple(
    createScheduleArbitrary(TIME.nowEpochMs),
    fc.record({
      ...identityFields,
      name: fc.option(textArbitrary),
      scaleTypes: fc.subarray([...SCALE_TYPES], { minLength: 1 }),
    }),
  )
  .map(([schedule, fields]) => buildAlarm({ ...schedule, ...fields, enabled: false }));

const valueArbitrary = fc
  .tuple(fc.constantFrom(...SCALE_TYPES), fc.nat(), fc.option(textArbitrary))
  .map(([scaleType, seed, unitLabel]) =>
    generateValue(scaleType, { wellness: (seed % 11) / 10, random: createRandom(seed), unitLabel }),
  );

const listOptions = { selector: ({ id }) => id, maxLength: 12 };
const diaryArbitrary = fc.uniqueArray(alarmArbitrary, listOptions).chain((alarms) => {
  const measurementArbitrary = fc.record({
    ...identityFields,
    value: valueArbitrary,
    takenAt: fc.oneof(epochMsArbitrary, fc.constant(TIME.nowEpochMs)),
    utcOffsetMinutes: fc.integer({ min: -1080, max: 1080 }),
    alarmId: fc.constantFrom(null, ...alarms.map(({ id }) => id)),
    trigger: fc.constantFrom('alarm', 'manual'),
    promptedAt: fc.option(epochMsArbitrary),
    note: textArbitrary,
  });
  return fc.record({
    alarms: fc.constant(alarms),
    measurements: fc.uniqueArray(measurementArbitrary, listOptions),
  });
});

async function expectRoundTrip(diary) {
  const oldPhone = await createBackupHarness(diary);
  const newPhone = await createBackupHarness();
  await newPhone.restoreText(await oldPhone.createBackupText());
  expect(await newPhone.readDiary()).toEqual(await oldPhone.readDiary());
}

describe('backup, wipe and restore reproduces', () => {
  test('generated diaries', () =>
    fc.assert(fc.asyncProperty(diaryArbitrary, expectRoundTrip), { seed: 1, numRuns: 40 }));

  test('the sample diary', () => expectRoundTrip(generateSampleDiary(TIME)));

  test('a diary that ends at a page boundary', () =>
    expectRoundTrip(generateLargeDiary(2000, TIME)));
});

test('a failure midway changes nothing, and a retry restores everything', async () => {
  const diary = generateLargeDiary(2500, TIME);
  const phone = await createBackupHarness();
  const { executeStatement } = phone.database;
  const spy = jest.spyOn(phone.database, 'executeStatement');
  spy.mockImplementation((sql, parameters) =>
    spy.mock.calls.length === 9
      ? Promise.reject(new Error('Disk full'))
      : executeStatement(sql, parameters),
  );

  await expect(phone.restoreText(buildBackupText(diary))).rejects.toThrow('Disk full');
  expect(await phone.readDiary()).toEqual({ alarms: [], measurements: [] });

  await phone.restoreText(buildBackupText(diary));
  expect(await phone.readDiary()).toEqual(diary);
});

test('a second restore writes no row, even after a switch was changed in the first', async () => {
  const diary = generateSampleDiary(TIME);
  const phone = await createBackupHarness();
  await phone.restoreText(buildBackupText(diary), new Map([[diary.alarms[0].id, false]]));
  const spy = jest.spyOn(phone.database, 'executeStatement');
  await phone.restoreText(buildBackupText(diary));
  expect(spy).not.toHaveBeenCalled();
});

test('records that are not in the backup are kept', async () => {
  const diary = { alarms: [buildAlarm()], measurements: [buildMeasurement()] };
  const phone = await createBackupHarness(diary);
  await phone.restoreText(buildBackupText({}));
  expect(await phone.readDiary()).toEqual(diary);
});

test('an alarm deleted after the backup returns with its entries linked', async () => {
  const alarm = buildAlarm();
  const diary = { alarms: [alarm], measurements: [buildMeasurement({ alarmId: alarm.id })] };
  const phone = await createBackupHarness(diary);
  const text = await phone.createBackupText();
  await deleteAlarmRow(phone.database, alarm.id);
  await phone.restoreText(text);
  expect(await phone.readDiary()).toEqual(diary);
});

test('an edit made after the preview is kept', async () => {
  const measurement = buildMeasurement();
  const edited = { ...measurement, note: 'Edited', updatedAt: measurement.updatedAt + 1 };
  const phone = await createBackupHarness();
  const { backup } = await phone.previewText(buildBackupText({ measurements: [measurement] }));
  await upsertMeasurements(phone.database, [edited]);
  await phone.backups.restoreBackup(backup, new Map(), jest.fn());
  expect((await phone.readDiary()).measurements).toEqual([edited]);
});

test('added and updated alarms are scheduled, with no pending prompt', async () => {
  const stored = buildAlarm({ startAt: '2026-01-01T08:00', nextFireAt: TIME.nowEpochMs - DAY_MS });
  const alarms = [
    { ...stored, intervalValue: 3, updatedAt: stored.updatedAt + 1 },
    buildAlarm({ startAt: '2026-01-01T08:30' }),
  ];
  const phone = await createBackupHarness({ alarms: [stored] });
  await phone.restoreText(buildBackupText({ alarms }));
  const expected = { pendingPromptAt: null, scheduledNotificationId: expect.any(String) };
  expect(await selectAlarms(phone.database)).toMatchObject([expected, expected]);
});

test('an invalid record in a later batch is named by its position in the file', async () => {
  const diary = generateLargeDiary(1500, TIME);
  diary.measurements[1499].value = { scaleType: 'nrs11', value: 11 };
  const phone = await createBackupHarness();
  await expect(phone.previewText(buildBackupText(diary))).rejects.toThrow('entry 1,500');
});

test('a file over the size limit is not read', async () => {
  const { backups, documentPicker } = await createBackupHarness();
  documentPicker.nextFile = { name: 'video.mp4', byteCount: 2e9, readText: jest.fn() };
  await expect(backups.previewRestore(jest.fn())).rejects.toThrow('This file is 2,000 MB');
  expect(documentPicker.nextFile.readText).not.toHaveBeenCalled();
});

test.each([
  ['an empty diary', [], Date.parse('2027-01-10T20:15:00+01:00')],
  ['a diary with other entries', [buildMeasurement()], null],
])('lastBackupAt after a restore into %s', async (_, measurements, expected) => {
  const phone = await createBackupHarness({ measurements });
  await phone.restoreText(buildBackupText({ measurements: [buildMeasurement()] }));
  expect(phone.settings.getSettings().lastBackupAt).toBe(expected);
});
