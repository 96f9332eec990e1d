/** In display order. */
export const SCALE_TYPES = [
  'nrs11',
  'pain4',
  'energy',
  'sleep',
  'units',
  'bp',
  'bristol',
  'swl',
  'zungDep',
  'zungAnx',
] as const;

export type ScaleType = (typeof SCALE_TYPES)[number];

export type QuestionnaireType = 'swl' | 'zungDep' | 'zungAnx';

export type RatingType = 'pain4' | 'nrs11' | 'energy' | 'bristol';
