import { QUESTIONNAIRES } from '@/domain/scales/questionnaires';
import type { ScaleValue } from '@/domain/scales/scaleDefinition';
import type { ScaleType } from '@/domain/scales/scaleType';
import type { Random } from './random';

/** Generates a plausible value. `wellness` runs from 0, a very bad day, to 1, a very good one. */
export function generateValue(
  scaleType: ScaleType,
  { wellness, random, unitLabel }: { wellness: number; random: Random; unitLabel: string | null },
): ScaleValue {
  function pickBetween(worst: number, best: number, spread = 0.3): number {
    const level = Math.min(1, Math.max(0, wellness + (random() - 0.5) * spread));
    return Math.round(worst + (best - worst) * level);
  }

  switch (scaleType) {
    case 'nrs11':
      return { scaleType, value: pickBetween(9, 0) };
    case 'pain4':
      return { scaleType, value: pickBetween(3, 0, 0.6) };
    case 'energy':
      return { scaleType, value: pickBetween(1, 10) };
    case 'bristol':
      return { scaleType, value: pickBetween(1, 6, 1) };
    case 'units':
      return { scaleType, value: pickBetween(2, 0, 1), unitLabel };
    case 'sleep':
      return { scaleType, quality: pickBetween(1, 5, 0.5), hours: pickBetween(19, 35, 0.5) / 4 };
    case 'bp':
      return {
        scaleType,
        systolic: pickBetween(150, 112),
        diastolic: pickBetween(96, 70),
        pulse: pickBetween(84, 58),
      };
    case 'swl':
      return { scaleType, items: QUESTIONNAIRES.swl.statements.map(() => pickBetween(1, 7)) };
    case 'zungDep':
    case 'zungAnx': {
      const { statements, reversedItemNumbers } = QUESTIONNAIRES[scaleType];
      const items = statements.map((_, index) =>
        reversedItemNumbers.includes(index + 1) ? pickBetween(2, 4, 0.7) : pickBetween(3, 0.5, 0.7),
      );
      return { scaleType, items };
    }
  }
}
