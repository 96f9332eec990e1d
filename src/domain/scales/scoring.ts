import { QUESTIONNAIRES } from './questionnaires';
import type { QuestionnaireType } from './scaleType';

const SELF_HARM_ITEM_INDEX = 18;
const SELF_HARM_MIN_ANSWER = 2;

/** `items` are the answers as ticked. Returns their sum after reverse scoring. */
export function calculateRawScore(scaleType: QuestionnaireType, items: number[]): number {
  const { reversedItemNumbers, answerLabels } = QUESTIONNAIRES[scaleType];
  return items.reduce((sum, answer, index) => {
    const isReversed = reversedItemNumbers.includes(index + 1);
    return sum + (isReversed ? answerLabels.length + 1 - answer : answer);
  }, 0);
}

/** Returns the stored score: the sum for SWL, and the unrounded index for the Zung scales. */
export function calculateScore(scaleType: QuestionnaireType, items: number[]): number {
  return calculateRawScore(scaleType, items) * QUESTIONNAIRES[scaleType].scoreFactor;
}

/** True if depression item 19 has an answer above the lowest. */
export function needsSupportMessage(
  scaleType: QuestionnaireType,
  items: (number | null)[],
): boolean {
  return scaleType === 'zungDep' && (items[SELF_HARM_ITEM_INDEX] ?? 0) >= SELF_HARM_MIN_ANSWER;
}
