import type { LocalMs } from '@/domain/time/localTime';

/**
 * The picker opens when it is mounted and calls exactly one of the two callbacks. It handles
 * wall-clock time only, so the phone's time zone has no effect on it.
 */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  localMs: LocalMs;
  uses24HourClock: boolean;
  /** Receives the `localMs` prop with only its date or only its time of day replaced. */
  onConfirm: (localMs: LocalMs) => void;
  onCancel: () => void;
}
