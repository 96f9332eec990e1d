import { isPressureFieldComplete, isVeryHighPressure } from './bloodPressure';
import { findValueError, parseDraft } from './scales';

test('refuses a systolic value equal to the diastolic value', () => {
  expect(findValueError({ scaleType: 'bp', systolic: 90, diastolic: 90, pulse: null })).toBe(
    'Systolic must be higher than diastolic',
  );
});

test('an unparsable pulse invalidates the draft instead of being dropped', () => {
  expect(parseDraft({ scaleType: 'bp', systolic: '120', diastolic: '80', pulse: '7o' })).toBeNull();
});

test.each([
  ['systolic', '', false],
  ['systolic', '26', false],
  ['systolic', '95', true],
  ['systolic', '120', true],
  ['systolic', '1o', true],
  ['diastolic', '16', false],
  ['diastolic', '80', true],
])('isPressureFieldComplete(%s, %j) is %s', (field, text, expected) => {
  expect(isPressureFieldComplete(field, text)).toBe(expected);
});

test.each([
  [179, 119, false],
  [180, 80, true],
  [170, 120, true],
])('isVeryHighPressure for %d/%d is %s', (systolic, diastolic, expected) => {
  expect(isVeryHighPressure({ scaleType: 'bp', systolic, diastolic, pulse: null })).toBe(expected);
});
