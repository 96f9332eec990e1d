import { findBand } from './band';
import { QUESTIONNAIRES } from './questionnaires';
import { findRangeError } from './range';
import type { ScaleDefinition } from './scaleDefinition';
import type { QuestionnaireType } from './scaleType';
import { calculateScore } from './scoring';

interface QuestionnaireOptions {
  label: string;
  description: string;
  question: string;
  scoreMeaning: string;
}

function findItemsError(scaleType: QuestionnaireType, items: number[]): string | null {
  const { statements, answerLabels } = QUESTIONNAIRES[scaleType];
  if (items.length !== statements.length) {
    return `There must be ${statements.length} answers, not ${items.length}`;
  }
  const range = { min: 1, max: answerLabels.length };
  const errors = items.map((item, index) => findRangeError(`Answer ${index + 1}`, item, range));
  return errors.find((error) => error !== null) ?? null;
}

function defineQuestionnaire<T extends QuestionnaireType>(
  scaleType: T,
  { scoreMeaning, ...options }: QuestionnaireOptions,
): ScaleDefinition<T> {
  const { statements, answerLabels, scoreFactor, bands } = QUESTIONNAIRES[scaleType];
  const minScore = statements.length * scoreFactor;
  const maxScore = minScore * answerLabels.length;
  const itemMeaning = `answer as ticked, 1 to ${answerLabels.length}`;
  return {
    ...options,
    range: { min: minScore, max: maxScore, step: scoreFactor },
    emptyDraft: { scaleType, items: statements.map(() => null) },
    toDraft: ({ items }) => ({ scaleType, items }),
    fromDraft: (draft) => {
      const items = draft.items.filter((item) => item !== null);
      return items.length === statements.length ? { scaleType, items } : null;
    },
    findError: ({ items }) => findItemsError(scaleType, items),
    summarize: ({ items }) => {
      const score = calculateScore(scaleType, items);
      const meaning = findBand(bands, score).label;
      return { amount: String(score), suffix: `/ ${maxScore}`, meaning };
    },
    csvColumns: [
      ...statements.map((_, index) => ({ name: `item${index + 1}`, meaning: itemMeaning })),
      { name: 'score', meaning: scoreMeaning },
    ],
    toCsvCells: ({ items }) => [...items, calculateScore(scaleType, items)],
  };
}

const ZUNG_SCORE_MEANING = 'Zung index, 25 to 100';

export const SWL_SCALE = defineQuestionnaire('swl', {
  label: 'Life satisfaction',
  description: 'Five statements',
  question: 'How much do you agree?',
  scoreMeaning: 'sum of the answers, 5 to 35',
});

export const ZUNG_DEPRESSION_SCALE = defineQuestionnaire('zungDep', {
  label: 'Depression',
  description: 'Zung scale, 20 items',
  question: 'How often, over the past several days?',
  scoreMeaning: ZUNG_SCORE_MEANING,
});

export const ZUNG_ANXIETY_SCALE = defineQuestionnaire('zungAnx', {
  label: 'Anxiety',
  description: 'Zung scale, 20 items',
  question: 'How often, over the past week?',
  scoreMeaning: ZUNG_SCORE_MEANING,
});
