import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';
import { useHue } from '@/hooks/useColor';

/** Index 0 draws type 1, in a 72 × 44 box. `fill` is the shape and `stroke` its markings. */
const SHAPES: ReactNode[] = [
  <G key={1} stroke="none">
    <Circle cx={15} cy={16} r={5} />
    <Circle cx={25} cy={30} r={5.5} />
    <Circle cx={34} cy={14} r={4.5} />
    <Circle cx={44} cy={29} r={5} />
    <Circle cx={52} cy={14} r={5} />
    <Circle cx={60} cy={28} r={4} />
  </G>,
  <G key={2}>
    <Circle cx={14} cy={24} r={8} />
    <Circle cx={23} cy={17} r={8} />
    <Circle cx={26} cy={27} r={8} />
    <Circle cx={36} cy={16} r={8} />
    <Circle cx={39} cy={27} r={8} />
    <Circle cx={48} cy={17} r={8} />
    <Circle cx={51} cy={27} r={7} />
    <Circle cx={59} cy={21} r={7} />
  </G>,
  <G key={3}>
    <Path d="M16 13h40a9 9 0 0 1 0 18H16a9 9 0 0 1 0-18z" stroke="none" />
    <Path d="M21 13l2 5-2 4M31 31l2-4-1-4M40 13l-2 4 3 5M50 31l-2-4 2-3M55 13l-1 5" fill="none" />
  </G>,
  <Path
    key={4}
    stroke="none"
    d="M8 26c4-12 17-15 28-10 8 4 13 3 19-2 6-4 12 1 8 7-7 11-19 13-30 8-6-3-11-2-16 2-5 4-11 1-9-5z"
  />,
  <G key={5} stroke="none">
    <Ellipse cx={18} cy={17} rx={11} ry={7} />
    <Ellipse cx={35} cy={31} rx={12} ry={7} />
    <Ellipse cx={53} cy={16} rx={12} ry={7.5} />
  </G>,
  <G key={6}>
    <Path
      stroke="none"
      d="M11 29q-4-4 2-6-2-6 5-5 0-6 7-4 2-6 8-2 4-5 8 0 6-3 7 3 7-2 6 4 7-1 5 4 6 2 1 6 2 5-5 4-2 5-7 1-4 5-8 1-5 4-8-1-6 3-8-1-6 3-7-1-6 2-6-3z"
    />
    <Path
      stroke="none"
      d="M5 19l3-2 1 3zM62 13l4 1-2 3zM65 34l4-1-1 3zM16 10l3-1v3zM10 37l4-1-1 3z"
    />
    <Path d="M22 23l2 1M32 19l2-1M39 27l2 1M46 21l2 1M29 29l2-1M52 27l2-1" />
  </G>,
  <G key={7}>
    <Path
      stroke="none"
      d="M7 31c0-5 10-5 17-7s17-2 24 0 17 2 17 7-12 6-20 6-11 2-20 1-18-2-18-7zM36 4c3 5 5 7 5 10a5 5 0 0 1-10 0c0-3 2-5 5-10z"
    />
    <Path d="M20 31q4-2 8 0t8 0 8 0 8 0" fill="none" />
  </G>,
];

export function BristolPicture({ type }: { type: number }): ReactNode {
  const { color, tint } = useHue('scale-bristol');
  return (
    <View aria-hidden className="rounded-xl p-1" style={{ backgroundColor: tint }}>
      <Svg width={72} height={44} viewBox="0 0 72 44">
        <G
          fill={color}
          stroke={tint}
          strokeWidth={1.4}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {SHAPES[type - 1]}
        </G>
      </Svg>
    </View>
  );
}
