import { colorKit } from 'heroui-native/utils';
import { SCALE_APPEARANCE } from '@/components/scales/scaleAppearance';
import type { ScaleType } from '@/domain/scales/scaleType';
import { useColor } from '@/hooks/useColor';

/** On an opacity between the last two, neither dark nor light text has a contrast of 4.5:1. */
const LEVEL_OPACITIES = [0.14, 0.27, 0.42, 1];

/** Returns one colour for each heat level. */
export function useHeatColors(scaleType: ScaleType): string[] {
  const color = useColor(SCALE_APPEARANCE[scaleType].hue);
  return LEVEL_OPACITIES.map((opacity) => colorKit.setAlpha(color, opacity).hex());
}
