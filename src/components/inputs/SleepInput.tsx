import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AmountPicker } from './AmountPicker';
import { AnswerGrid } from './AnswerGroup';
import { toAnswerOptions } from './answerOption';
import type { InputProps } from './inputProps';
import { FieldLabel } from '@/components/TextField';
import { formatSleepHours, SLEEP_QUALITY_LABELS, SLEEP_SCALE } from '@/domain/scales/sleep';

export function SleepInput({ draft, onChange, hue }: InputProps<'sleep'>): ReactNode {
  return (
    <View className="gap-4">
      <View className="gap-1.5">
        <FieldLabel>Quality</FieldLabel>
        <AnswerGrid
          label="Sleep quality"
          hue={hue}
          rows={[toAnswerOptions(SLEEP_QUALITY_LABELS, 1)]}
          value={draft.quality}
          onChange={(quality) => onChange({ ...draft, quality })}
        />
      </View>
      <View className="gap-1.5">
        <FieldLabel>Hours slept</FieldLabel>
        <AmountPicker
          quantityName="hours slept"
          placeholder="Choose hours"
          hue={hue}
          range={SLEEP_SCALE.range}
          presets={[5, 6, 7, 8, 9]}
          stepOrigin={7}
          formatAmount={formatSleepHours}
          amountClassName="text-3xl"
          value={draft.hours}
          onChange={(hours) => onChange({ ...draft, hours })}
        />
      </View>
    </View>
  );
}
