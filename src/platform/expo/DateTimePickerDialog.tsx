import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import type { DateTimePickerProps } from '../dateTimePicker';

/** Android's system dialog. Its accent colour comes from plugins/withAndroidTheme.ts. */
export function DateTimePickerDialog(props: DateTimePickerProps): null {
  // Opening an open dialog resets its selection, so only the initial values are used.
  const [{ mode, localMs, uses24HourClock }] = useState(props);
  const confirmSelection = useEffectEvent(props.onConfirm);
  const cancelSelection = useEffectEvent(props.onCancel);

  useEffect(() => {
    let isOpen = true;
    function closeDialog(callback: () => void): void {
      if (!isOpen) return;
      isOpen = false;
      callback();
    }
    DateTimePickerAndroid.open({
      mode,
      value: new Date(localMs),
      timeZoneName: 'UTC',
      is24Hour: uses24HourClock,
      onValueChange: (_event, date) => closeDialog(() => confirmSelection(date.getTime())),
      onDismiss: () => closeDialog(() => cancelSelection()),
      onError: () => closeDialog(() => cancelSelection()),
    });
    // dismiss rejects only if the activity, and therefore the dialog, is already destroyed.
    return () => closeDialog(() => void DateTimePickerAndroid.dismiss(mode).catch(() => undefined));
  }, [mode, localMs, uses24HourClock]);

  return null;
}
