import { Button as HeroButton } from 'heroui-native/button';
import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useColor } from '@/hooks/useColor';

const VARIANTS = {
  primary: { color: 'accent-foreground', className: 'bg-accent' },
  secondary: { color: 'foreground', className: 'bg-default' },
  tinted: { color: 'accent', className: 'bg-accent-tint' },
  danger: { color: 'danger', className: 'bg-danger-tint' },
  onHero: { color: 'hero-start', className: 'bg-on-hero' },
} as const;

export type ButtonVariant = keyof typeof VARIANTS;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'large' | 'small';
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers, where several buttons share one label. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button(props: ButtonProps): ReactNode {
  const { label, onPress, variant = 'primary', size = 'large', icon, isDisabled } = props;
  const { color, className } = VARIANTS[variant];
  const labelColor = useColor(color);
  const isLarge = size === 'large';
  return (
    <HeroButton
      animation={{
        highlight: { backgroundColor: { value: labelColor }, opacity: { value: [0, 0.15] } },
      }}
      isDisabled={isDisabled}
      aria-label={props.accessibilityLabel}
      onPress={() => onPress()}
      className={cn(
        'h-auto rounded-4xl py-2',
        isLarge ? 'min-h-13 px-5' : 'min-h-11',
        className,
        props.className,
      )}
    >
      {icon && <Icon icon={icon} color={color} size={isLarge ? 20 : 18} />}
      <Text
        variant="label"
        className={cn('shrink text-center', !isLarge && 'text-sm')}
        maxFontSizeMultiplier={1.35}
        style={{ color: labelColor }}
      >
        {label}
      </Text>
    </HeroButton>
  );
}

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
  className?: string;
}

export function IconButton(props: IconButtonProps): ReactNode {
  const { icon, label, onPress, isDisabled, className } = props;
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={cn('size-11 items-center justify-center rounded-full bg-default', className)}
    >
      <Icon icon={icon} size={22} />
    </Touchable>
  );
}
