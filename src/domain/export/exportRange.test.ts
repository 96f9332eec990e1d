import { findDayRangeError, formatExportRange, resolveDayRange } from './exportRange';
import { fromCalendarDate } from '@/domain/time/localTime';

const TODAY = fromCalendarDate({ year: 2027, month: 1, day: 11 });
const CUSTOM_RANGE = { firstDay: TODAY - 2, lastDay: TODAY - 2 };

test.each([
  ['last7Days', CUSTOM_RANGE, '5 Jan to 11 Jan'],
  ['last30Days', CUSTOM_RANGE, '13 Dec 2026 to 11 Jan'],
  ['custom', null, '13 Dec 2026 to 11 Jan'],
  ['custom', CUSTOM_RANGE, '9 Jan'],
])('resolves %s with customRange %j to %s', (preset, customRange, expected) => {
  expect(formatExportRange(resolveDayRange({ preset, customRange }, TODAY), TODAY)).toBe(expected);
});

test('resolves the preset "all" to no range', () => {
  expect(resolveDayRange({ preset: 'all', customRange: CUSTOM_RANGE }, TODAY)).toBeUndefined();
});

test('accepts a range of one day', () => {
  expect(findDayRangeError(CUSTOM_RANGE)).toBeNull();
});

test('rejects a reversed range', () => {
  expect(findDayRangeError({ firstDay: TODAY, lastDay: TODAY - 1 })).toMatch(/after the end date/);
});
