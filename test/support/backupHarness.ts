import { insertDiary } from '../../dev/sample/insertDiary';
import type { Diary } from '../../dev/sample/sampleDiary';
import { selectAlarms } from '@/database/alarm.repository';
import { selectMeasurementPage } from '@/database/measurement.repository';
import { EMPTY_SCHEDULER_STATE } from '@/domain/alarms/alarm';
import { formatAlarmRecord, formatBackup, formatMeasurementRecord } from '@/domain/backup/backup';
import { createBackupService } from '@/services/backup.service';
import { createSchedulerService } from '@/services/scheduler.service';
import { createServiceContext } from '@/services/serviceContext';
import { createFakeAdapters } from '@test/fakes/adapters';

const BACKUP_EPOCH_MS = Date.parse('2027-01-10T20:15:00+01:00');

const ignoreProgress = () => undefined;

export function buildBackupText({ alarms = [], measurements = [] }: Partial<Diary>) {
  return formatBackup(
    BACKUP_EPOCH_MS,
    alarms.map(formatAlarmRecord),
    measurements.map(formatMeasurementRecord),
  );
}

/** The backup service on a fake phone that holds `alarms` and `measurements`. */
export async function createBackupHarness(
  { alarms = [], measurements = [] }: Partial<Diary> = {},
  options = {},
) {
  const adapters = await createFakeAdapters(options);
  const { documentPicker, notifier } = adapters;
  notifier.permission = 'granted';
  const context = await createServiceContext(adapters);
  const scheduler = createSchedulerService(context);
  const backups = createBackupService(context, scheduler);
  await insertDiary(context.connection, { alarms, measurements });

  function previewText(text: string) {
    documentPicker.offerFile(text);
    return backups.previewRestore(ignoreProgress);
  }

  return {
    ...adapters,
    ...context,
    backups,
    scheduler,
    previewText,

    /** Returns the text of the new file. */
    async createBackupText(onProgress = ignoreProgress) {
      await backups.createBackup(onProgress);
      return [...documentPicker.textByName.values()].at(-1) ?? '';
    },

    /** Waits for the sync that follows. */
    async restoreText(text: string, enabledById = new Map()) {
      const preview = await previewText(text);
      if (preview === null) throw new Error('previewRestore resolved to null for an offered file');
      await backups.restoreBackup(preview.backup, enabledById, ignoreProgress);
      await scheduler.syncNotifications();
    },

    /** Oldest first, with the scheduler's fields cleared. */
    readDiary: () =>
      context.connection.runQuery(async (database) => {
        const request = { filter: {}, order: 'oldestFirst', cursor: null, rowCount: -1 } as const;
        const storedAlarms = await selectAlarms(database);
        return {
          alarms: storedAlarms.map((alarm) => ({ ...alarm, ...EMPTY_SCHEDULER_STATE })),
          measurements: (await selectMeasurementPage(database, request)).measurements,
        };
      }),
  };
}
