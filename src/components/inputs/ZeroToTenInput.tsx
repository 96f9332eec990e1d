import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AnswerGrid } from './AnswerGroup';
import type { InputProps } from './inputProps';
import { Text } from '@/components/Text';
import { findBand } from '@/domain/scales/band';
import { ENERGY_BANDS, NRS11_BANDS } from '@/domain/scales/ratings';
import { SCALES } from '@/domain/scales/scales';

const VARIANTS = {
  nrs11: { bands: NRS11_BANDS, anchor: '10 is the worst imaginable pain' },
  energy: { bands: ENERGY_BANDS, anchor: '10 is full of energy' },
};

const VALUES = Array.from({ length: 11 }, (_, value) => value);

/** One row of tiles for each band of the scale. */
export function ZeroToTenInput<T extends keyof typeof VARIANTS>(props: InputProps<T>): ReactNode {
  const { draft, onChange, hue } = props;
  const { bands, anchor } = VARIANTS[draft.scaleType];
  const rows = bands.map((band) =>
    VALUES.filter((value) => findBand(bands, value) === band).map((value) => ({
      value,
      label: band.label,
    })),
  );
  return (
    <View className="gap-2">
      <AnswerGrid
        label={SCALES[draft.scaleType].label}
        hue={hue}
        rows={rows}
        value={draft.value}
        onChange={(value) => onChange({ ...draft, value })}
      />
      <Text variant="footnote" className="px-1 text-right">
        {anchor}
      </Text>
    </View>
  );
}
