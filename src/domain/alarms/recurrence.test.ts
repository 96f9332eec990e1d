import { listOccurrences } from './recurrence';
import vectors from '@test/fixtures/recurrence.json';

test.each(vectors)('$name', ({ schedule, after, occurrenceCount, timeZone, expected }) => {
  const options = { afterEpochMs: Date.parse(after), occurrenceCount, timeZone };

  expect(listOccurrences(schedule, options)).toEqual(expected.map(Date.parse));
});
