import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useHue, type Hue } from '@/hooks/useColor';

interface NoticeProps {
  icon: LucideIcon;
  hue?: Hue;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** A tinted message that does not block the screen. */
export function Notice({ icon, hue = 'accent', title, message, action }: NoticeProps): ReactNode {
  const { color, tint } = useHue(hue);
  useAnnouncement(`${title}. ${message}`);
  return (
    <View className="gap-3 rounded-2xl p-3.5" style={{ backgroundColor: tint }}>
      <View className="flex-row gap-2.5">
        <Icon icon={icon} color={hue} />
        <View className="flex-1 gap-0.5">
          <Text variant="label" className="text-sm" style={{ color }}>
            {title}
          </Text>
          <Text className="text-sm">{message}</Text>
        </View>
      </View>
      {action && <Button {...action} variant="secondary" size="small" className="bg-surface" />}
    </View>
  );
}
