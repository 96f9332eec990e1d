import type { NumberRange } from './range';
import type { QuestionnaireType, RatingType, ScaleType } from './scaleType';

interface ValueFields
  extends Record<RatingType, { value: number }>, Record<QuestionnaireType, { items: number[] }> {
  sleep: { quality: number; hours: number };
  bp: { systolic: number; diastolic: number; pulse: number | null };
  units: { value: number; unitLabel: string | null };
}

interface DraftFields
  extends
    Record<RatingType, { value: number | null }>,
    Record<QuestionnaireType, { items: (number | null)[] }> {
  sleep: { quality: number | null; hours: number | null };
  bp: { systolic: string; diastolic: string; pulse: string };
  units: { value: number | null; unitLabel: string };
}

/** A complete answer to a scale, discriminated by `scaleType`. */
export type ScaleValue<T extends ScaleType = ScaleType> = {
  [K in T]: { scaleType: K } & ValueFields[K];
}[T];

/** The state of a scale's input, which may be incomplete or invalid. */
export type ScaleDraft<T extends ScaleType = ScaleType> = {
  [K in T]: { scaleType: K } & DraftFields[K];
}[T];

/** Such as `{ amount: '7', suffix: '/ 10', meaning: 'Severe' }`. Unused parts are empty. */
export interface ValueSummary {
  amount: string;
  suffix: string;
  meaning: string;
}

export interface CsvColumn {
  name: string;
  meaning: string;
}

export interface ScaleDefinition<T extends ScaleType> {
  label: string;
  description: string;
  question: string;
  /** The range of the scale's main number: its value, score, hours or pressure. */
  range: NumberRange;
  emptyDraft: ScaleDraft<T>;
  toDraft: (value: ScaleValue<T>) => ScaleDraft<T>;
  /** Returns null while an answer is missing. Does not check ranges. */
  fromDraft: (draft: ScaleDraft<T>) => ScaleValue<T> | null;
  findError: (value: ScaleValue<T>) => string | null;
  summarize: (value: ScaleValue<T>) => ValueSummary;
  csvColumns: CsvColumn[];
  toCsvCells: (value: ScaleValue<T>) => (number | null)[];
}
