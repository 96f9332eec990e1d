import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FieldError } from '@/components/FieldError';
import { PickerButton } from '@/components/PickerButton';
import { FieldLabel } from '@/components/TextField';
import { getTakenLocalMs, moveTakenTime, type TakenTime } from '@/domain/measurements/measurement';
import type { LocalMs } from '@/domain/time/localTime';
import { useLocalTime } from '@/hooks/useLocalTime';

interface TakenTimeFieldProps {
  takenTime: TakenTime;
  error: string | null;
  onChange: (takenTime: TakenTime) => void;
}

export function TakenTimeField({ takenTime, error, onChange }: TakenTimeFieldProps): ReactNode {
  const { timeZone } = useLocalTime();
  const pickerProps = {
    localMs: getTakenLocalMs(takenTime),
    onChange: (localMs: LocalMs) => onChange(moveTakenTime(takenTime, localMs, timeZone)),
  };
  return (
    <View className="gap-1.5">
      <FieldLabel>When</FieldLabel>
      <View className="flex-row flex-wrap gap-2">
        <PickerButton mode="date" label="Date" {...pickerProps} />
        <PickerButton mode="time" label="Time" {...pickerProps} />
      </View>
      <FieldError message={error} />
    </View>
  );
}
