import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '@/components/Text';
import {
  getIntervalMs,
  isHourMasked,
  listOccurrences,
  type Schedule,
} from '@/domain/alarms/recurrence';
import { DAY_MS, MINUTE_MS } from '@/domain/time/duration';
import type { EpochDay } from '@/domain/time/localTime';
import { formatDay, formatHour } from '@/domain/time/timeFormat';
import { toEpochMs, toLocalMs } from '@/domain/time/timeZone';
import { useColor } from '@/hooks/useColor';
import { useLocalTime } from '@/hooks/useLocalTime';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const MINUTES_PER_DAY = DAY_MS / MINUTE_MS;
const MARK_WIDTH_MINUTES = 12;

/** Returns the minutes after midnight at which `schedule` fires on `epochDay`. */
function listFireMinutes(schedule: Schedule, epochDay: EpochDay, timeZone: string): number[] {
  const dayStartMs = epochDay * DAY_MS;
  return listOccurrences(schedule, {
    afterEpochMs: toEpochMs(dayStartMs, timeZone) - 1,
    occurrenceCount: Math.ceil(DAY_MS / getIntervalMs(schedule)),
    timeZone,
  })
    .map((epochMs) => (toLocalMs(epochMs, timeZone) - dayStartMs) / MINUTE_MS)
    .filter((minute) => minute < MINUTES_PER_DAY);
}

function LegendItem({ label, className }: { label: string; className: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-1.5">
      <View className={cn('h-3 rounded-xs', className)} />
      <Text variant="footnote">{label}</Text>
    </View>
  );
}

/** One day of the schedule: its masked hours, and a mark at each fire time. */
export function DayStrip({
  schedule,
  epochDay,
}: {
  schedule: Schedule;
  epochDay: EpochDay;
}): ReactNode {
  const { timeZone, today, uses24HourClock } = useLocalTime();
  const marks = listFireMinutes(schedule, epochDay, timeZone).map(
    (minute) => `M${minute} 8h${MARK_WIDTH_MINUTES}v24h-${MARK_WIDTH_MINUTES}z`,
  );
  return (
    <View aria-hidden className="gap-1.5">
      <View className="flex-row flex-wrap items-center gap-x-3">
        <Text variant="footnote" className="grow text-foreground">
          {formatDay(epochDay, today)}
        </Text>
        <LegendItem label="Rings" className="w-1 bg-accent" />
        {schedule.maskFromHour !== null && (
          <LegendItem label="Quiet" className="w-3 bg-control-border/50" />
        )}
      </View>
      <View className="h-10 flex-row overflow-hidden rounded-lg bg-accent-tint">
        {HOURS.map((hour) => (
          <View
            key={hour}
            className={cn('flex-1', isHourMasked(schedule, hour) && 'bg-control-border/50')}
          />
        ))}
        <View className="absolute inset-0">
          <Svg
            width="100%"
            height="100%"
            viewBox={`0 0 ${MINUTES_PER_DAY} 40`}
            preserveAspectRatio="none"
          >
            <Path d={marks.join('')} fill={useColor('accent')} />
          </Svg>
        </View>
      </View>
      <View className="flex-row">
        {[0, 6, 12, 18].map((hour) => (
          <Text
            key={hour}
            variant="footnote"
            maxFontSizeMultiplier={1.4}
            className="flex-1 border-l border-border pl-1"
          >
            {formatHour(hour, uses24HourClock)}
          </Text>
        ))}
      </View>
    </View>
  );
}
