import { upsertAlarms } from '@/database/alarm.repository';
import type { Connection } from '@/database/connection';
import { upsertMeasurements } from '@/database/measurement.repository';
import type { Diary } from './sampleDiary';

export function insertDiary(connection: Connection, diary: Diary): Promise<void> {
  return connection.runTransaction(async (database) => {
    await upsertAlarms(database, diary.alarms);
    await upsertMeasurements(database, diary.measurements);
  });
}
