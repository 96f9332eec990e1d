import { findRangeError, type NumberRange } from './range';
import type { ScaleDefinition } from './scaleDefinition';
import { HOUR_MS } from '@/domain/time/duration';
import { formatDuration } from '@/domain/time/timeFormat';

export const SLEEP_QUALITY_RANGE: NumberRange = { min: 1, max: 5 };
const SLEEP_HOURS_RANGE: NumberRange = { min: 0, max: 24, step: 0.25 };

/** Index 0 names quality 1. */
export const SLEEP_QUALITY_LABELS = ['Very poor', 'Poor', 'Fair', 'Good', 'Very good'];

export function formatSleepHours(hours: number): string {
  return formatDuration(hours * HOUR_MS);
}

export const SLEEP_SCALE: ScaleDefinition<'sleep'> = {
  label: 'Sleep',
  description: 'Quality and hours',
  question: 'How did you sleep?',
  range: SLEEP_HOURS_RANGE,
  emptyDraft: { scaleType: 'sleep', quality: null, hours: null },
  toDraft: (value) => value,
  fromDraft: ({ scaleType, quality, hours }) =>
    quality === null || hours === null ? null : { scaleType, quality, hours },
  findError: ({ quality, hours }) =>
    findRangeError('Sleep quality', quality, SLEEP_QUALITY_RANGE) ??
    findRangeError('Hours slept', hours, SLEEP_HOURS_RANGE),
  summarize: ({ quality, hours }) => ({
    amount: formatSleepHours(hours),
    suffix: '',
    meaning: SLEEP_QUALITY_LABELS[quality - 1] ?? '',
  }),
  csvColumns: [
    { name: 'quality', meaning: '1 very poor to 5 very good' },
    { name: 'hours', meaning: 'hours slept' },
  ],
  toCsvCells: ({ quality, hours }) => [quality, hours],
};
