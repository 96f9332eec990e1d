import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { AlarmWithStatus } from '../hooks/useAlarmStatuses';
import { Button } from '@/components/Button';
import { HeroSurface } from '@/components/HeroSurface';
import { Text } from '@/components/Text';
import type { Alarm } from '@/domain/alarms/alarm';
import { SCALES } from '@/domain/scales/scales';
import { getEpochDay } from '@/domain/time/localTime';
import { formatDay, formatDuration, formatTime, NO_BREAK_SPACE } from '@/domain/time/timeFormat';
import { toLocalMs } from '@/domain/time/timeZone';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useLocalTime } from '@/hooks/useLocalTime';

interface NextPrompt {
  alarm: Alarm;
  fireAt: number;
}

/** Considers only the alarms that will fire. */
function findNextPrompt(alarmStatuses: AlarmWithStatus[]): NextPrompt | undefined {
  return alarmStatuses
    .flatMap(({ alarm, status }) =>
      status.type === 'scheduled' || status.type === 'limited'
        ? [{ alarm, fireAt: status.nextFireAt }]
        : [],
    )
    .sort((a, b) => a.fireAt - b.fireAt)[0];
}

function NextPromptText({ alarm, fireAt }: NextPrompt): ReactNode {
  const { nowEpochMs, timeZone, today, uses24HourClock } = useLocalTime();
  const hasLargeText = useHasLargeText();
  const localMs = toLocalMs(fireAt, timeZone);
  const subject = alarm.name ?? alarm.scaleTypes.map((type) => SCALES[type].label).join(', ');
  const countdown = `in ${formatDuration(fireAt - nowEpochMs)}`.replaceAll(' ', NO_BREAK_SPACE);
  return (
    <>
      <Text variant="caption" className="font-medium text-on-hero-muted">
        {`Next prompt · ${formatDay(getEpochDay(localMs), today)}`}
      </Text>
      <Text variant="display" maxFontSizeMultiplier={1} className="text-on-hero">
        {formatTime(localMs, uses24HourClock)}
      </Text>
      <Text numberOfLines={hasLargeText ? 6 : 3} className="font-medium text-on-hero">
        {`${subject}, ${countdown}`}
      </Text>
    </>
  );
}

export function HeroCard({ alarmStatuses }: { alarmStatuses: AlarmWithStatus[] }): ReactNode {
  const navigation = useNavigation();
  const nextPrompt = findNextPrompt(alarmStatuses);
  return (
    <HeroSurface>
      <View className="gap-5 p-5">
        <View accessible className="pr-5">
          {nextPrompt ? (
            <NextPromptText {...nextPrompt} />
          ) : (
            <>
              <Text variant="largeTitle" className="text-on-hero">
                How are you?
              </Text>
              <Text className="pt-1 text-on-hero-muted">
                It takes seconds, and stays on your phone.
              </Text>
            </>
          )}
        </View>
        <Button
          label="Measure now"
          icon={Plus}
          variant="onHero"
          className="min-h-14"
          onPress={() => navigation.navigate('MeasureNow')}
        />
      </View>
    </HeroSurface>
  );
}
