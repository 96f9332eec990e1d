import CalendarRange from 'lucide-react-native/icons/calendar-range';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, CardHeader } from '@/components/Card';
import { FieldError } from '@/components/FieldError';
import { PickerButton } from '@/components/PickerButton';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import {
  findDayRangeError,
  resolveDayRange,
  type RangeChoice,
  type RangePreset,
} from '@/domain/export/exportRange';
import { DAY_MS } from '@/domain/time/duration';
import { getEpochDay } from '@/domain/time/localTime';
import { useLocalTime } from '@/hooks/useLocalTime';

const PRESET_OPTIONS: { value: RangePreset; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'last7Days', label: '7 days' },
  { value: 'last30Days', label: '30 days' },
  { value: 'custom', label: 'Custom' },
];

const PRESET_CAPTIONS: Record<RangePreset, string> = {
  all: 'Your whole diary',
  last7Days: 'Last 7 days, including today',
  last30Days: 'Last 30 days, including today',
  custom: 'Both days are included',
};

const DATE_FIELDS = [
  { field: 'firstDay', label: 'Start date' },
  { field: 'lastDay', label: 'End date' },
] as const;

interface DateRangeCardProps {
  choice: RangeChoice;
  onChange: (choice: RangeChoice) => void;
}

export function DateRangeCard({ choice, onChange }: DateRangeCardProps): ReactNode {
  const dayRange = resolveDayRange(choice, useLocalTime().today);
  return (
    <Card>
      <CardHeader icon={CalendarRange} title="Dates" caption={PRESET_CAPTIONS[choice.preset]} />
      <SegmentedControl
        label="Dates"
        options={PRESET_OPTIONS}
        value={choice.preset}
        onChange={(preset) => onChange({ ...choice, preset })}
      />
      {choice.preset === 'custom' && dayRange !== undefined && (
        <View className="flex-row flex-wrap gap-2">
          {DATE_FIELDS.map(({ field, label }) => (
            <View key={field} className="max-w-full grow gap-1">
              <Text variant="caption" className="font-medium">
                {label}
              </Text>
              <PickerButton
                mode="date"
                label={label}
                localMs={dayRange[field] * DAY_MS}
                onChange={(localMs) =>
                  onChange({
                    ...choice,
                    customRange: { ...dayRange, [field]: getEpochDay(localMs) },
                  })
                }
              />
            </View>
          ))}
        </View>
      )}
      <FieldError message={findDayRangeError(dayRange)} />
    </Card>
  );
}
