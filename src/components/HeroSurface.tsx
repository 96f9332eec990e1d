import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { useColor } from '@/hooks/useColor';

const GAUGE_TICKS = Array.from(
  { length: 13 },
  (_, index) => `M360 ${20 + index * 9}h${index % 4 === 0 ? -30 : -16}`,
).join('');

/** Water rising against a tide gauge. It stretches to fill its parent. */
function HeroBackground(): ReactNode {
  const gradientId = useId();
  const lineColor = useColor('on-hero');
  return (
    <View aria-hidden className="absolute inset-0">
      <Svg width="100%" height="100%" viewBox="0 0 360 200" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={1}>
            <Stop offset={0} stopColor={useColor('hero-start')} />
            <Stop offset={1} stopColor={useColor('hero-end')} />
          </LinearGradient>
        </Defs>
        <Rect width={360} height={200} fill={`url(#${gradientId})`} />
        <Path d={GAUGE_TICKS} stroke={lineColor} strokeWidth={1.5} opacity={0.3} />
        <Path d="M0 138c70-20 120 10 190-12s110-44 170-32v106H0z" fill={lineColor} opacity={0.08} />
        <Path d="M0 150c60 14 120-14 190-8s110-28 170-20v78H0z" fill={lineColor} opacity={0.1} />
      </Svg>
    </View>
  );
}

/** The teal card at the top of a tab. */
export function HeroSurface({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="overflow-hidden rounded-3xl bg-hero-start">
      <HeroBackground />
      {children}
    </View>
  );
}
