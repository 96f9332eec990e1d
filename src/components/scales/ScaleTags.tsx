import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SCALE_APPEARANCE } from './scaleAppearance';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { ScaleType } from '@/domain/scales/scaleType';
import { SCALES } from '@/domain/scales/scales';
import { useHue } from '@/hooks/useColor';

function ScaleTag({ scaleType }: { scaleType: ScaleType }): ReactNode {
  const { icon, hue } = SCALE_APPEARANCE[scaleType];
  const { color, tint } = useHue(hue);
  return (
    <View
      className="flex-row items-center gap-1 rounded-full px-2.5 py-1.5"
      style={{ backgroundColor: tint }}
    >
      <Icon icon={icon} color={hue} size={14} />
      <Text variant="footnote" className="font-semibold" style={{ color }}>
        {SCALES[scaleType].label}
      </Text>
    </View>
  );
}

export function ScaleTags({ scaleTypes }: { scaleTypes: ScaleType[] }): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {scaleTypes.map((scaleType) => (
        <ScaleTag key={scaleType} scaleType={scaleType} />
      ))}
    </View>
  );
}
