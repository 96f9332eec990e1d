import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DayStrip } from './DayStrip';
import { Card, CardHeader } from '@/components/Card';
import { FieldError } from '@/components/FieldError';
import { Text } from '@/components/Text';
import type { AlarmErrors } from '@/domain/alarms/alarmValidation';
import { describeSchedule } from '@/domain/alarms/describeSchedule';
import { listOccurrences, type Schedule } from '@/domain/alarms/recurrence';
import { getEpochDay } from '@/domain/time/localTime';
import { formatDay, formatTime } from '@/domain/time/timeFormat';
import { toLocalMs } from '@/domain/time/timeZone';
import { useLocalTime } from '@/hooks/useLocalTime';

const PREVIEW_COUNT = 5;

function UpcomingTimes({ schedule }: { schedule: Schedule }): ReactNode {
  const { nowEpochMs, timeZone, today, uses24HourClock } = useLocalTime();
  const localTimes = listOccurrences(schedule, {
    afterEpochMs: nowEpochMs,
    occurrenceCount: PREVIEW_COUNT,
    timeZone,
  }).map((epochMs) => toLocalMs(epochMs, timeZone));
  const [firstLocalMs] = localTimes;
  if (firstLocalMs === undefined) return null;
  return (
    <>
      <DayStrip schedule={schedule} epochDay={getEpochDay(firstLocalMs)} />
      <View role="list" aria-label="Next five times" className="-mb-2">
        {localTimes.map((localMs) => (
          <View
            key={localMs}
            accessible
            role="listitem"
            className="flex-row flex-wrap justify-between border-t border-separator py-2.5"
          >
            <Text className="text-muted">{formatDay(getEpochDay(localMs), today)}</Text>
            <Text variant="label" className="tabular-nums">
              {formatTime(localMs, uses24HourClock)}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}

export function PreviewCard({
  schedule,
  errors,
}: {
  schedule: Schedule;
  errors: AlarmErrors;
}): ReactNode {
  const localTime = useLocalTime();
  const hasInterval = errors.interval === null;
  return (
    <Card>
      <CardHeader
        icon={AlarmClock}
        title="Next five times"
        caption={
          hasInterval ? describeSchedule(schedule, localTime) : 'Set an interval to see them'
        }
      />
      {hasInterval && <UpcomingTimes schedule={schedule} />}
      <FieldError message={errors.mask} />
    </Card>
  );
}
