import { useState } from 'react';
import { createAlarmForm, toAlarmForm, toAlarmSettings, type AlarmFormProps } from '../alarmForm';
import { useShowDialog } from '@/components/DialogProvider';
import { getAlarmTitle, type Alarm, type AlarmSettings } from '@/domain/alarms/alarm';
import { findAlarmErrors, type AlarmErrors } from '@/domain/alarms/alarmValidation';
import { toLocalDateTime } from '@/domain/time/localTime';
import { toLocalMs } from '@/domain/time/timeZone';
import { useAction } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useLeaveGuard';
import { useLocalTime } from '@/hooks/useLocalTime';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useServices } from '@/hooks/useServices';
import { useShowToast } from '@/hooks/useShowToast';

interface AlarmEditor extends AlarmFormProps {
  settings: AlarmSettings;
  errors: AlarmErrors;
  /** How often Save was refused for an error at the top of the form. */
  refusalCount: number;
  saveAlarm: () => void;
  confirmDelete: (alarm: Alarm) => Promise<void>;
}

export function useAlarmEditor(alarm: Alarm | null): AlarmEditor {
  const { alarms } = useServices();
  const localTime = useLocalTime();
  const showDialog = useShowDialog();
  const showToast = useShowToast();
  const { askOnFirstUse } = useNotificationPermission();
  const [initialForm] = useState(() =>
    alarm === null
      ? createAlarmForm(toLocalDateTime(toLocalMs(localTime.nowEpochMs, localTime.timeZone)))
      : toAlarmForm(alarm),
  );
  const [form, setForm] = useState(initialForm);
  const [refusalCount, setRefusalCount] = useState(0);
  const settings = toAlarmSettings(form);
  const errors = findAlarmErrors(settings, localTime);
  const hasChanges = JSON.stringify(form) !== JSON.stringify(initialForm);
  const closeEditor = useDiscardGuard(hasChanges);

  const save = useAction(
    async () => {
      await alarms.saveAlarm(settings, alarm?.id ?? null);
      closeEditor();
      showToast('success', 'Alarm saved');
      if (settings.enabled) askOnFirstUse();
    },
    'The alarm couldn’t be saved. Your changes are still here, so please try again.',
    { isOnce: true },
  );

  function saveAlarm(): void {
    if (errors.name !== null || errors.scaleTypes !== null) setRefusalCount(refusalCount + 1);
    // Saving an unchanged alarm would discard its pending prompt.
    else if (alarm !== null && !hasChanges) closeEditor();
    else save.run();
  }

  const deleteAlarm = useAction(async (id: string) => {
    await alarms.deleteAlarm(id);
    closeEditor();
    showToast('success', 'Alarm deleted');
  }, 'The alarm couldn’t be deleted. Please try again.');

  async function confirmDelete(stored: Alarm): Promise<void> {
    const choice = await showDialog({
      title: `Delete “${getAlarmTitle(stored)}”?`,
      message: 'It will stop ringing. The entries you recorded with it stay in History.',
      actions: [{ id: 'delete', label: 'Delete', variant: 'danger' }],
      cancelLabel: 'Keep alarm',
    });
    if (choice === 'delete') deleteAlarm.run(stored.id);
  }

  return {
    form,
    settings,
    // A new alarm starts with no scale, which is not an error until the user tries to save.
    errors: { ...errors, scaleTypes: refusalCount > 0 ? errors.scaleTypes : null },
    onChange: (changes) => setForm((current) => ({ ...current, ...changes })),
    refusalCount,
    saveAlarm,
    confirmDelete,
  };
}
