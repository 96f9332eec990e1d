import { findNoteError, moveTakenTime } from './measurement';
import { parseLocalDateTime } from '@/domain/time/localTime';

test('accepts a note of 500 characters', () => {
  expect(findNoteError('😀'.repeat(500))).toBeNull();
});

test('refuses a note of 501 characters', () => {
  expect(findNoteError('a'.repeat(501))).toBe('The note is 1 character over the limit of 500');
});

test('a time moved across a DST change takes the offset of the new date', () => {
  const original = { takenAt: Date.parse('2027-03-29T08:00+02:00'), utcOffsetMinutes: 120 };

  expect(moveTakenTime(original, parseLocalDateTime('2027-03-27T08:00'), 'Europe/Berlin')).toEqual({
    takenAt: Date.parse('2027-03-27T08:00+01:00'),
    utcOffsetMinutes: 60,
  });
});

test('a moved time from another zone keeps its offset', () => {
  const original = { takenAt: Date.parse('2027-01-05T23:30+09:00'), utcOffsetMinutes: 540 };

  expect(moveTakenTime(original, parseLocalDateTime('2027-01-05T22:00'), 'Europe/London')).toEqual({
    takenAt: Date.parse('2027-01-05T22:00+09:00'),
    utcOffsetMinutes: 540,
  });
});
