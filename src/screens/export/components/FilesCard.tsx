import Files from 'lucide-react-native/icons/files';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, CardHeader } from '@/components/Card';
import { IconBadge } from '@/components/Icon';
import { SelectionMark } from '@/components/SelectionMark';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { SCALE_APPEARANCE } from '@/components/scales/scaleAppearance';
import { SCALE_TYPES, type ScaleType } from '@/domain/scales/scaleType';
import { SCALES } from '@/domain/scales/scales';
import { formatMeasurementCount } from '@/domain/text/count';
import { useHasLargeText } from '@/hooks/useHasLargeText';

interface FileRowProps {
  scaleType: ScaleType;
  measurementCount: number;
  isSelected: boolean;
  onPress: () => void;
}

function FileRow({ scaleType, measurementCount, isSelected, onPress }: FileRowProps): ReactNode {
  const { label } = SCALES[scaleType];
  const appearance = SCALE_APPEARANCE[scaleType];
  const countText = formatMeasurementCount(measurementCount);
  const hasLargeText = useHasLargeText();
  return (
    <Touchable
      role="checkbox"
      aria-label={`${label}, ${countText}`}
      aria-checked={isSelected}
      disabled={measurementCount === 0}
      onPress={onPress}
      className="flex-row items-center gap-3 border-t border-separator py-2"
    >
      {!hasLargeText && <IconBadge {...appearance} />}
      <View className="flex-1">
        <Text className="font-medium">{label}</Text>
        <Text variant="caption" className="tabular-nums">
          {countText}
        </Text>
      </View>
      <SelectionMark shape="checkbox" isSelected={isSelected} hue={appearance.hue} />
    </Touchable>
  );
}

interface FilesCardProps {
  measurementCounts: Record<ScaleType, number>;
  availableTypes: ScaleType[];
  selectedTypes: ScaleType[];
  onToggle: (scaleType: ScaleType) => void;
  onToggleAll: () => void;
}

export function FilesCard(props: FilesCardProps): ReactNode {
  const { measurementCounts, availableTypes, selectedTypes, onToggle, onToggleAll } = props;
  const isAllSelected = selectedTypes.length > 0 && selectedTypes.length === availableTypes.length;
  const emptyTypes = SCALE_TYPES.filter((scaleType) => !availableTypes.includes(scaleType));
  return (
    <Card className="pb-2">
      <CardHeader icon={Files} title="Files" caption={`${selectedTypes.length} selected`}>
        <Touchable
          role="checkbox"
          aria-checked={isAllSelected}
          disabled={availableTypes.length === 0}
          onPress={onToggleAll}
          className="max-w-1/2 flex-row items-center gap-2"
        >
          <Text maxFontSizeMultiplier={1.3} className="shrink font-medium text-sm">
            Select all
          </Text>
          <SelectionMark shape="checkbox" isSelected={isAllSelected} />
        </Touchable>
      </CardHeader>
      <View>
        {[...availableTypes, ...emptyTypes].map((scaleType) => (
          <FileRow
            key={scaleType}
            scaleType={scaleType}
            measurementCount={measurementCounts[scaleType]}
            isSelected={selectedTypes.includes(scaleType)}
            onPress={() => onToggle(scaleType)}
          />
        ))}
      </View>
    </Card>
  );
}
