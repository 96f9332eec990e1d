import type { ReactNode } from 'react';
import { TextInput } from 'react-native';
import { parseLocalDateTime, toLocalDateTime } from '@/domain/time/localTime';
import type { DateTimePickerProps } from '@/platform/dateTimePicker';

/** A text field that holds "2027-01-11" or "08:30", and confirms on each change. */
export function FakeDateTimePicker({ mode, localMs, onConfirm }: DateTimePickerProps): ReactNode {
  const [date, time] = toLocalDateTime(localMs).split('T');
  return (
    <TextInput
      aria-label="Picker"
      value={mode === 'date' ? date : time}
      onChangeText={(text) =>
        onConfirm(parseLocalDateTime(mode === 'date' ? `${text}T${time}` : `${date}T${text}`))
      }
    />
  );
}
