/** Includes both ends. `step` defaults to 1. */
export interface NumberRange {
  min: number;
  max: number;
  step?: number;
}

export function findRangeError(label: string, value: number, range: NumberRange): string | null {
  const { min, max, step = 1 } = range;
  if (value >= min && value <= max && Number.isInteger(value / step)) return null;
  return step === 1
    ? `${label} must be a whole number from ${min} to ${max}`
    : `${label} must be from ${min} to ${max}, in steps of ${step}`;
}
