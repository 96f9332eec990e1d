import { createMailText } from './exportMail';
import { fromCalendarDate } from '@/domain/time/localTime';

const DAY = fromCalendarDate({ year: 2027, month: 1, day: 11 });
const FILES = [
  { scaleType: 'bp', rowCount: 1, firstDay: DAY - 1, lastDay: DAY - 1 },
  { scaleType: 'swl', rowCount: 1200, firstDay: DAY - 20, lastDay: DAY - 3 },
];

test('lists the dates, the files, the column meanings and the format', () => {
  expect(createMailText(FILES, { format: 'semicolon' }).body).toBe(
    `Attached are measurements from my Tidemark diary, 22 Dec 2026 to 10 Jan 2027.

measure_bp.csv: Blood pressure, 1 entry
- systolic and diastolic: mmHg
- pulse: beats per minute, blank if not entered

measure_swl.csv: Life satisfaction, 1,200 entries
- item1 to item5: answer as ticked, 1 to 7
- score: sum of the answers, 5 to 35

In every file:
- takenAt: local date and time where the entry was taken
- trigger: alarm or manual
- alarmName: blank if there was no alarm, or it is unnamed or deleted
- note: free text

Columns are separated by semicolons, and decimals are written as 7,5.`,
  );
});

test('puts the requested range in the subject', () => {
  const dayRange = { firstDay: DAY - 29, lastDay: DAY };
  expect(createMailText(FILES, { dayRange, format: 'standard' }).subject).toBe(
    'Tidemark diary, 13 Dec 2026 to 11 Jan 2027',
  );
});
