import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { tv, type VariantProps } from 'tailwind-variants';

const getTextClassName = tv({
  base: 'text-foreground',
  variants: {
    variant: {
      display: 'font-bold text-5xl leading-tight tracking-tight tabular-nums',
      largeTitle: 'font-bold text-3xl tracking-tight',
      title: 'font-bold text-2xl tracking-tight',
      heading: 'font-semibold text-lg',
      numeral: 'font-bold text-xl tabular-nums',
      label: 'font-semibold text-base',
      body: 'font-normal text-base',
      caption: 'font-normal text-sm text-muted',
      footnote: 'font-medium text-xs text-muted',
    },
  },
});

type Variant = NonNullable<VariantProps<typeof getTextClassName>['variant']>;

/** Text that is large already grows less with the system's text size. */
const MAX_FONT_SCALES: Partial<Record<Variant, number>> = {
  display: 1.2,
  largeTitle: 1.3,
  title: 1.5,
  numeral: 1.6,
  heading: 1.8,
};

interface TextProps extends NativeTextProps {
  variant?: Variant;
}

export function Text({ variant = 'body', className, ...props }: TextProps): ReactNode {
  return (
    <NativeText
      className={getTextClassName({ variant, className })}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      {...props}
    />
  );
}
