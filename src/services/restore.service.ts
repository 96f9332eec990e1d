import { forEachBatch, reportProgress, type ProgressListener } from './backupProgress';
import type { SchedulerService } from './scheduler.service';
import type { ServiceContext } from './serviceContext';
import { selectAlarms, upsertAlarms } from '@/database/alarm.repository';
import { countAllMeasurements } from '@/database/backup.repository';
import { selectMeasurementsById, upsertMeasurements } from '@/database/measurement.repository';
import { EMPTY_SCHEDULER_STATE, type Alarm } from '@/domain/alarms/alarm';
import type { TimeOptions } from '@/domain/alarms/recurrence';
import type { Backup, BackupAlarm } from '@/domain/backup/backup';
import {
  mergeAlarms,
  mergeMeasurements,
  type AlarmChanges,
  type Changes,
} from '@/domain/backup/merge';
import {
  assertBackupSize,
  createAlarmParser,
  createMeasurementParser,
  parseBackupDocument,
} from '@/domain/backup/parseBackup';
import type { Measurement } from '@/domain/measurements/measurement';
import { readTime } from '@/platform/clock';
import type { Database } from '@/platform/database';
import type { PickedFile } from '@/platform/documentPicker';

export interface RestorePreview {
  backup: Backup;
  alarms: AlarmChanges;
  addedMeasurementCount: number;
  updatedMeasurementCount: number;
}

export interface RestoreService {
  /**
   * Asks for a file, validates all of it and compares it with the diary. Writes nothing. Resolves
   * to null if the user cancels, and rejects with a ValidationError if the file is refused.
   */
  previewRestore(onProgress: ProgressListener): Promise<RestorePreview | null>;
  /** Merges in one transaction. `enabledById` replaces `enabled` on the added alarms. */
  restoreBackup(
    backup: Backup,
    enabledById: ReadonlyMap<string, boolean>,
    onProgress: ProgressListener,
  ): Promise<AlarmChanges>;
}

async function readBackup(
  file: PickedFile,
  time: TimeOptions,
  onProgress: ProgressListener,
): Promise<Backup> {
  assertBackupSize(file.byteCount);
  await reportProgress(onProgress, { stage: 'checking', completedCount: 0, totalCount: 0 });
  const json = parseBackupDocument(await file.readText());
  const alarms = json.alarms.map(createAlarmParser(time));
  const parseMeasurement = createMeasurementParser();
  const measurements: Measurement[] = [];
  await forEachBatch(json.measurements, { stage: 'checking', onProgress }, (batch, startIndex) => {
    measurements.push(
      ...batch.map((record, index) => parseMeasurement(record, startIndex + index)),
    );
  });
  return { createdAt: json.createdAt, alarms, measurements };
}

async function findMeasurementChanges(
  database: Database,
  batch: Measurement[],
  alarms: BackupAlarm[],
): Promise<Changes<Measurement>> {
  const ids = batch.map(({ id }) => id);
  const alarmIds = new Set(alarms.map(({ id }) => id));
  return mergeMeasurements(await selectMeasurementsById(database, ids), batch, alarmIds);
}

/** As after an edit, no occurrence or notification before `nowEpochMs` becomes a pending prompt. */
function toRestoredAlarm(alarm: BackupAlarm, nowEpochMs: number): Alarm {
  return { ...alarm, ...EMPTY_SCHEDULER_STATE, promptsRecordedUntil: nowEpochMs };
}

export function createRestoreService(
  { adapters: { clock, documentPicker }, connection, dataChanges, settings }: ServiceContext,
  scheduler: SchedulerService,
): RestoreService {
  return {
    async previewRestore(onProgress) {
      const file = await documentPicker.pickFile();
      if (file === null) return null;
      const time = readTime(clock);
      const backup = await readBackup(file, time, onProgress);
      const storedAlarms = await connection.runQuery(selectAlarms);
      const alarms = mergeAlarms(storedAlarms, backup.alarms, { time, enabledById: new Map() });
      const preview = { backup, alarms, addedMeasurementCount: 0, updatedMeasurementCount: 0 };
      await forEachBatch(backup.measurements, { stage: 'comparing', onProgress }, async (batch) => {
        const { added, updated } = await connection.runQuery((database) =>
          findMeasurementChanges(database, batch, [...storedAlarms, ...alarms.added]),
        );
        preview.addedMeasurementCount += added.length;
        preview.updatedMeasurementCount += updated.length;
      });
      return preview;
    },

    async restoreBackup(backup, enabledById, onProgress) {
      // The merge is computed again, as the diary may have changed since the preview.
      const { alarms, wasEmpty } = await connection.runTransaction(async (database) => {
        const time = readTime(clock);
        const storedCount = await countAllMeasurements(database);
        const storedAlarms = await selectAlarms(database);
        const changes = mergeAlarms(storedAlarms, backup.alarms, { time, enabledById });
        await upsertAlarms(
          database,
          [...changes.added, ...changes.updated].map((alarm) =>
            toRestoredAlarm(alarm, time.nowEpochMs),
          ),
        );
        const allAlarms = [...storedAlarms, ...changes.added];
        const options = { stage: 'restoring', onProgress } as const;
        await forEachBatch(backup.measurements, options, async (batch) => {
          const { added, updated } = await findMeasurementChanges(database, batch, allAlarms);
          await upsertMeasurements(database, [...added, ...updated]);
        });
        return { alarms: changes, wasEmpty: storedCount === 0 };
      });
      // Every measurement now comes from this file, so it is the diary's last backup.
      if (wasEmpty && settings.getSettings().lastBackupAt === null) {
        settings.updateSettings({
          lastBackupAt: Math.min(backup.createdAt, clock.getNowEpochMs()),
        });
      }
      dataChanges.emit('alarms');
      dataChanges.emit('measurements');
      void scheduler.syncNotifications();
      return alarms;
    },
  };
}
