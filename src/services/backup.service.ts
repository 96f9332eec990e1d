import { BATCH_SIZE, reportProgress, type ProgressListener } from './backupProgress';
import { createRestoreService, type RestoreService } from './restore.service';
import type { SchedulerService } from './scheduler.service';
import type { ServiceContext } from './serviceContext';
import { selectAlarms } from '@/database/alarm.repository';
import { countAllMeasurements, hasMeasurementSavedBetween } from '@/database/backup.repository';
import { selectMeasurementPage } from '@/database/measurement.repository';
import {
  formatAlarmRecord,
  formatBackup,
  formatBackupFileName,
  formatMeasurementRecord,
} from '@/domain/backup/backup';
import type { MeasurementPage } from '@/domain/measurements/measurement';
import { DAY_MS } from '@/domain/time/duration';
import { toLocalMs } from '@/domain/time/timeZone';
import type { Database } from '@/platform/database';
import type { PickedDirectory } from '@/platform/documentPicker';

export interface BackupService extends RestoreService {
  /** Asks for a directory and writes a new file there. Resolves to false if the user cancels. */
  createBackup(onProgress: ProgressListener): Promise<boolean>;
  isReminderDue(): Promise<boolean>;
  dismissReminder(): void;
}

const REMINDER_INTERVAL_MS = 30 * DAY_MS;

async function serializeDiary(
  database: Database,
  createdAt: number,
  onProgress: ProgressListener,
): Promise<string> {
  const alarmRecords = (await selectAlarms(database)).map(formatAlarmRecord);
  const totalCount = await countAllMeasurements(database);
  const records: string[] = [];
  let cursor: MeasurementPage['nextCursor'] = null;
  do {
    const completedCount = records.length;
    await reportProgress(onProgress, { stage: 'backingUp', completedCount, totalCount });
    const page: MeasurementPage = await selectMeasurementPage(database, {
      filter: {},
      order: 'oldestFirst',
      cursor,
      rowCount: BATCH_SIZE,
    });
    records.push(...page.measurements.map(formatMeasurementRecord));
    cursor = page.nextCursor;
  } while (cursor !== null);
  return formatBackup(createdAt, alarmRecords, records);
}

async function writeNewFile(directory: PickedDirectory, name: string, text: string): Promise<void> {
  const file = await directory.createFile(name);
  try {
    await file.writeText(text);
  } catch (error) {
    await file.delete();
    throw error;
  }
}

export function createBackupService(
  context: ServiceContext,
  scheduler: SchedulerService,
): BackupService {
  const { connection, settings } = context;
  const { clock, documentPicker } = context.adapters;

  return {
    ...createRestoreService(context, scheduler),

    async createBackup(onProgress) {
      const directory = await documentPicker.pickDirectory();
      if (directory === null) return false;
      const createdAt = clock.getNowEpochMs();
      // One task reads every page, so that no edit moves a row between them. The file is created
      // only once its text is complete, so that an app killed while reading leaves nothing behind.
      const text = await connection.runQuery((database) =>
        serializeDiary(database, createdAt, onProgress),
      );
      const name = formatBackupFileName(toLocalMs(createdAt, clock.getTimeZone()));
      await writeNewFile(directory, name, text);
      settings.updateSettings({ lastBackupAt: createdAt });
      return true;
    },

    async isReminderDue() {
      const { lastBackupAt, backupReminderDismissedAt } = settings.getSettings();
      const dueUntil = clock.getNowEpochMs() - REMINDER_INTERVAL_MS;
      if (backupReminderDismissedAt !== null && backupReminderDismissedAt > dueUntil) return false;
      return connection.runQuery((database) =>
        hasMeasurementSavedBetween(database, lastBackupAt ?? Number.MIN_SAFE_INTEGER, dueUntil),
      );
    },

    dismissReminder: () =>
      settings.updateSettings({ backupReminderDismissedAt: clock.getNowEpochMs() }),
  };
}
