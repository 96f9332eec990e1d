import Bell from 'lucide-react-native/icons/bell';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { IntervalCard } from './components/IntervalCard';
import { MaskedHoursCard } from './components/MaskedHoursCard';
import { MaskedWeekdaysCard } from './components/MaskedWeekdaysCard';
import { PreviewCard } from './components/PreviewCard';
import { ScalesCard } from './components/ScalesCard';
import { StartCard } from './components/StartCard';
import { useAlarmEditor } from './hooks/useAlarmEditor';
import { Button } from '@/components/Button';
import { Card, CardHeader } from '@/components/Card';
import { TextField } from '@/components/TextField';
import { Toggle } from '@/components/Toggle';
import { StackLayout } from '@/layouts/Stack.layout';
import type { StackScreenProps } from '@/navigation/routes';

export function AlarmEditorScreen({ route }: StackScreenProps<'AlarmEditor'>): ReactNode {
  const { alarm } = route.params;
  const { form, onChange, settings, errors, refusalCount, saveAlarm, confirmDelete } =
    useAlarmEditor(alarm);
  const formProps = { form, onChange };
  return (
    <StackLayout
      title={alarm === null ? 'New alarm' : 'Edit alarm'}
      scrollKey={refusalCount}
      footer={<Button label="Save" onPress={saveAlarm} className="grow" />}
    >
      <Card>
        <TextField
          label="Name (optional)"
          placeholder="Morning check-in"
          returnKeyType="done"
          value={form.nameText}
          error={errors.name}
          onChangeText={(nameText) => onChange({ nameText })}
        />
      </Card>
      <ScalesCard {...formProps} error={errors.scaleTypes} />
      <IntervalCard {...formProps} error={errors.interval} />
      <StartCard {...formProps} />
      <MaskedWeekdaysCard {...formProps} />
      <MaskedHoursCard {...formProps} />
      <PreviewCard schedule={settings} errors={errors} />
      <Card>
        <CardHeader icon={Bell} title="Alarm on" caption="Switch it off to pause it">
          <Toggle
            label="Alarm on"
            isOn={form.enabled}
            onChange={(enabled) => onChange({ enabled })}
          />
        </CardHeader>
      </Card>
      {alarm !== null && (
        <Button
          label="Delete alarm"
          icon={Trash}
          variant="danger"
          className="mt-4"
          onPress={() => void confirmDelete(alarm)}
        />
      )}
    </StackLayout>
  );
}
