import { BLOOD_PRESSURE_SCALE } from './bloodPressure';
import { SWL_SCALE, ZUNG_ANXIETY_SCALE, ZUNG_DEPRESSION_SCALE } from './questionnaireScales';
import { BRISTOL_SCALE, ENERGY_SCALE, NRS11_SCALE, PAIN4_SCALE } from './ratings';
import type { ScaleDefinition, ScaleDraft, ScaleValue, ValueSummary } from './scaleDefinition';
import type { ScaleType } from './scaleType';
import { SLEEP_SCALE } from './sleep';
import { UNITS_SCALE } from './units';

export const SCALES: { [T in ScaleType]: ScaleDefinition<T> } = {
  pain4: PAIN4_SCALE,
  nrs11: NRS11_SCALE,
  energy: ENERGY_SCALE,
  swl: SWL_SCALE,
  bristol: BRISTOL_SCALE,
  zungDep: ZUNG_DEPRESSION_SCALE,
  zungAnx: ZUNG_ANXIETY_SCALE,
  sleep: SLEEP_SCALE,
  bp: BLOOD_PRESSURE_SCALE,
  units: UNITS_SCALE,
};

export function findValueError<T extends ScaleType>(value: ScaleValue<T>): string | null {
  return SCALES[value.scaleType].findError(value);
}

export function summarizeValue<T extends ScaleType>(value: ScaleValue<T>): ValueSummary {
  return SCALES[value.scaleType].summarize(value);
}

export function toCsvCells<T extends ScaleType>(value: ScaleValue<T>): (number | null)[] {
  return SCALES[value.scaleType].toCsvCells(value);
}

export function toDraft<T extends ScaleType>(value: ScaleValue<T>): ScaleDraft<T> {
  return SCALES[value.scaleType].toDraft(value);
}

/** Returns null unless `draft` is complete and valid. */
export function parseDraft<T extends ScaleType>(draft: ScaleDraft<T>): ScaleValue<T> | null {
  const value = SCALES[draft.scaleType].fromDraft(draft);
  return value !== null && findValueError<T>(value) === null ? value : null;
}
