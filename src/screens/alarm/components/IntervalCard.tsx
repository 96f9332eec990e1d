import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import type { AlarmFormProps } from '../alarmForm';
import { Card, CardHeader } from '@/components/Card';
import { FieldError } from '@/components/FieldError';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Stepper } from '@/components/Stepper';
import { Input } from '@/components/TextField';
import { parseWholeNumber } from '@/domain/text/wholeNumber';

const UNIT_OPTIONS = [
  { value: 'min', label: 'Minutes' },
  { value: 'hour', label: 'Hours' },
  { value: 'day', label: 'Days' },
  { value: 'week', label: 'Weeks' },
] as const;

export function IntervalCard({
  form,
  onChange,
  error,
}: AlarmFormProps & { error: string | null }): ReactNode {
  const intervalValue = parseWholeNumber(form.intervalText) || 0;
  return (
    <Card>
      <CardHeader icon={Repeat} title="Repeat every" />
      <Stepper
        quantityName="interval"
        isAtMin={intervalValue <= 1}
        onStep={(direction) => onChange({ intervalText: String(intervalValue + direction) })}
      >
        <Input
          aria-label="Interval"
          keyboardType="number-pad"
          selectTextOnFocus
          maxFontSizeMultiplier={1.3}
          value={form.intervalText}
          isInvalid={error !== null}
          onChangeText={(intervalText) => onChange({ intervalText })}
          className="w-32 py-2 text-center font-bold text-[26px] tabular-nums"
        />
      </Stepper>
      <SegmentedControl
        label="Interval unit"
        options={UNIT_OPTIONS}
        value={form.intervalUnit}
        onChange={(intervalUnit) => onChange({ intervalUnit })}
      />
      <FieldError message={error} />
    </Card>
  );
}
