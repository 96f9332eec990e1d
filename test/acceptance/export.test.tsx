import { fireEventAsync, screen } from '@testing-library/react-native';
import { DAY_MS } from '@/domain/time/duration';
import { buildAlarm, buildMeasurement } from '@test/fakes/records';
import {
  flushUpdates,
  launchApp,
  pickDateTime,
  press,
  readMeasurements,
  renderApp,
  startSession,
} from '@test/support/app';
import { parseAttachments } from '@test/support/exportHarness';

const alarms = [buildAlarm({ name: 'Coffee' }), buildAlarm({ name: 'Cigarettes' })];
const measurements = [
  buildMeasurement({ takenAt: Date.parse('2027-01-01T12:00+01:00') }),
  ...[alarms[0], alarms[1], alarms[0]].map(({ id, name }, index) =>
    buildMeasurement({
      value: { scaleType: 'units', value: index + 1, unitLabel: name },
      alarmId: id,
      trigger: 'alarm',
    }),
  ),
];

async function openExport() {
  const phone = await launchApp({ alarms, measurements });
  await press('Export', 'tab');
  return phone;
}

async function relaunchApp(phone) {
  await screen.unmountAsync();
  await renderApp(phone);
}

function delayWrites({ fileStore }, delayMs) {
  const appendText = fileStore.appendText.bind(fileStore);
  jest.spyOn(fileStore, 'appendText').mockImplementation(async (path, text) => {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    await appendText(path, text);
  });
}

test('check 9: the composer opens with a units file of 3 rows and a pain file of 1', async () => {
  const phone = await openExport();

  await press('Send by email');

  expect(await parseAttachments(phone)).toEqual({
    'measure_nrs11.csv': [expect.objectContaining({ value: '4' })],
    'measure_units.csv': [
      expect.objectContaining({ alarmName: 'Coffee', value: '1' }),
      expect.objectContaining({ alarmName: 'Cigarettes', value: '2' }),
      expect.objectContaining({ alarmName: 'Coffee', value: '3' }),
    ],
  });
  expect(screen.getByText('Last prepared: Today, 09:00')).toBeOnTheScreen();
});

test('check 10: without a mail app, Send shows a message and the data is intact', async () => {
  const phone = await openExport();
  phone.mailer.hasMailApp = false;

  await press('Send by email');

  expect(screen.getByText('No email app available')).toBeOnTheScreen();
  expect(await readMeasurements(phone)).toEqual(measurements);
});

test('the message about a missing mail app leads to the share sheet', async () => {
  const phone = await openExport();
  phone.mailer.hasMailApp = false;
  await press('Send by email');

  await press('Share or save');

  expect(phone.shareSheet.sharedUris).toEqual([expect.stringMatching(/\.zip$/)]);
});

test('the first entry replaces the empty state with the checklist', async () => {
  await launchApp();
  await press('Export', 'tab');
  expect(screen.getByText('Nothing to export yet')).toBeOnTheScreen();

  await startSession('Energy');
  await press(/^5/, 'radio');
  await press('Finish');
  await press('Export', 'tab');

  expect(screen.getByRole('checkbox', { name: 'Energy, 1 entry' })).toBeChecked();
});

test('a range disables the files that have no entry in it', async () => {
  await openExport();
  await press('7 days', 'radio');
  expect(screen.getByRole('checkbox', { name: 'Pain (0–10), 0 entries' })).toBeDisabled();
  expect(screen.getByText('1 CSV file, 5 Jan to 11 Jan')).toBeOnTheScreen();
});

test('Send is disabled until the counts of a new range arrive', async () => {
  const phone = await openExport();
  jest.spyOn(phone.database, 'selectRows').mockReturnValue(new Promise(() => undefined));
  await press('7 days', 'radio');
  expect(screen.getByRole('button', { name: 'Send by email' })).toBeDisabled();
  expect(screen.getByText('2 CSV files, all dates')).toBeOnTheScreen();
});

test('a wider range adds no file to an explicit selection', async () => {
  const phone = await openExport();
  await press('7 days', 'radio');
  await press('Select all', 'checkbox');
  await press(/^Units consumed/, 'checkbox');
  await press('All', 'radio');

  await press('Send by email');

  expect(Object.keys(await parseAttachments(phone))).toEqual(['measure_units.csv']);
});

test('Send is disabled while no file is selected', async () => {
  await openExport();
  await press('Select all', 'checkbox');
  expect(screen.getByRole('button', { name: 'Send by email' })).toBeDisabled();
});

test('a reversed range shows a message and disables Send', async () => {
  await openExport();
  await press('Custom', 'radio');
  await pickDateTime('Start date', '2027-01-12');
  expect(screen.getByText(/start date is after the end date/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send by email' })).toBeDisabled();
});

test('the format is used after a relaunch', async () => {
  const phone = await openExport();
  await press('Semicolons', 'radio');
  await relaunchApp(phone);
  await press('Export', 'tab');

  await press('Send by email');

  expect((await parseAttachments(phone, ';'))['measure_nrs11.csv']).toMatchObject([{ value: '4' }]);
});

test('a long export shows progress and can be cancelled', async () => {
  const phone = await openExport();
  delayWrites(phone, 1000);
  await press('Send by email');
  await flushUpdates(2000);
  expect(screen.getByText('Preparing files, 25%')).toBeOnTheScreen();

  await press('Cancel');
  await flushUpdates(3000);

  expect(phone.mailer.drafts).toEqual([]);
  expect(screen.getByRole('button', { name: 'Send by email' })).toBeEnabled();
});

test('a double press opens one draft', async () => {
  const phone = await openExport();
  delayWrites(phone, 50);
  await press('Send by email');
  await fireEventAsync.press(screen.getByRole('button', { name: 'Send by email' }));
  await flushUpdates(1000);
  expect(phone.mailer.drafts).toHaveLength(1);
});

test('a full disk is named as the cause', async () => {
  const phone = await openExport();
  phone.fileStore.freeByteCount = 100;
  await press('Send by email');
  expect(screen.getByText('Not enough storage')).toBeOnTheScreen();
});

test.each([
  ['mailer', 'isAvailable', 'Send by email', 'No email app available'],
  ['mailer', 'composeMail', 'Send by email', 'No email app available'],
  ['database', 'selectRows', 'Send by email', /couldn’t be prepared/],
  ['fileStore', 'appendText', 'Send by email', /couldn’t be prepared/],
  ['fileStore', 'readBytes', 'Share or save', /couldn’t be prepared/],
  ['fileStore', 'appendBytes', 'Share or save', /couldn’t be prepared/],
  ['shareSheet', 'shareFile', 'Share or save', /Sharing couldn’t be opened/],
])('a failure of %s.%s is shown, and a retry succeeds', async (adapter, method, label, message) => {
  const phone = await openExport();
  jest.spyOn(phone[adapter], method).mockRejectedValueOnce(new Error('Injected fault'));

  await press(label);
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(phone.fileStore.chunksByPath.size).toBe(0);

  if (adapter === 'mailer') await press('Close');
  await press(label);
  expect(screen.getByText(/^Last prepared/)).toBeOnTheScreen();
});

test('a launch deletes the export files of the previous day', async () => {
  const phone = await openExport();
  await press('Send by email');
  expect(phone.fileStore.chunksByPath.size).toBe(2);

  phone.clock.nowEpochMs += DAY_MS;
  await relaunchApp(phone);

  expect(phone.fileStore.chunksByPath.size).toBe(0);
});

test('Send is disabled while the counts reload after a new entry', async () => {
  const phone = await openExport();
  await press('Home', 'tab');
  await startSession('Energy');
  await press('7, High', 'radio');
  await press('Finish');
  jest.spyOn(phone.database, 'selectRows').mockReturnValue(new Promise(() => undefined));

  await press('Export', 'tab');

  expect(screen.getByRole('button', { name: 'Send by email' })).toBeDisabled();
});
