import { colorKit } from 'heroui-native/utils';
import { SCALE_APPEARANCE } from '@/components/scales/scaleAppearance';
import type { ScaleType } from '@/domain/scales/scaleType';
import type { TrendValue } from '@/domain/trends/trend';
import { useColor } from '@/hooks/useColor';

/** The secondary colour is opaque, so that a point does not show the line beneath it. */
export function useSeriesColors(scaleType: ScaleType): Record<keyof TrendValue, string> {
  const primary = useColor(SCALE_APPEARANCE[scaleType].hue);
  return { primary, secondary: colorKit.blend(primary, useColor('surface'), 35).hex() };
}
