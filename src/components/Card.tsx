import { Surface } from 'heroui-native/surface';
import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { IconBadge } from './Icon';
import { Text } from './Text';
import type { Hue } from '@/hooks/useColor';
import { useHasLargeText } from '@/hooks/useHasLargeText';

export function Card({ className, ...props }: ViewProps): ReactNode {
  return <Surface className={cn('gap-3', className)} {...props} />;
}

interface CardHeaderProps {
  icon: LucideIcon;
  hue?: Hue;
  title: string;
  caption?: string;
  /** A control or icon at the trailing edge. */
  children?: ReactNode;
}

export function CardHeader({ icon, hue, title, caption, children }: CardHeaderProps): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <View className="flex-row items-center gap-3">
      {!hasLargeText && <IconBadge icon={icon} hue={hue} />}
      <View className="flex-1">
        <Text variant="label" role="heading">
          {title}
        </Text>
        {caption !== undefined && <Text variant="caption">{caption}</Text>}
      </View>
      {children}
    </View>
  );
}

/** The heading above a group of cards. */
export function SectionHeading({ children }: { children: string }): ReactNode {
  return (
    <Text variant="heading" role="heading" className="mt-2 px-1">
      {children}
    </Text>
  );
}
