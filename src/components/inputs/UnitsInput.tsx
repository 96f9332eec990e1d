import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AmountPicker } from './AmountPicker';
import type { InputProps } from './inputProps';
import { Chip } from '@/components/Chip';
import { ReadError } from '@/components/ReadError';
import { TextField } from '@/components/TextField';
import { findUnitLabelError, UNITS_SCALE } from '@/domain/scales/units';
import { useFrequentUnitLabels } from '@/hooks/useFrequentUnitLabels';

const MAX_SUGGESTION_COUNT = 6;

export function UnitsInput({ draft, onChange, hue }: InputProps<'units'>): ReactNode {
  const labelQuery = useFrequentUnitLabels();
  const suggestions = labelQuery.data ?? [];
  return (
    <View className="gap-4">
      <AmountPicker
        quantityName="units"
        placeholder="Choose a number"
        hue={hue}
        range={UNITS_SCALE.range}
        presets={[0, 1, 2, 3, 4]}
        stepOrigin={0}
        formatAmount={String}
        value={draft.value}
        onChange={(value) => onChange({ ...draft, value })}
      />
      <View className="gap-2">
        <TextField
          label="Of what? (optional)"
          placeholder="Coffee, wine, cigarettes…"
          returnKeyType="done"
          value={draft.unitLabel}
          error={findUnitLabelError(draft.unitLabel)}
          onChangeText={(unitLabel) => onChange({ ...draft, unitLabel })}
        />
        {labelQuery.isError && (
          <ReadError title="Your recent labels didn’t load" queries={[labelQuery]} />
        )}
        {suggestions.length > 0 && (
          <View role="radiogroup" aria-label="Recent labels" className="flex-row flex-wrap gap-2">
            {suggestions.slice(0, MAX_SUGGESTION_COUNT).map((unitLabel) => (
              <Chip
                key={unitLabel}
                role="radio"
                label={unitLabel}
                hue={hue}
                isSelected={unitLabel === draft.unitLabel.trim()}
                onPress={() => onChange({ ...draft, unitLabel })}
              />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}
