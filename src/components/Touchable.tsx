import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** A Pressable with a role, a 44 pt minimum size, and pressed and disabled looks. */
export function Touchable({ className, disabled, ...props }: PressableProps): ReactNode {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      className={cn('min-h-11 min-w-11', disabled ? 'opacity-50' : 'active:opacity-60', className)}
      {...props}
    />
  );
}
