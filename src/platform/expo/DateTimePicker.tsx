import { useRef, type ReactElement } from 'react';
import { Platform } from 'react-native';
import type { DateTimePickerProps } from '../dateTimePicker';
import { DateTimePickerDialog } from './DateTimePickerDialog';
import { DateTimePickerSheet } from './DateTimePickerSheet';
import { DAY_MS } from '@/domain/time/duration';
import { getEpochDay, getTimeOfDayMs, type LocalMs } from '@/domain/time/localTime';

const PlatformPicker = Platform.OS === 'android' ? DateTimePickerDialog : DateTimePickerSheet;

/** Both platform pickers run in UTC, where an epoch timestamp has the same value as `LocalMs`. */
export function NativeDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, localMs, onConfirm, onCancel } = props;
  const hasClosedRef = useRef(false);

  function closeOnce(callback: () => void): void {
    if (hasClosedRef.current) return;
    hasClosedRef.current = true;
    callback();
  }

  function confirmSelection(selectedMs: LocalMs): void {
    const dateMs = mode === 'date' ? selectedMs : localMs;
    const timeMs = mode === 'time' ? selectedMs : localMs;
    closeOnce(() => onConfirm(getEpochDay(dateMs) * DAY_MS + getTimeOfDayMs(timeMs)));
  }

  return (
    <PlatformPicker {...props} onConfirm={confirmSelection} onCancel={() => closeOnce(onCancel)} />
  );
}
