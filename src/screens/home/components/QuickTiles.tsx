import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconBadge } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { SCALE_APPEARANCE } from '@/components/scales/scaleAppearance';
import { SCALES } from '@/domain/scales/scales';
import { useFrequentScaleTypes } from '@/hooks/useFrequentScaleTypes';

const TILE_COUNT = 3;

/** Shortcuts to the most used scales. They are absent until the diary has an entry. */
export function QuickTiles(): ReactNode {
  const navigation = useNavigation();
  const scaleTypes = useFrequentScaleTypes() ?? [];
  if (scaleTypes.length === 0) return null;
  return (
    <View className="flex-row gap-2.5">
      {scaleTypes.slice(0, TILE_COUNT).map((scaleType) => (
        <Touchable
          key={scaleType}
          aria-label={`Record ${SCALES[scaleType].label}`}
          onPress={() => navigation.navigate('Session', { scaleTypes: [scaleType], prompt: null })}
          className="flex-1 items-center gap-2 rounded-3xl bg-surface px-1.5 py-3.5 shadow-surface"
        >
          <IconBadge {...SCALE_APPEARANCE[scaleType]} size={44} />
          <Text
            variant="footnote"
            className="text-center font-semibold text-foreground xs:text-[13px]"
          >
            {SCALES[scaleType].label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
