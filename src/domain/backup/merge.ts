import type { BackupAlarm } from './backup';
import { MAX_ENABLED_ALARM_COUNT } from '@/domain/alarms/alarm';
import { findNextOccurrence, type TimeOptions } from '@/domain/alarms/recurrence';
import type { Measurement } from '@/domain/measurements/measurement';

/** The records that a restore writes. */
export interface Changes<Item> {
  added: Item[];
  updated: Item[];
}

export interface AlarmChanges extends Changes<BackupAlarm> {
  /** The number of enabled alarms in the diary after the changes. */
  enabledCount: number;
  /** The number of alarms that are written disabled because of MAX_ENABLED_ALARM_COUNT. */
  overLimitCount: number;
}

interface AlarmMergeOptions {
  time: TimeOptions;
  /** The user's choices, which replace `enabled` on added alarms. */
  enabledById: ReadonlyMap<string, boolean>;
}

/** An alarm that is enabled in the diary is never disabled to make room for another. */
export function mergeAlarms(
  storedAlarms: BackupAlarm[],
  backupAlarms: BackupAlarm[],
  { time, enabledById }: AlarmMergeOptions,
): AlarmChanges {
  const storedById = new Map(storedAlarms.map((alarm) => [alarm.id, alarm]));
  const newAlarms = backupAlarms
    .filter(({ id }) => !storedById.has(id))
    .map((alarm) => ({ ...alarm, enabled: enabledById.get(alarm.id) ?? alarm.enabled }));
  const laterAlarms = backupAlarms.filter(
    ({ id, updatedAt }) => updatedAt > (storedById.get(id)?.updatedAt ?? Infinity),
  );

  const enabledIds = new Set(storedAlarms.filter(({ enabled }) => enabled).map(({ id }) => id));
  const requestedIds: string[] = [];
  for (const alarm of [...laterAlarms, ...newAlarms]) {
    if (alarm.enabled && findNextOccurrence(alarm, time) !== null) requestedIds.push(alarm.id);
    else enabledIds.delete(alarm.id);
  }
  for (const id of requestedIds) {
    if (enabledIds.size < MAX_ENABLED_ALARM_COUNT) enabledIds.add(id);
  }

  const applyLimit = (alarm: BackupAlarm): BackupAlarm => ({
    ...alarm,
    enabled: enabledIds.has(alarm.id),
  });
  return {
    added: newAlarms.map(applyLimit),
    updated: laterAlarms.map(applyLimit),
    enabledCount: enabledIds.size,
    overLimitCount: requestedIds.filter((id) => !enabledIds.has(id)).length,
  };
}

/** `alarmIds` holds the ids of the alarms that exist after the restore. */
export function mergeMeasurements(
  storedMeasurements: Measurement[],
  backupMeasurements: Measurement[],
  alarmIds: ReadonlySet<string>,
): Changes<Measurement> {
  const storedById = new Map(storedMeasurements.map((stored) => [stored.id, stored]));
  const changes: Changes<Measurement> = { added: [], updated: [] };
  for (const incoming of backupMeasurements) {
    const stored = storedById.get(incoming.id);
    const isLinked = incoming.alarmId !== null && alarmIds.has(incoming.alarmId);
    // Deleting an alarm clears alarmId and leaves updatedAt alone, so either copy may hold the link.
    const alarmId = stored?.alarmId ?? (isLinked ? incoming.alarmId : null);
    if (stored === undefined) changes.added.push({ ...incoming, alarmId });
    else if (incoming.updatedAt > stored.updatedAt) changes.updated.push({ ...incoming, alarmId });
    else if (alarmId !== stored.alarmId) changes.updated.push({ ...stored, alarmId });
  }
  return changes;
}
