import type { ScaleDraft } from '@/domain/scales/scaleDefinition';
import type { ScaleType } from '@/domain/scales/scaleType';
import type { Hue } from '@/hooks/useColor';

export interface InputProps<T extends ScaleType> {
  draft: ScaleDraft<T>;
  onChange: (draft: ScaleDraft<T>) => void;
  /** When the measurement was taken, or null if it is being taken now. */
  takenAt: number | null;
  hue: Hue;
}
