import Bell from 'lucide-react-native/icons/bell';
import Hand from 'lucide-react-native/icons/hand';
import type { ReactNode } from 'react';
import { Card, CardHeader } from '@/components/Card';
import { getAlarmTitle } from '@/domain/alarms/alarm';
import { getTakenLocalMs, type Measurement } from '@/domain/measurements/measurement';
import { formatDayAndTime } from '@/domain/time/timeFormat';
import { useDiaryQuery } from '@/hooks/useDiaryQuery';
import { useLocalTime } from '@/hooks/useLocalTime';
import { useServices } from '@/hooks/useServices';

export function OriginCard({ measurement }: { measurement: Measurement }): ReactNode {
  const { trigger, alarmId, promptedAt, utcOffsetMinutes } = measurement;
  const localTime = useLocalTime();
  const { data: alarms } = useDiaryQuery(['alarms'], useServices().alarms.listAlarms);
  if (trigger === 'manual') {
    return (
      <Card>
        <CardHeader icon={Hand} title="Recorded by hand" caption="Not prompted by an alarm" />
      </Card>
    );
  }

  const alarm = alarms?.find(({ id }) => id === alarmId);
  const fallbackTitle = alarmId === null ? 'a deleted alarm' : 'an alarm';
  const caption =
    promptedAt === null
      ? undefined
      : formatDayAndTime(getTakenLocalMs({ takenAt: promptedAt, utcOffsetMinutes }), localTime);
  return (
    <Card>
      <CardHeader
        icon={Bell}
        title={`Prompted by ${alarm ? `“${getAlarmTitle(alarm)}”` : fallbackTitle}`}
        caption={caption}
      />
    </Card>
  );
}
