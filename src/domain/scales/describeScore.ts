import { findBand, type Bands } from './band';
import { QUESTIONNAIRES } from './questionnaires';
import type { QuestionnaireType } from './scaleType';
import { formatCount } from '@/domain/text/count';

const SWL_DESCRIPTIONS: Bands = [
  {
    min: 5,
    label:
      'Life seems very hard at the moment. Scores do change, and talking to someone you trust can help.',
  },
  {
    min: 10,
    label:
      'Several things are not as you would wish. Be gentle with yourself, and lean on others if you can.',
  },
  { min: 15, label: 'Some parts of life fall a little short of what you hope for just now.' },
  { min: 20, label: 'The good and the difficult seem evenly balanced for you.' },
  { min: 21, label: 'Life is mostly all right, with some things you would like to change.' },
  { min: 26, label: 'Much of your life is going the way you would like.' },
  { min: 31, label: 'Life feels very good to you at the moment.' },
];

export function describeScore(scaleType: QuestionnaireType, score: number): string {
  if (scaleType === 'swl') return findBand(SWL_DESCRIPTIONS, score).label;
  const { bands } = QUESTIONNAIRES[scaleType];
  const advice =
    findBand(bands, score) === bands[0]
      ? 'If something worries you, it is still worth raising with a clinician.'
      : 'If it stays here or rises, consider showing it to a clinician.';
  return `This describes your answers and is not a diagnosis. ${advice}`;
}

export function describeScoreChange(difference: number, previousDate: string): string {
  if (difference === 0) return `The same as on ${previousDate}`;
  const direction = difference > 0 ? 'higher' : 'lower';
  return `${formatCount(Math.abs(difference), 'point')} ${direction} than on ${previousDate}`;
}
