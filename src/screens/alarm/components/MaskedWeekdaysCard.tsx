import { cn } from 'heroui-native/utils';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { AlarmFormProps } from '../alarmForm';
import { Card, CardHeader } from '@/components/Card';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { listWeekdays } from '@/domain/time/localTime';
import { formatWeekday } from '@/domain/time/timeFormat';
import { useLocalTime } from '@/hooks/useLocalTime';
import { toggleItem } from '@/lib/toggleItem';

export function MaskedWeekdaysCard({ form, onChange }: AlarmFormProps): ReactNode {
  const { firstWeekday } = useLocalTime();
  const { maskedWeekdays } = form;
  return (
    <Card>
      <CardHeader icon={CalendarOff} title="Quiet days" caption="Tap the days it shouldn’t ring" />
      {/* Below 360 pt, seven 44 pt targets do not fit in one row. */}
      <View className="-mx-1.5 flex-row flex-wrap">
        {listWeekdays(firstWeekday).map((weekday) => {
          const isMasked = maskedWeekdays.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-checked={isMasked}
              aria-label={`Quiet on ${formatWeekday(weekday, 'long')}`}
              onPress={() =>
                onChange({ maskedWeekdays: toggleItem(listWeekdays(0), maskedWeekdays, weekday) })
              }
              className="w-1/4 p-0.5 xs:w-11 xs:grow"
            >
              <View
                className={cn(
                  'h-11 items-center justify-center rounded-2xl',
                  isMasked ? 'bg-accent' : 'bg-surface-secondary',
                )}
              >
                <Text
                  maxFontSizeMultiplier={1.3}
                  className={cn(
                    'font-medium text-[13px]',
                    isMasked && 'text-accent-foreground line-through',
                  )}
                >
                  {formatWeekday(weekday)}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}
