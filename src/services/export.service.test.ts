import { strFromU8, unzipSync } from 'fflate';
import { PAGE_ROW_COUNT } from './exportFiles';
import { fromCalendarDate } from '@/domain/time/localTime';
import { buildAlarm, buildMeasurement } from '@test/fakes/records';
import { createExportHarness, parseAttachments } from '@test/support/exportHarness';

const JANUARY_10 = fromCalendarDate({ year: 2027, month: 1, day: 10 });
const SLEEP = { scaleType: 'sleep', quality: 4, hours: 7.5 };

async function exportRecords(diary, overrides = {}, delimiter = ',') {
  const { phone, runExport } = await createExportHarness(diary);
  await runExport('sendByEmail', overrides);
  return (await parseAttachments(phone, delimiter))['measure_nrs11.csv'];
}

function buildAtLocalTime(localTime, offsetHours) {
  const takenAt = Date.parse(`${localTime}Z`) - offsetHours * 3_600_000;
  return buildMeasurement({ takenAt, utcOffsetMinutes: offsetHours * 60 });
}

function buildNumberedMeasurements(rowCount) {
  return Array.from({ length: rowCount }, (_, index) => buildMeasurement({ note: `${index}` }));
}

test.each([
  ['standard', ','],
  ['semicolon', ';'],
])('notes are unchanged in the %s format', async (format, delimiter) => {
  const notes = ['a, b; c', 'a "b"', 'a\rb', 'a\nb', 'a\r\nb', '👩‍⚕️ café', 'صداع', 'כאב ראש', ' a '];
  const measurements = notes.map((note) => buildMeasurement({ note }));
  const records = await exportRecords({ measurements }, { format }, delimiter);
  expect(records.map(({ note }) => note)).toEqual(notes);
});

test('a formula-like note and alarm name stay text', async () => {
  const alarm = buildAlarm({ name: '@home' });
  const measurements = [buildMeasurement({ alarmId: alarm.id, note: '=1+1' })];
  expect(await exportRecords({ alarms: [alarm], measurements })).toMatchObject([
    { alarmName: "'@home", note: "'=1+1" },
  ]);
});

test('a semicolon file has a byte order mark, a header and decimal commas', async () => {
  const measurements = [buildMeasurement({ value: SLEEP })];
  const { phone, runExport } = await createExportHarness({ measurements });
  await runExport('sendByEmail', { format: 'semicolon' });
  const bytes = await phone.fileStore.readUri(phone.mailer.drafts[0].attachmentUris[0]);
  expect(Buffer.from(bytes).toString()).toBe(
    '\uFEFFtakenAt;trigger;alarmName;quality;hours;note\r\n2027-01-11T08:00:00;manual;;4;7,5;\r\n',
  );
});

test('an entry taken at 23:30 in Tokyo keeps that time when exported in London', async () => {
  const measurements = [buildAtLocalTime('2027-01-10T23:30:00', 9)];
  const { phone, runExport } = await createExportHarness({ measurements });
  phone.clock.timeZone = 'Europe/London';
  await runExport('sendByEmail');
  expect(await parseAttachments(phone)).toMatchObject({
    'measure_nrs11.csv': [{ takenAt: '2027-01-10T23:30:00' }],
  });
});

describe("a day range includes both end days by each entry's local date", () => {
  const dayRange = { firstDay: JANUARY_10 - 1, lastDay: JANUARY_10 };
  const measurements = [
    buildAtLocalTime('2027-01-11T00:00:00', 9),
    buildAtLocalTime('2027-01-10T23:59:59', -8),
    buildAtLocalTime('2027-01-09T00:00:00', 9),
    buildAtLocalTime('2027-01-08T23:59:59', -8),
  ];

  test('in the file, oldest row first', async () => {
    const records = await exportRecords({ measurements }, { dayRange });
    expect(records.map(({ takenAt }) => takenAt)).toEqual([
      '2027-01-09T00:00:00',
      '2027-01-10T23:59:59',
    ]);
  });

  test('in the counts', async () => {
    const { services } = await createExportHarness({ measurements });
    expect(await services.exporter.countMeasurements(dayRange)).toMatchObject({
      nrs11: 2,
      sleep: 0,
    });
  });

  test('and the subject gives the local dates of the rows if there is no range', async () => {
    const { phone, runExport } = await createExportHarness({ measurements });
    await runExport('sendByEmail');
    expect(phone.mailer.drafts[0].subject).toBe('Tidemark diary, 8 Jan 2027 to 11 Jan 2027');
  });
});

test("alarmName is the alarm's current name, and blank for a deleted alarm", async () => {
  const alarms = [buildAlarm({ name: 'Renamed' }), buildAlarm({ name: 'Deleted' })];
  const measurements = alarms.map(({ id }) =>
    buildMeasurement({ alarmId: id, trigger: 'alarm', note: 'Alarm: Original' }),
  );
  const { phone, services, runExport } = await createExportHarness({ alarms, measurements });
  await services.alarms.deleteAlarm(alarms[1].id);
  await runExport('sendByEmail');
  expect((await parseAttachments(phone))['measure_nrs11.csv']).toMatchObject([
    { trigger: 'alarm', alarmName: 'Renamed' },
    { trigger: 'alarm', alarmName: '' },
  ]);
});

test.each([PAGE_ROW_COUNT, 2 * PAGE_ROW_COUNT + 1])(
  'each of %i rows with an equal takenAt is written once',
  async (rowCount) => {
    const measurements = buildNumberedMeasurements(rowCount);
    const records = await exportRecords({ measurements });
    expect(records.map(({ note }) => note)).toEqual(measurements.map(({ note }) => note));
  },
);

test('an entry whose time is edited during an export is written once', async () => {
  const measurements = buildNumberedMeasurements(PAGE_ROW_COUNT + 1);
  const { phone, services, runExport } = await createExportHarness({ measurements });
  const [first] = measurements;
  const onProgress = jest
    .fn()
    .mockImplementationOnce(() =>
      services.measurements.updateMeasurement(first, { ...first, takenAt: first.takenAt + 1000 }),
    );
  await runExport('sendByEmail', {}, onProgress);
  expect((await parseAttachments(phone))['measure_nrs11.csv']).toHaveLength(measurements.length);
});

test('reports progress after each page', async () => {
  const measurements = buildNumberedMeasurements(2.5 * PAGE_ROW_COUNT);
  const { runExport } = await createExportHarness({ measurements });
  const onProgress = jest.fn();
  await runExport('sendByEmail', {}, onProgress);
  expect(onProgress.mock.calls.map(([{ fraction }]) => fraction)).toEqual([0.4, 0.8, 1]);
});

test('shares one file as CSV', async () => {
  const { phone, runExport } = await createExportHarness({ measurements: [buildMeasurement()] });
  const shareFile = jest.spyOn(phone.shareSheet, 'shareFile');
  await runExport('shareFiles');
  expect(shareFile.mock.calls).toEqual([[expect.stringMatching(/\/measure_nrs11\.csv$/), 'csv']]);
});

test('shares several files as one zip with the content of the mail attachments', async () => {
  const measurements = [...buildNumberedMeasurements(3000), buildMeasurement({ value: SLEEP })];
  const { phone, runExport } = await createExportHarness({ measurements });
  const shareFile = jest.spyOn(phone.shareSheet, 'shareFile');
  await runExport('sendByEmail');
  await runExport('shareFiles');

  expect(shareFile.mock.calls).toEqual([[expect.stringMatching(/_2027-01-11\.zip$/), 'zip']]);
  const bytesByName = unzipSync(await phone.fileStore.readUri(phone.shareSheet.sharedUris[0]));
  expect(Object.keys(bytesByName)).toEqual(['measure_nrs11.csv', 'measure_sleep.csv']);
  for (const uri of phone.mailer.drafts[0].attachmentUris) {
    const expected = strFromU8(await phone.fileStore.readUri(uri));
    expect(strFromU8(bytesByName[uri.split('/').at(-1)])).toBe(expected);
  }
});
