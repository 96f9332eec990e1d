import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColor, type ColorToken, type Hue } from '@/hooks/useColor';

interface IconProps {
  icon: LucideIcon;
  color?: ColorToken;
  size?: number;
}

export function Icon({ icon: Glyph, color = 'foreground', size = 20 }: IconProps): ReactNode {
  return (
    <View aria-hidden>
      <Glyph color={useColor(color)} size={size} />
    </View>
  );
}

interface IconBadgeProps {
  icon: LucideIcon;
  hue?: Hue;
  size?: number;
}

/** An icon in a tinted circle. */
export function IconBadge({ icon, hue = 'accent', size = 40 }: IconBadgeProps): ReactNode {
  const backgroundColor = useColor(`${hue}-tint`);
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor }}
    >
      <Icon icon={icon} color={hue} size={size / 2} />
    </View>
  );
}
