import { findBand } from './band';
import { QUESTIONNAIRES } from './questionnaires';
import { calculateScore, needsSupportMessage } from './scoring';

test.each([
  ['zungDep', Array(20).fill(2), 62.5],
  ['zungDep', [1, 4, 1, 1, 4, 4, 1, 1, 1, 1, 4, 4, 1, 4, 1, 4, 4, 4, 1, 4], 25],
  ['zungAnx', Array(20).fill(2), 56.25],
  ['zungAnx', [1, 1, 1, 1, 4, 1, 1, 1, 4, 1, 1, 1, 4, 1, 1, 1, 4, 1, 4, 1], 25],
  ['swl', [7, 7, 7, 6, 4], 31],
])('%s scores %j as %d', (scaleType, items, expected) => {
  expect(calculateScore(scaleType, items)).toBe(expected);
});

test.each([
  ['swl', 9, 'Extremely dissatisfied'],
  ['swl', 19, 'Slightly dissatisfied'],
  ['swl', 20, 'Neutral'],
  ['swl', 21, 'Slightly satisfied'],
  ['swl', 31, 'Extremely satisfied'],
  ['zungDep', 48.75, 'Normal range'],
  ['zungDep', 50, 'Mild'],
  ['zungDep', 70, 'Severe'],
  ['zungAnx', 43.75, 'Normal range'],
  ['zungAnx', 45, 'Mild to moderate'],
  ['zungAnx', 75, 'Extreme'],
])('a %s score of %d is in the band %s', (scaleType, score, expected) => {
  expect(findBand(QUESTIONNAIRES[scaleType].bands, score).label).toBe(expected);
});

test.each([
  ['zungDep', null, false],
  ['zungDep', 1, false],
  ['zungDep', 2, true],
  ['zungAnx', 4, false],
])('needsSupportMessage for %s with item 19 at %j is %s', (scaleType, answer, expected) => {
  const items = Array(20).fill(4).with(18, answer);

  expect(needsSupportMessage(scaleType, items)).toBe(expected);
});
