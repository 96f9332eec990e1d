import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, Path, Rect } from 'react-native-svg';
import { useColor, useHue } from '@/hooks/useColor';

export type IllustrationName = 'alarm' | 'diary' | 'search' | 'chart' | 'mail' | 'error';

/** Each motif inherits its stroke and fill, and stands in the water of a 160 × 160 scene. */
const MOTIFS: Record<IllustrationName, ReactNode> = {
  alarm: (
    <>
      <Path d="M80 36v7M48 49q3-8 10-13M112 49q-3-8-10-13M72 104a8 8 0 0 0 16 0" fill="none" />
      <Path d="M53 97q8-8 8-30a19 23 0 0 1 38 0q0 22 8 30z" />
    </>
  ),
  diary: (
    <>
      <Rect x={53} y={38} width={56} height={76} rx={9} />
      <Path d="M48 54h10M48 70h10M48 86h10M70 57h25M70 70h25M70 83h14" />
    </>
  ),
  search: (
    <>
      <Circle cx={75} cy={68} r={25} />
      <Path d="M93 87l20 24M62 70q6-7 13-1t13-2" fill="none" />
    </>
  ),
  chart: (
    <>
      <Rect x={42} y={44} width={76} height={68} rx={10} />
      <Path d="M54 88l16-16 13 9 22-21" fill="none" />
      <Circle cx={105} cy={60} r={4} />
    </>
  ),
  mail: (
    <>
      <Rect x={42} y={52} width={76} height={58} rx={10} />
      <Path d="M45 58l35 26 35-26" fill="none" />
    </>
  ),
  error: (
    <>
      <Circle cx={80} cy={80} r={35} />
      <Circle cx={80} cy={80} r={16} />
      <Path d="M55 55l14 14M105 55L91 69M55 105l14-14M105 105L91 91" />
    </>
  ),
};

export function Illustration({ name, size }: { name: IllustrationName; size: number }): ReactNode {
  const clipId = useId();
  const { color, tint } = useHue('accent');
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 160 160">
        <Defs>
          <ClipPath id={clipId}>
            <Circle cx={80} cy={80} r={78} />
          </ClipPath>
        </Defs>
        <G clipPath={`url(#${clipId})`}>
          <Rect width={160} height={160} fill={tint} />
          <Circle cx={124} cy={42} r={9} fill={color} opacity={0.25} />
          <Path d="M0 104q20-12 40 0t40 0 40 0 40 0v56H0z" fill={color} opacity={0.2} />
          <G
            fill={useColor('surface')}
            stroke={color}
            strokeWidth={3.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          >
            {MOTIFS[name]}
          </G>
          <Path d="M-20 120q20-12 40 0t40 0 40 0 40 0 40 0v40H-20z" fill={color} opacity={0.35} />
          <Path d="M0 138q20-11 40 0t40 0 40 0 40 0v22H0z" fill={color} opacity={0.75} />
        </G>
      </Svg>
    </View>
  );
}
