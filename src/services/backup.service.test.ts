import { EMPTY_SCHEDULER_STATE } from '@/domain/alarms/alarm';
import { DAY_MS, SECOND_MS } from '@/domain/time/duration';
import { buildAlarm, buildMeasurement } from '@test/fakes/records';
import { createBackupHarness } from '@test/support/backupHarness';

const NOW_EPOCH_MS = Date.parse('2027-01-11T09:00:00+01:00');

function buildMeasurementOfAge(takenAgeDays, savedAgeDays = takenAgeDays) {
  const savedAt = NOW_EPOCH_MS - savedAgeDays * DAY_MS;
  const takenAt = NOW_EPOCH_MS - takenAgeDays * DAY_MS;
  return buildMeasurement({ takenAt, createdAt: savedAt, updatedAt: savedAt });
}

describe('createBackup', () => {
  test('leaves out the scheduler’s fields', async () => {
    const phone = await createBackupHarness({ alarms: [buildAlarm({ nextFireAt: 1 })] });
    const [alarm] = JSON.parse(await phone.createBackupText()).alarms;
    expect(Object.keys(alarm).filter((key) => key in EMPTY_SCHEDULER_STATE)).toEqual([]);
  });

  test('writes each backup to its own file, named by local time', async () => {
    const phone = await createBackupHarness();
    await phone.createBackupText();
    phone.clock.nowEpochMs += SECOND_MS;
    await phone.createBackupText();
    expect([...phone.documentPicker.textByName.keys()]).toEqual([
      'tidemark-backup-2027-01-11-090000.json',
      'tidemark-backup-2027-01-11-090001.json',
    ]);
  });

  test('leaves an earlier file intact on a name collision', async () => {
    const phone = await createBackupHarness();
    const text = await phone.createBackupText();
    await expect(phone.createBackupText()).rejects.toThrow('already exists');
    expect([...phone.documentPicker.textByName.values()]).toEqual([text]);
  });

  test('reports progress for each page', async () => {
    const measurements = Array.from({ length: 2500 }, () => buildMeasurement());
    const phone = await createBackupHarness({ measurements });
    const counts = [];
    await phone.createBackupText((progress) => counts.push(progress.completedCount));
    expect(counts).toEqual([0, 1000, 2000]);
  });

  test('creates no file if the diary cannot be read', async () => {
    const phone = await createBackupHarness();
    jest.spyOn(phone.database, 'selectRows').mockRejectedValue(new Error('I/O error'));
    await expect(phone.createBackupText()).rejects.toThrow('I/O error');
    expect(phone.documentPicker.textByName.size).toBe(0);
  });
});

describe('isReminderDue', () => {
  test.each([
    ['an empty diary', [], null, false],
    ['an entry of 29 days', [buildMeasurementOfAge(29)], null, false],
    ['an entry of 30 days', [buildMeasurementOfAge(30)], null, true],
    ['an entry backdated today', [buildMeasurementOfAge(90, 0)], null, false],
    ['an entry backdated to before the backup', [buildMeasurementOfAge(90, 40)], 80, true],
    [
      'an old edit after the backup',
      [{ ...buildMeasurementOfAge(90), updatedAt: NOW_EPOCH_MS - 40 * DAY_MS }],
      80,
      true,
    ],
    ['an old backup of every entry', [buildMeasurementOfAge(90)], 80, false],
    ['a recent entry after an old backup', [buildMeasurementOfAge(2)], 80, false],
    ['an old entry after the backup', [buildMeasurementOfAge(40)], 80, true],
  ])('with %s', async (_, measurements, backupAgeDays, expected) => {
    const { backups, settings } = await createBackupHarness({ measurements });
    settings.updateSettings({
      lastBackupAt: backupAgeDays && NOW_EPOCH_MS - backupAgeDays * DAY_MS,
    });
    expect(await backups.isReminderDue()).toBe(expected);
  });

  test.each([
    [29, false],
    [30, true],
  ])('%i days after a dismissal is %s', async (dayCount, expected) => {
    const { backups, clock } = await createBackupHarness({
      measurements: [buildMeasurementOfAge(40)],
    });
    backups.dismissReminder();
    clock.nowEpochMs += dayCount * DAY_MS;
    expect(await backups.isReminderDue()).toBe(expected);
  });
});
