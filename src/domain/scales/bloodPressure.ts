import { findRangeError, type NumberRange } from './range';
import type { ScaleDefinition, ScaleDraft, ScaleValue } from './scaleDefinition';
import { parseWholeNumber } from '@/domain/text/wholeNumber';

export type PressureField = 'systolic' | 'diastolic' | 'pulse';
type Reading = Record<PressureField, number | null>;

export const PRESSURE_FIELDS: Record<PressureField, { label: string; range: NumberRange }> = {
  systolic: { label: 'Systolic', range: { min: 60, max: 260 } },
  diastolic: { label: 'Diastolic', range: { min: 30, max: 160 } },
  pulse: { label: 'Pulse', range: { min: 30, max: 220 } },
};

const VERY_HIGH_SYSTOLIC = 180;
const VERY_HIGH_DIASTOLIC = 120;

export function parseReading(draft: ScaleDraft<'bp'>): Reading {
  return {
    systolic: parseWholeNumber(draft.systolic),
    diastolic: parseWholeNumber(draft.diastolic),
    pulse: parseWholeNumber(draft.pulse),
  };
}

function findFieldRangeError(field: PressureField, value: number | null): string | null {
  const { label, range } = PRESSURE_FIELDS[field];
  return value === null ? null : findRangeError(label, value, range);
}

/** A blank field has no error. An inverted pair is reported on the diastolic field. */
export function findPressureFieldError(field: PressureField, reading: Reading): string | null {
  const { systolic, diastolic } = reading;
  const isInverted =
    systolic !== null &&
    diastolic !== null &&
    systolic <= diastolic &&
    findFieldRangeError('systolic', systolic) === null;
  return (
    findFieldRangeError(field, reading[field]) ??
    (field === 'diastolic' && isInverted ? 'Systolic must be higher than diastolic' : null)
  );
}

/** True if no further digit can turn `text` into a value within the range of `field`. */
export function isPressureFieldComplete(field: PressureField, text: string): boolean {
  const value = parseWholeNumber(text);
  return value !== null && (Number.isNaN(value) || value * 10 > PRESSURE_FIELDS[field].range.max);
}

export function isVeryHighPressure({ systolic, diastolic }: ScaleValue<'bp'>): boolean {
  return systolic >= VERY_HIGH_SYSTOLIC || diastolic >= VERY_HIGH_DIASTOLIC;
}

export const BLOOD_PRESSURE_SCALE: ScaleDefinition<'bp'> = {
  label: 'Blood pressure',
  description: 'From your own monitor',
  question: 'What is your reading?',
  range: { min: PRESSURE_FIELDS.diastolic.range.min, max: PRESSURE_FIELDS.systolic.range.max },
  emptyDraft: { scaleType: 'bp', systolic: '', diastolic: '', pulse: '' },
  toDraft: ({ scaleType, systolic, diastolic, pulse }) => ({
    scaleType,
    systolic: String(systolic),
    diastolic: String(diastolic),
    pulse: String(pulse ?? ''),
  }),
  fromDraft: (draft) => {
    const { systolic, diastolic, pulse } = parseReading(draft);
    if (systolic === null || diastolic === null) return null;
    return { scaleType: 'bp', systolic, diastolic, pulse };
  },
  findError: (reading) =>
    findPressureFieldError('systolic', reading) ??
    findPressureFieldError('diastolic', reading) ??
    findPressureFieldError('pulse', reading),
  summarize: ({ systolic, diastolic, pulse }) => ({
    amount: `${systolic}/${diastolic}`,
    suffix: 'mmHg',
    meaning: pulse === null ? '' : `Pulse ${pulse}`,
  }),
  csvColumns: [
    { name: 'systolic', meaning: 'mmHg' },
    { name: 'diastolic', meaning: 'mmHg' },
    { name: 'pulse', meaning: 'beats per minute, blank if not entered' },
  ],
  toCsvCells: ({ systolic, diastolic, pulse }) => [systolic, diastolic, pulse],
};
