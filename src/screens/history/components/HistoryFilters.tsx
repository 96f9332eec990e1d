import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { Input } from '@/components/TextField';
import { SCALE_APPEARANCE } from '@/components/scales/scaleAppearance';
import { SCALE_TYPES } from '@/domain/scales/scaleType';
import { SCALES } from '@/domain/scales/scales';
import { formatDay } from '@/domain/time/timeFormat';
import { useLocalTime } from '@/hooks/useLocalTime';
import type { TabRoutes } from '@/navigation/routes';

type HistoryParams = NonNullable<TabRoutes['History']>;

interface HistoryFiltersProps {
  params: HistoryParams;
  searchText: string;
  onParamsChange: (changes: HistoryParams) => void;
  onSearchTextChange: (searchText: string) => void;
}

export function HistoryFilters(props: HistoryFiltersProps): ReactNode {
  const { params, searchText, onParamsChange, onSearchTextChange } = props;
  const { epochDay, unitLabels } = params;
  const { today } = useLocalTime();
  // A day opened from Trends comes with its scale, whose chip must be in view without scrolling.
  const scaleTypes = epochDay !== undefined && params.scaleType ? [params.scaleType] : SCALE_TYPES;
  return (
    <View className="gap-2">
      <View className="justify-center">
        <Input
          aria-label="Search notes"
          placeholder="Search notes"
          returnKeyType="search"
          autoCorrect={false}
          value={searchText}
          onChangeText={onSearchTextChange}
          className="min-h-11 border-surface-secondary bg-surface-secondary px-11 py-2"
        />
        <View className="pointer-events-none absolute left-3.5">
          <Icon icon={Search} color="muted" size={18} />
        </View>
        {searchText !== '' && (
          <IconButton
            icon={X}
            label="Clear search"
            className="absolute right-0 bg-transparent"
            onPress={() => onSearchTextChange('')}
          />
        )}
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="-mx-4"
        contentContainerClassName="gap-2 px-4"
      >
        {epochDay !== undefined && (
          <Chip
            role="checkbox"
            label={formatDay(epochDay, today)}
            icon={X}
            isSelected
            onPress={() => onParamsChange({ epochDay: undefined, unitLabels: undefined })}
          />
        )}
        <Chip
          role="radio"
          label="All"
          isSelected={params.scaleType === undefined}
          onPress={() => onParamsChange({ scaleType: undefined, unitLabels: undefined })}
        />
        {scaleTypes.map((scaleType) => (
          <Chip
            key={scaleType}
            role="radio"
            label={unitLabels?.[0] ?? SCALES[scaleType].label}
            {...SCALE_APPEARANCE[scaleType]}
            isSelected={scaleType === params.scaleType}
            onPress={() => onParamsChange({ scaleType })}
          />
        ))}
      </ScrollView>
    </View>
  );
}
