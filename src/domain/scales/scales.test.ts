import { SCALE_TYPES } from './scaleType';
import { findValueError, parseDraft, SCALES, toCsvCells, toDraft } from './scales';
import { VALUE_RANGES } from '@test/support/valueRanges';

describe.each(VALUE_RANGES)('%s', (_name, min, max, buildValue) => {
  test.each([min, max])('accepts %d', (number) => {
    expect(findValueError(buildValue(number))).toBeNull();
  });

  test.each([min - 1, max + 1, min + 0.1, NaN])('refuses %d and names the range', (number) => {
    expect(findValueError(buildValue(number))).toContain(`from ${min} to ${max}`);
  });

  test('round-trips through a draft', () => {
    expect(parseDraft(toDraft(buildValue(max)))).toEqual(buildValue(max));
  });

  test('has one CSV cell for each column', () => {
    const value = buildValue(min);

    expect(toCsvCells(value)).toHaveLength(SCALES[value.scaleType].csvColumns.length);
  });
});

test.each(SCALE_TYPES)('the empty %s draft has no value', (scaleType) => {
  expect(parseDraft(SCALES[scaleType].emptyDraft)).toBeNull();
});

test('refuses a questionnaire with a missing item', () => {
  expect(findValueError({ scaleType: 'swl', items: [1, 2, 3, 4] })).toBe(
    'There must be 5 answers, not 4',
  );
});
