import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { OriginCard } from './components/OriginCard';
import { Button } from '@/components/Button';
import { useShowDialog } from '@/components/DialogProvider';
import { IconBadge } from '@/components/Icon';
import { NoteField } from '@/components/inputs/NoteField';
import { ScaleInput } from '@/components/inputs/ScaleInput';
import { TakenTimeField } from '@/components/inputs/TakenTimeField';
import { SCALE_APPEARANCE } from '@/components/scales/scaleAppearance';
import { findFutureTimeError, getTakenLocalMs } from '@/domain/measurements/measurement';
import { parsePage, replaceDraft, type Answer } from '@/domain/measurements/session';
import { SCALES, toDraft } from '@/domain/scales/scales';
import { formatDayAndTime } from '@/domain/time/timeFormat';
import { useAction } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useLeaveGuard';
import { useLocalTime } from '@/hooks/useLocalTime';
import { useServices } from '@/hooks/useServices';
import { useShowToast } from '@/hooks/useShowToast';
import { StackLayout } from '@/layouts/Stack.layout';
import type { StackScreenProps } from '@/navigation/routes';

export function MeasurementDetailScreen({
  route,
}: StackScreenProps<'MeasurementDetail'>): ReactNode {
  const { measurement } = route.params;
  const { value, note, takenAt, utcOffsetMinutes } = measurement;
  const { measurements, adapters } = useServices();
  const localTime = useLocalTime();
  const showDialog = useShowDialog();
  const showToast = useShowToast();

  const storedForm = { draft: toDraft(value), note, takenTime: { takenAt, utcOffsetMinutes } };
  const [form, setForm] = useState(storedForm);
  const hasChanges = JSON.stringify(form) !== JSON.stringify(storedForm);
  const closeEditor = useDiscardGuard(hasChanges);
  const answer = parsePage(form);
  const timeError =
    form.takenTime.takenAt === takenAt
      ? null
      : findFutureTimeError(form.takenTime.takenAt, adapters.clock.getNowEpochMs());

  const save = useAction(
    async (editedAnswer: Answer) => {
      await measurements.updateMeasurement(measurement, { ...editedAnswer, ...form.takenTime });
      closeEditor();
      showToast('success', 'Changes saved');
    },
    'Your changes couldn’t be saved. They are still here, so please try again.',
    { isOnce: true },
  );

  const deleteMeasurement = useAction(async () => {
    const choice = await showDialog({
      title: 'Delete this entry?',
      message: 'This can’t be undone.',
      actions: [{ id: 'delete', label: 'Delete', variant: 'danger' }],
      cancelLabel: 'Keep entry',
    });
    if (choice === null) return;
    await measurements.deleteMeasurement(measurement.id);
    closeEditor();
    showToast('success', 'Entry deleted');
  }, 'The entry couldn’t be deleted. Please try again.');

  return (
    <StackLayout
      title={SCALES[value.scaleType].label}
      caption={formatDayAndTime(getTakenLocalMs(measurement), localTime)}
      headerAccessory={<IconBadge {...SCALE_APPEARANCE[value.scaleType]} size={44} />}
      footer={
        <Button
          label="Save"
          isDisabled={!hasChanges || answer === null || timeError !== null}
          onPress={() => answer && save.run(answer)}
          className="grow"
        />
      }
    >
      <View className="gap-4">
        <ScaleInput
          draft={form.draft}
          // A measurement moved to a later time must not be compared with its own stored row.
          takenAt={takenAt}
          onChange={(draft) => setForm({ ...form, ...replaceDraft(form, draft) })}
        />
        <NoteField note={form.note} onChange={(text) => setForm({ ...form, note: text })} />
        <TakenTimeField
          takenTime={form.takenTime}
          error={timeError}
          onChange={(takenTime) => setForm({ ...form, takenTime })}
        />
        <OriginCard measurement={measurement} />
        <Button
          label="Delete entry"
          icon={Trash}
          variant="danger"
          className="mt-4"
          onPress={deleteMeasurement.run}
        />
      </View>
    </StackLayout>
  );
}
