import { useStore } from 'zustand';
import type { Alarm } from '@/domain/alarms/alarm';
import { getAlarmStatus, type AlarmStatus } from '@/domain/alarms/alarmStatus';
import { useLocalTime } from '@/hooks/useLocalTime';
import { useServices, useSettings } from '@/hooks/useServices';

export interface AlarmWithStatus {
  alarm: Alarm;
  status: AlarmStatus;
}

export function useAlarmStatuses(alarms: Alarm[]): AlarmWithStatus[] {
  const { nowEpochMs, timeZone } = useLocalTime();
  const { notificationsGranted } = useSettings();
  const permission = useStore(useServices().scheduler.store, (state) => state.permission);
  const isPermissionGranted = permission === null ? notificationsGranted : permission === 'granted';
  return alarms.map((alarm) => ({
    alarm,
    status: getAlarmStatus(alarm, { nowEpochMs, timeZone, isPermissionGranted }),
  }));
}
