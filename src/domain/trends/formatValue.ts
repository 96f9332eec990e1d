import type { TrendValue } from './trend';
import { findBand, type Bands } from '@/domain/scales/band';
import { QUESTIONNAIRES } from '@/domain/scales/questionnaires';
import { ENERGY_BANDS, NRS11_BANDS, PAIN4_LABELS } from '@/domain/scales/ratings';
import type { ValueSummary } from '@/domain/scales/scaleDefinition';
import type { ScaleType } from '@/domain/scales/scaleType';
import { SCALES } from '@/domain/scales/scales';
import { SLEEP_QUALITY_LABELS } from '@/domain/scales/sleep';
import { MINUTE_MS } from '@/domain/time/duration';
import { formatDuration } from '@/domain/time/timeFormat';

/** Rounds a value of `scaleType` to the precision at which Trends shows it. */
export function roundAmount(scaleType: ScaleType, value: number): number {
  if (scaleType === 'bp') return Math.round(value);
  if (scaleType === 'sleep') return Math.round(value * 60) / 60;
  // A single Zung index, such as 56.25, must read as it does in History.
  const { step } = SCALES[scaleType].range;
  return step !== undefined && Number.isInteger(value / step) ? value : Math.round(value * 10) / 10;
}

/** Returns "4.3", "7 h 20 min" or "128/82". */
export function formatAmount(scaleType: ScaleType, { primary, secondary }: TrendValue): string {
  if (scaleType === 'sleep') return formatDuration(Math.round(primary * 60) * MINUTE_MS);
  const amounts = scaleType === 'bp' && secondary !== null ? [primary, secondary] : [primary];
  return amounts.map((amount) => roundAmount(scaleType, amount)).join('/');
}

/** Rounds to the nearest rating, except that an average above 0 is never named as "none". */
function toRating(average: number): number {
  return average > 0 ? Math.max(1, Math.round(average)) : 0;
}

export function getScoreBands(scaleType: ScaleType): Bands | null {
  const isQuestionnaire = scaleType === 'swl' || scaleType === 'zungDep' || scaleType === 'zungAnx';
  return isQuestionnaire ? QUESTIONNAIRES[scaleType].bands : null;
}

function describeMeaning(scaleType: ScaleType, { primary, secondary }: TrendValue): string {
  switch (scaleType) {
    case 'nrs11':
      return findBand(NRS11_BANDS, toRating(primary)).label;
    case 'energy':
      return findBand(ENERGY_BANDS, toRating(primary)).label;
    case 'pain4':
      return PAIN4_LABELS[toRating(primary)] ?? '';
    case 'sleep':
      return `${SLEEP_QUALITY_LABELS[toRating(secondary ?? 1) - 1]} quality`;
    case 'swl':
    case 'zungDep':
    case 'zungAnx':
      return findBand(QUESTIONNAIRES[scaleType].bands, roundAmount(scaleType, primary)).label;
    // Hard and loose stools can average to a typical one, so a band would mislead.
    case 'bristol':
    case 'bp':
    case 'units':
      return '';
  }
}

const SUFFIXES: Partial<Record<ScaleType, string>> = {
  bp: 'mmHg',
  bristol: '',
  sleep: '',
  units: 'a day',
};

export function summarizeAverage(scaleType: ScaleType, average: TrendValue): ValueSummary {
  const amount = formatAmount(scaleType, average);
  return {
    amount: scaleType === 'bristol' ? `Type ${amount}` : amount,
    suffix: SUFFIXES[scaleType] ?? `/ ${SCALES[scaleType].range.max}`,
    meaning: describeMeaning(scaleType, average),
  };
}

/** Returns "4.3 / 10, Moderate". */
export function formatSummary({ amount, suffix, meaning }: ValueSummary): string {
  return [`${amount} ${suffix}`.trim(), meaning].filter(Boolean).join(', ');
}

/** Returns a number without a unit that fits a day of the calendar. */
export function formatShortAmount(scaleType: ScaleType, value: number): string {
  const isWhole = scaleType === 'bp' || getScoreBands(scaleType) !== null;
  return String(isWhole ? Math.round(value) : Math.round(value * 10) / 10);
}
