import type { TrendValue } from './trend';
import type { ScaleType } from '@/domain/scales/scaleType';
import { SCALES } from '@/domain/scales/scales';
import { SLEEP_QUALITY_RANGE } from '@/domain/scales/sleep';

/** `step` is the distance between labels, and divides the range evenly. */
export interface ValueAxis {
  min: number;
  max: number;
  step: number;
}

const MAX_SECTION_COUNT = 4;
const USUAL_RANGES = { sleep: { min: 0, max: 9 }, bp: { min: 50, max: 150 } };

/** Units have none: a daily total has no upper limit. */
export const SCALE_AXES: Record<Exclude<ScaleType, 'units'>, ValueAxis> = {
  nrs11: { ...SCALES.nrs11.range, step: 2 },
  pain4: { ...SCALES.pain4.range, step: 1 },
  energy: { ...SCALES.energy.range, step: 2 },
  sleep: { ...SCALES.sleep.range, step: 8 },
  // Starts below the lowest valid pressure, 30, so that the labels are round numbers.
  bp: { min: 20, max: SCALES.bp.range.max, step: 40 },
  bristol: { ...SCALES.bristol.range, step: 2 },
  swl: { ...SCALES.swl.range, step: 5 },
  zungDep: { ...SCALES.zungDep.range, step: 25 },
  zungAnx: { ...SCALES.zungAnx.range, step: 25 },
};

export const SLEEP_QUALITY_AXIS: ValueAxis = { ...SLEEP_QUALITY_RANGE, step: 2 };

/** Returns an axis from 0 that holds `values`, with a step of 1, 2 or 5 times a power of ten. */
export function createCountAxis(values: number[]): ValueAxis {
  const maxValue = Math.max(2, ...values);
  const minStep = Math.max(1, maxValue / MAX_SECTION_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minStep) ?? 10);
  return { min: 0, max: step * Math.ceil(maxValue / step), step };
}

export function getValueAxis(scaleType: ScaleType, values: TrendValue[]): ValueAxis {
  if (scaleType !== 'units') return SCALE_AXES[scaleType];
  return createCountAxis(values.map(({ primary }) => primary));
}

/** A card's chart is small and has no value labels, so it omits unused extremes of wide scales. */
export function getCompactAxis(scaleType: ScaleType, values: TrendValue[]): ValueAxis {
  if (scaleType !== 'sleep' && scaleType !== 'bp') return getValueAxis(scaleType, values);
  const { min: usualMin, max: usualMax } = USUAL_RANGES[scaleType];
  const min = Math.min(usualMin, ...values.map(({ secondary }) => secondary ?? usualMin));
  const max = Math.max(usualMax, ...values.map(({ primary }) => primary));
  return { min, max, step: max - min };
}

export function listAxisLabels({ min, max, step }: ValueAxis): string[] {
  return Array.from({ length: (max - min) / step + 1 }, (_, index) => String(min + index * step));
}
