import BellOff from 'lucide-react-native/icons/bell-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { AlarmWithStatus } from '../hooks/useAlarmStatuses';
import { Notice } from '@/components/Notice';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useServices } from '@/hooks/useServices';

/** Explains why enabled alarms will not fire, with the action that fixes it. */
export function SchedulerNotice({
  alarmStatuses,
}: {
  alarmStatuses: AlarmWithStatus[];
}): ReactNode {
  const { scheduler } = useServices();
  const { fixLabel, fixPermission } = useNotificationPermission();
  const hasSyncFailed = useStore(scheduler.store, (state) => state.hasSyncFailed);
  const statusTypes = alarmStatuses.map(({ status }) => status.type);

  if (statusTypes.includes('notNotifying')) {
    return (
      <Notice
        icon={BellOff}
        hue="warning"
        title="Notifications are off"
        message="Your alarms are saved, but they can’t ring until you allow notifications."
        action={{ label: fixLabel, onPress: fixPermission }}
      />
    );
  }
  if (statusTypes.includes('notScheduled') || hasSyncFailed) {
    return (
      <Notice
        icon={TriangleAlert}
        hue="danger"
        title="Alarms may not ring as set"
        message="Your phone didn’t accept the latest schedule. Tidemark tries again each time you open it."
        action={{ label: 'Try again now', onPress: () => void scheduler.syncNotifications() }}
      />
    );
  }
  return null;
}
