import type { SchedulerService } from './scheduler.service';
import type { ServiceContext } from './serviceContext';
import {
  clearPendingPrompt,
  deleteAlarmRow,
  selectAlarm,
  selectAlarms,
  upsertAlarms,
} from '@/database/alarm.repository';
import {
  ALARM_LIMIT_MESSAGE,
  EMPTY_SCHEDULER_STATE,
  MAX_ENABLED_ALARM_COUNT,
  type Alarm,
  type AlarmSettings,
} from '@/domain/alarms/alarm';
import { findAlarmError } from '@/domain/alarms/alarmValidation';
import { getNextUpdatedAt } from '@/domain/updatedAt';
import { assertNoError, ValidationError } from '@/domain/validationError';
import { readTime } from '@/platform/clock';
import type { Database } from '@/platform/database';

/** A write resolves after its commit and does not wait for the sync that it starts. */
export interface AlarmService {
  listAlarms(): Promise<Alarm[]>;
  /** Creates an alarm if `alarmId` is null. */
  saveAlarm(settings: AlarmSettings, alarmId: string | null): Promise<Alarm>;
  setAlarmEnabled(id: string, enabled: boolean): Promise<void>;
  deleteAlarm(id: string): Promise<void>;
  dismissPrompt(alarmId: string, promptedAt: number): Promise<void>;
}

async function selectExistingAlarm(database: Database, id: string): Promise<Alarm> {
  const alarm = await selectAlarm(database, id);
  if (alarm === null) throw new ValidationError('This alarm no longer exists');
  return alarm;
}

async function assertCanEnable(database: Database, alarmId: string): Promise<void> {
  const alarms = await selectAlarms(database);
  const otherCount = alarms.filter(({ id, enabled }) => enabled && id !== alarmId).length;
  if (otherCount >= MAX_ENABLED_ALARM_COUNT) {
    throw new ValidationError(`${ALARM_LIMIT_MESSAGE}. Turn another alarm off first.`);
  }
}

export function createAlarmService(
  { adapters: { clock, device }, connection, dataChanges }: ServiceContext,
  scheduler: SchedulerService,
): AlarmService {
  function assertValid(settings: AlarmSettings): void {
    assertNoError(findAlarmError(settings, readTime(clock)));
  }

  async function commitChange<Result>(
    change: (database: Database) => Promise<Result>,
  ): Promise<Result> {
    const result = await connection.runTransaction(change);
    dataChanges.emit('alarms');
    void scheduler.syncNotifications();
    return result;
  }

  /** An edit discards the pending prompt, and every notification delivered before it. */
  async function writeEdit(
    database: Database,
    settings: AlarmSettings,
    stored: Alarm | null,
  ): Promise<Alarm> {
    const nowEpochMs = clock.getNowEpochMs();
    const { id, createdAt } = stored ?? { id: device.createId(), createdAt: nowEpochMs };
    if (settings.enabled) await assertCanEnable(database, id);
    const updatedAt = stored === null ? nowEpochMs : getNextUpdatedAt(stored, nowEpochMs);
    const state = { ...EMPTY_SCHEDULER_STATE, promptsRecordedUntil: nowEpochMs };
    const alarm = { ...settings, ...state, id, createdAt, updatedAt };
    await upsertAlarms(database, [alarm]);
    return alarm;
  }

  return {
    listAlarms: () => connection.runQuery(selectAlarms),
    saveAlarm: (input, alarmId) =>
      commitChange(async (database) => {
        const settings = { ...input, name: input.name?.trim() || null };
        assertValid(settings);
        const stored = alarmId === null ? null : await selectExistingAlarm(database, alarmId);
        return writeEdit(database, settings, stored);
      }),
    setAlarmEnabled: (id, enabled) =>
      commitChange(async (database) => {
        const alarm = await selectExistingAlarm(database, id);
        if (alarm.enabled === enabled) return;
        if (enabled) assertValid(alarm);
        await writeEdit(database, { ...alarm, enabled }, alarm);
      }),
    async deleteAlarm(id) {
      await commitChange((database) => deleteAlarmRow(database, id));
      dataChanges.emit('measurements');
    },
    dismissPrompt: (alarmId, promptedAt) =>
      commitChange((database) => clearPendingPrompt(database, alarmId, promptedAt)),
  };
}
