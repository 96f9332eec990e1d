import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useColor, type Hue } from '@/hooks/useColor';
import { useHasLargeText } from '@/hooks/useHasLargeText';

interface ChipProps {
  label: string;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
  icon?: LucideIcon;
  hue?: Hue;
  accessibilityLabel?: string;
  className?: string;
}

/** A selectable pill. */
export function Chip(props: ChipProps): ReactNode {
  const { label, role, isSelected, onPress, icon, hue = 'accent', className } = props;
  const backgroundColor = useColor(isSelected ? hue : 'default');
  const hasLargeText = useHasLargeText();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      aria-label={props.accessibilityLabel}
      onPress={onPress}
      className={cn(
        'max-w-full flex-row items-center justify-center gap-1.5 rounded-3xl px-3.5',
        className,
      )}
      style={{ backgroundColor }}
    >
      {icon && <Icon icon={icon} color={isSelected ? 'on-scale' : hue} size={16} />}
      <Text
        numberOfLines={hasLargeText ? 2 : 1}
        className={cn('shrink font-medium text-sm', isSelected && 'text-on-scale')}
      >
        {label}
      </Text>
    </Touchable>
  );
}
