import type { LucideIcon } from 'lucide-react-native';
import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconBadge } from '@/components/Icon';
import { Text } from '@/components/Text';
import { SCALE_APPEARANCE } from '@/components/scales/scaleAppearance';
import { describeChange, type Change } from '@/domain/trends/change';
import { isUnlabelledUnits } from '@/domain/trends/series';
import type { Trend } from '@/domain/trends/trend';

const DIRECTION_ICONS: Record<Change['direction'], LucideIcon> = {
  up: ArrowUpRight,
  down: ArrowDownRight,
  mixed: ArrowUpDown,
  none: ArrowRight,
  unknown: CircleDashed,
};

/** Uses the scale's hue in either direction, as the app does not judge a change. */
export function ChangeLine({ trend }: { trend: Trend }): ReactNode {
  const { hue } = SCALE_APPEARANCE[trend.series.scaleType];
  const change = describeChange(trend);
  const line = isUnlabelledUnits(trend.series)
    ? { icon: Tag, sentence: 'Give entries a label to see daily totals' }
    : change && { icon: DIRECTION_ICONS[change.direction], sentence: change.sentence };
  if (line === null) return null;
  return (
    <View className="flex-row items-center gap-2">
      <IconBadge icon={line.icon} hue={hue} size={28} />
      <Text className="flex-1 text-sm">{line.sentence}</Text>
    </View>
  );
}
