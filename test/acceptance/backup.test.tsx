import { screen } from '@testing-library/react-native';
import { DAY_MS } from '@/domain/time/duration';
import { buildAlarm, buildMeasurement } from '@test/fakes/records';
import { flushUpdates, launchApp, press, readAlarms, readMeasurements } from '@test/support/app';
import { buildBackupText } from '@test/support/backupHarness';

const REMINDER_TITLE = 'Keep a copy of your diary';
const OLD_EPOCH_MS = Date.parse('2027-01-11T09:00:00+01:00') - 31 * DAY_MS;

const coffee = buildAlarm();
const measurement = buildMeasurement({ alarmId: coffee.id, trigger: 'alarm' });
const oldMeasurement = buildMeasurement({
  takenAt: OLD_EPOCH_MS,
  createdAt: OLD_EPOCH_MS,
  updatedAt: OLD_EPOCH_MS,
});
const diary = { alarms: [coffee], measurements: [measurement] };

async function chooseFile(phone, text = buildBackupText(diary)) {
  phone.documentPicker.offerFile(text);
  await press('Export', 'tab');
  await press('Restore');
  await press('Choose file');
}

describe('Back up', () => {
  async function createBackup(pickerState = {}) {
    const phone = await launchApp(diary);
    Object.assign(phone.documentPicker, pickerState);
    await press('Export', 'tab');
    await press('Back up');
    return phone.documentPicker.textByName;
  }

  test('writes one file and shows its date', async () => {
    const [text] = (await createBackup()).values();
    expect(JSON.parse(text)).toMatchObject({ version: 1, measurements: [measurement] });
    expect(screen.getByText('Last backup: Today, 09:00')).toBeOnTheScreen();
  });

  test('records nothing if the picker is cancelled', async () => {
    await createBackup({ isDirectoryCancelled: true });
    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
    expect(screen.queryByText(/Backup saved|couldn’t/)).toBeNull();
  });

  test.each(['pickDirectory', 'createFile', 'writeText'])(
    'leaves no file and no date if %s fails',
    async (failingCall) => {
      expect((await createBackup({ failingCall })).size).toBe(0);
      expect(screen.getByText(/The backup couldn’t be saved/)).toBeOnTheScreen();
      expect(screen.getByText('No backup yet')).toBeOnTheScreen();
    },
  );
});

test.each(['Back up now', 'Back up later'])('"%s" hides the reminder on Home', async (label) => {
  await launchApp({ measurements: [oldMeasurement] });
  expect(screen.getByText(REMINDER_TITLE)).toBeOnTheScreen();
  await press(label);
  expect(screen.queryByText(REMINDER_TITLE)).toBeNull();
});

describe('Restore', () => {
  test('previews the changes and writes nothing', async () => {
    const phone = await launchApp({ measurements: [oldMeasurement] });
    const edited = { ...oldMeasurement, updatedAt: oldMeasurement.updatedAt + 1 };
    await chooseFile(phone, buildBackupText({ ...diary, measurements: [measurement, edited] }));
    expect(screen.getByLabelText('To add: 1 entry and 1 alarm')).toBeOnTheScreen();
    expect(screen.getByLabelText('To update: 1 entry and 0 alarms')).toBeOnTheScreen();
    expect(await readMeasurements(phone)).toEqual([oldMeasurement]);
  });

  test('merges, asks for permission and schedules the alarm', async () => {
    const phone = await launchApp({ permission: 'canAsk' });
    await chooseFile(phone);
    await press('Restore backup');
    await press('Continue');
    expect(await readMeasurements(phone)).toEqual([measurement]);
    expect(phone.notifier.permission).toBe('granted');
    expect(screen.getByRole('button', { name: 'Coffee' })).toHaveTextContent(/Next: Today, 11:00/);
  });

  test('adds a switched-off alarm as disabled, and asks for no permission', async () => {
    const phone = await launchApp({ permission: 'canAsk' });
    await chooseFile(phone);
    await press('Coffee alarm', 'switch');
    await press('Restore backup');
    expect(await readAlarms(phone)).toMatchObject([{ id: coffee.id, enabled: false }]);
    expect(screen.queryByText('Let your alarms ring')).toBeNull();
  });

  test('does not switch on a 31st alarm', async () => {
    const alarms = Array.from({ length: 30 }, () => buildAlarm({ name: 'Other' }));
    await chooseFile(await launchApp({ alarms }));
    await press('Coffee alarm', 'switch');
    expect(screen.getByText(/switched off 1 alarm/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Coffee alarm' })).not.toBeChecked();
  });

  test('says so if the diary has everything already', async () => {
    await chooseFile(await launchApp(diary));
    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });

  test('shows why a file is refused', async () => {
    await chooseFile(await launchApp(), buildBackupText(diary).slice(0, -20));
    expect(screen.getByText(/incomplete or damaged: it stops at entry 1/)).toBeOnTheScreen();
  });

  test('keeps the preview if a second pick is cancelled', async () => {
    const phone = await launchApp();
    await chooseFile(phone);
    phone.documentPicker.nextFile = null;
    await press('Choose another file');
    expect(screen.getByText('Ready to restore')).toBeOnTheScreen();
  });

  test.each(['pickFile', 'readText'])('offers a retry if %s fails', async (failingCall) => {
    const phone = await launchApp();
    phone.documentPicker.failingCall = failingCall;
    await chooseFile(phone);
    expect(screen.getByText(/couldn’t read it/)).toBeOnTheScreen();

    phone.documentPicker.failingCall = null;
    await press('Choose another file');
    expect(screen.getByText('Ready to restore')).toBeOnTheScreen();
  });

  test('offers a retry if the write fails', async () => {
    const phone = await launchApp();
    await chooseFile(phone);
    jest.spyOn(phone.database, 'executeStatement').mockRejectedValueOnce(new Error('Disk full'));
    await press('Restore backup');
    expect(screen.getByText(/your diary is unchanged/)).toBeOnTheScreen();

    await press('Restore backup');
    expect(await readMeasurements(phone)).toEqual([measurement]);
  });

  test('keeps the restored diary if scheduling fails', async () => {
    const phone = await launchApp();
    await chooseFile(phone);
    phone.notifier.isFailing = true;
    await press('Restore backup');
    expect(screen.getByText('Backup restored')).toBeOnTheScreen();
    expect(await readAlarms(phone)).toMatchObject([{ scheduledNotificationId: null }]);
  });

  test('shows progress and stays open until the transaction ends', async () => {
    const phone = await launchApp();
    await chooseFile(phone, buildBackupText({ measurements: [oldMeasurement] }));
    jest
      .spyOn(phone.database, 'executeStatement')
      .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 1000)));
    await press('Restore backup');
    await press('Back');
    expect(screen.getByRole('progressbar', { name: 'Restoring' })).toBeOnTheScreen();

    await flushUpdates(1000);
    expect(screen.getByRole('button', { name: 'Measure now' })).toBeOnTheScreen();
  });
});
