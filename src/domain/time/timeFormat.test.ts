import { DAY_MS, HOUR_MS, MINUTE_MS } from './duration';
import { fromCalendarDate, parseLocalDateTime } from './localTime';
import { formatDay, formatDuration, formatTime } from './timeFormat';

test.each([
  ['00:05', '12:05\u00a0AM'],
  ['09:30', '9:30\u00a0AM'],
  ['12:00', '12:00\u00a0PM'],
  ['23:59', '11:59\u00a0PM'],
])('formats %s as %s on a 12-hour clock', (time, expected) => {
  expect(formatTime(parseLocalDateTime(`2027-01-11T${time}`), false)).toBe(expected);
});

test.each([
  [0, 'Today'],
  [-1, 'Yesterday'],
  [1, 'Tomorrow'],
  [-7, 'Mon 4 Jan'],
  [-11, 'Thu 31 Dec 2026'],
])('formats a day offset of %d as %s', (dayOffset, expected) => {
  const today = fromCalendarDate({ year: 2027, month: 1, day: 11 });

  expect(formatDay(today + dayOffset, today)).toBe(expected);
});

test.each([
  [0, '0 h'],
  [1, '1 min'],
  [2 * HOUR_MS, '2 h'],
  [450 * MINUTE_MS, '7 h 30 min'],
  [3 * DAY_MS, '3 days'],
])('formats %d ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});
