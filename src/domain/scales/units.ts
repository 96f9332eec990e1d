import { findRangeError, type NumberRange } from './range';
import type { ScaleDefinition } from './scaleDefinition';
import { findLengthError } from '@/domain/text/length';

const UNITS_RANGE: NumberRange = { min: 0, max: 99 };
const MAX_UNIT_LABEL_LENGTH = 40;

export function findUnitLabelError(unitLabel: string): string | null {
  return findLengthError('The label', unitLabel.trim(), MAX_UNIT_LABEL_LENGTH);
}

export const UNITS_SCALE: ScaleDefinition<'units'> = {
  label: 'Units consumed',
  description: 'Coffee, drinks and more',
  question: 'How many did you have?',
  range: UNITS_RANGE,
  emptyDraft: { scaleType: 'units', value: null, unitLabel: '' },
  toDraft: (value) => ({ ...value, unitLabel: value.unitLabel ?? '' }),
  fromDraft: ({ scaleType, value, unitLabel }) =>
    value === null ? null : { scaleType, value, unitLabel: unitLabel.trim() || null },
  findError: ({ value, unitLabel }) =>
    findRangeError('The count', value, UNITS_RANGE) ?? findUnitLabelError(unitLabel ?? ''),
  summarize: ({ value, unitLabel }) => ({
    amount: String(value),
    suffix: value === 1 ? 'unit' : 'units',
    meaning: unitLabel ?? '',
  }),
  csvColumns: [{ name: 'value', meaning: 'number of units' }],
  toCsvCells: ({ value }) => [value],
};
