import { cn } from 'heroui-native/utils';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { useColor, type Hue } from '@/hooks/useColor';

interface SelectionMarkProps {
  shape: 'checkbox' | 'radio';
  isSelected: boolean;
  hue?: Hue;
}

/** The tick box of a row or tile. The row itself carries the role and the checked state. */
export function SelectionMark({
  shape,
  isSelected,
  hue = 'accent',
}: SelectionMarkProps): ReactNode {
  const color = useColor(isSelected ? hue : 'control-border');
  return (
    <View
      className={cn(
        'size-6 items-center justify-center border-[1.5px]',
        shape === 'radio' ? 'rounded-full' : 'rounded-lg',
      )}
      style={{ borderColor: color, backgroundColor: isSelected ? color : 'transparent' }}
    >
      {isSelected && <Icon icon={Check} color="on-scale" size={16} />}
    </View>
  );
}
