import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { AlarmFormProps } from '../alarmForm';
import { Card, CardHeader } from '@/components/Card';
import { PickerButton } from '@/components/PickerButton';
import { parseLocalDateTime, toLocalDateTime, type LocalMs } from '@/domain/time/localTime';

export function StartCard({ form, onChange }: AlarmFormProps): ReactNode {
  const pickerProps = {
    localMs: parseLocalDateTime(form.startAt),
    onChange: (localMs: LocalMs) => onChange({ startAt: toLocalDateTime(localMs) }),
  };
  return (
    <Card>
      <CardHeader icon={Flag} title="Start" caption="Repeats count from this time" />
      <View className="flex-row flex-wrap gap-2">
        <PickerButton mode="date" label="Start date" {...pickerProps} />
        <PickerButton mode="time" label="Start time" {...pickerProps} />
      </View>
    </Card>
  );
}
