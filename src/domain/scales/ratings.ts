import { findBand, type Bands } from './band';
import { findRangeError, type NumberRange } from './range';
import type { ScaleDefinition, ValueSummary } from './scaleDefinition';
import type { RatingType } from './scaleType';

export const PAIN4_LABELS = ['None', 'Mild', 'Moderate', 'Severe'];

export const NRS11_BANDS: Bands = [
  { min: 0, label: 'No pain' },
  { min: 1, label: 'Mild' },
  { min: 4, label: 'Moderate' },
  { min: 7, label: 'Severe' },
];

export const ENERGY_BANDS: Bands = [
  { min: 0, label: 'No energy' },
  { min: 1, label: 'Low' },
  { min: 4, label: 'Medium' },
  { min: 7, label: 'High' },
];

const BRISTOL_BANDS: Bands = [
  { min: 1, label: 'Hard' },
  { min: 3, label: 'Typical' },
  { min: 6, label: 'Loose' },
];

/** Index 0 describes type 1. */
export const BRISTOL_DESCRIPTIONS = [
  'Separate hard pieces',
  'One firm, lumpy log',
  'One log with cracks on top',
  'One smooth, soft log',
  'Soft pieces with clear edges',
  'Mushy, with ragged edges',
  'Liquid, with nothing solid',
];

interface RatingOptions {
  label: string;
  description: string;
  question: string;
  range: NumberRange;
  csvMeaning: string;
  summarizeRating: (value: number) => ValueSummary;
}

function defineRating<T extends RatingType>(
  scaleType: T,
  { csvMeaning, summarizeRating, ...options }: RatingOptions,
): ScaleDefinition<T> {
  return {
    ...options,
    emptyDraft: { scaleType, value: null },
    toDraft: ({ value }) => ({ scaleType, value }),
    fromDraft: ({ value }) => (value === null ? null : { scaleType, value }),
    findError: ({ value }) => findRangeError(options.label, value, options.range),
    summarize: ({ value }) => summarizeRating(value),
    csvColumns: [{ name: 'value', meaning: csvMeaning }],
    toCsvCells: ({ value }) => [value],
  };
}

function summarizeOutOfTen(value: number, bands: Bands): ValueSummary {
  return { amount: String(value), suffix: '/ 10', meaning: findBand(bands, value).label };
}

export const PAIN4_SCALE = defineRating('pain4', {
  label: 'Pain (4-point)',
  description: 'From none to severe',
  question: 'How is your pain right now?',
  range: { min: 0, max: 3 },
  csvMeaning: '0 none, 1 mild, 2 moderate, 3 severe',
  summarizeRating: (value) => ({ amount: PAIN4_LABELS[value] ?? '', suffix: '', meaning: '' }),
});

export const NRS11_SCALE = defineRating('nrs11', {
  label: 'Pain (0–10)',
  description: 'Rate it with a number',
  question: 'How strong is your pain?',
  range: { min: 0, max: 10 },
  csvMeaning: '0 no pain to 10 worst imaginable pain',
  summarizeRating: (value) => summarizeOutOfTen(value, NRS11_BANDS),
});

export const ENERGY_SCALE = defineRating('energy', {
  label: 'Energy',
  description: 'From empty to full',
  question: 'How is your energy?',
  range: { min: 0, max: 10 },
  csvMeaning: '0 no energy to 10 full of energy',
  summarizeRating: (value) => summarizeOutOfTen(value, ENERGY_BANDS),
});

export const BRISTOL_SCALE = defineRating('bristol', {
  label: 'Stool',
  description: 'Seven Bristol types',
  question: 'Which looks closest?',
  range: { min: 1, max: 7 },
  csvMeaning: 'Bristol type, 1 hard to 7 liquid',
  summarizeRating: (value) => ({
    amount: `Type ${value}`,
    suffix: '',
    meaning: findBand(BRISTOL_BANDS, value).label,
  }),
});
