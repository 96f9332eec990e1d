import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { getEpochDay, toLocalDateTime, type LocalMs } from '@/domain/time/localTime';
import { formatDay, formatTime } from '@/domain/time/timeFormat';
import { useLocalTime } from '@/hooks/useLocalTime';
import { useServices } from '@/hooks/useServices';

interface PickerButtonProps {
  mode: 'date' | 'time';
  label: string;
  localMs: LocalMs;
  onChange: (localMs: LocalMs) => void;
}

/** Shows a date or a time, and opens the system's picker for it. Grows to fill its row. */
export function PickerButton({ mode, label, localMs, onChange }: PickerButtonProps): ReactNode {
  const { DateTimePicker } = useServices().adapters;
  const { today, uses24HourClock } = useLocalTime();
  const [isOpen, setIsOpen] = useState(false);
  const isDate = mode === 'date';
  const text = isDate
    ? formatDay(getEpochDay(localMs), today)
    : formatTime(localMs, uses24HourClock);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function confirmPicker(pickedMs: LocalMs): void {
    setIsOpen(false);
    if (toLocalDateTime(pickedMs) !== toLocalDateTime(localMs)) onChange(pickedMs);
  }

  return (
    <>
      <Touchable
        aria-label={`${label}: ${text}`}
        onPress={openPicker}
        className="min-h-12 max-w-full grow flex-row items-center gap-2 rounded-2xl border border-control-border bg-surface px-3.5"
      >
        <Icon icon={isDate ? Calendar : Clock} color="muted" size={18} />
        <Text className="shrink font-medium tabular-nums">{text}</Text>
      </Touchable>
      {isOpen && (
        <DateTimePicker
          mode={mode}
          title={label}
          localMs={localMs}
          uses24HourClock={uses24HourClock}
          onConfirm={confirmPicker}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
