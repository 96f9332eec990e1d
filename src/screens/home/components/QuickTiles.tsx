import { useNavigation } from '@react-navigation/native';
import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconBadge } from '@/components/Icon';
import { ReadError } from '@/components/ReadError';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { SCALE_APPEARANCE } from '@/components/scales/scaleAppearance';
import type { ScaleType } from '@/domain/scales/scaleType';
import { SCALES } from '@/domain/scales/scales';
import { useFrequentScaleTypes } from '@/hooks/useFrequentScaleTypes';
import { useFrequentUnitLabels } from '@/hooks/useFrequentUnitLabels';
import { useHasLargeText } from '@/hooks/useHasLargeText';

const TILE_COUNT = 3;

function QuickTile({
  scaleType,
  unitLabel,
}: {
  scaleType: ScaleType;
  unitLabel?: string;
}): ReactNode {
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const title = unitLabel ?? SCALES[scaleType].label;
  return (
    <Touchable
      aria-label={`Record ${title}`}
      onPress={() =>
        navigation.navigate('Session', { scaleTypes: [scaleType], prompt: null, unitLabel })
      }
      className={cn(
        'items-center rounded-3xl bg-surface py-3.5 shadow-surface',
        hasLargeText ? 'w-full flex-row gap-3 px-4' : 'flex-1 gap-2 px-1.5',
      )}
    >
      <IconBadge {...SCALE_APPEARANCE[scaleType]} size={44} />
      <Text
        variant="footnote"
        numberOfLines={2}
        maxFontSizeMultiplier={hasLargeText ? 2 : 1}
        className={cn(
          'font-semibold text-foreground xs:text-[13px]',
          hasLargeText ? 'shrink' : 'text-center',
        )}
      >
        {title}
      </Text>
    </Touchable>
  );
}

/** Shortcuts to the most used scales. The units tile stands for the most used label. */
export function QuickTiles(): ReactNode {
  const scaleQuery = useFrequentScaleTypes();
  const labelQuery = useFrequentUnitLabels();
  if (scaleQuery.isError || labelQuery.isError) {
    return <ReadError title="Your shortcuts didn’t load" queries={[scaleQuery, labelQuery]} />;
  }
  const scaleTypes = scaleQuery.data ?? [];
  const unitLabel = labelQuery.data?.[0];
  if (scaleTypes.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2.5">
      {scaleTypes.slice(0, TILE_COUNT).map((scaleType) => (
        <QuickTile
          key={scaleType}
          scaleType={scaleType}
          unitLabel={scaleType === 'units' ? unitLabel : undefined}
        />
      ))}
    </View>
  );
}
