import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconBadge } from '@/components/Icon';
import { SelectionMark } from '@/components/SelectionMark';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { SCALE_APPEARANCE } from '@/components/scales/scaleAppearance';
import type { ScaleType } from '@/domain/scales/scaleType';
import { SCALES } from '@/domain/scales/scales';
import { useColor } from '@/hooks/useColor';
import { useHasLargeText } from '@/hooks/useHasLargeText';

interface ScaleTileProps {
  scaleType: ScaleType;
  isSelected: boolean;
  onPress: () => void;
}

export function ScaleTile({ scaleType, isSelected, onPress }: ScaleTileProps): ReactNode {
  const { icon, hue } = SCALE_APPEARANCE[scaleType];
  const { label, description } = SCALES[scaleType];
  const hasLargeText = useHasLargeText();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={label}
      accessibilityHint={description}
      onPress={onPress}
      className={cn(
        'grow gap-2.5 rounded-3xl border-2 bg-surface p-3 shadow-surface',
        hasLargeText ? 'basis-full' : 'basis-2/5',
      )}
      style={{ borderColor: useColor(isSelected ? hue : 'surface') }}
    >
      <View className="flex-row justify-between">
        <IconBadge icon={icon} hue={hue} />
        <SelectionMark shape="checkbox" isSelected={isSelected} hue={hue} />
      </View>
      <View>
        <Text variant="label" className="text-sm xs:text-base">
          {label}
        </Text>
        <Text variant="caption" className="text-xs xs:text-[13px]">
          {description}
        </Text>
      </View>
    </Touchable>
  );
}
