import { useCSSVariable } from 'uniwind';
import type { ScaleType } from '@/domain/scales/scaleType';

type ScaleHue = `scale-${Exclude<ScaleType, 'zungDep' | 'zungAnx'> | 'zung-dep' | 'zung-anx'}`;

/** A colour that also has a tint, for use as its background. */
export type Hue = 'accent' | 'warning' | 'danger' | ScaleHue;

/** The name of a `--color-*` token in global.css or in HeroUI's theme. */
export type ColorToken =
  | Hue
  | `${Hue}-tint`
  | 'accent-foreground'
  | 'background'
  | 'border'
  | 'control-border'
  | 'danger-foreground'
  | 'default'
  | 'foreground'
  | 'hero-end'
  | 'hero-start'
  | 'muted'
  | 'on-hero'
  | 'on-scale'
  | 'success'
  | 'surface'
  | 'surface-secondary'
  | 'surface-tertiary';

/** For SVG, icons and hues chosen at run time. Everything else takes a class name. */
export function useColor(token: ColorToken): string {
  return String(useCSSVariable(`--color-${token}`));
}

export function useHue(hue: Hue): { color: string; tint: string } {
  return { color: useColor(hue), tint: useColor(`${hue}-tint`) };
}
