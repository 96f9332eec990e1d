import { listTimeTicks } from './timeAxis';
import { fromCalendarDate } from '@/domain/time/localTime';

const LAST_DAY = fromCalendarDate({ year: 2027, month: 1, day: 11 });

function listTicks(dayCount: number, maxTickCount: number) {
  return listTimeTicks({ firstDay: LAST_DAY - dayCount + 1, lastDay: LAST_DAY }, maxTickCount);
}

test.each([
  [7, 'Tue, Wed, Thu, Fri, Sat, Sun, Mon'],
  [30, '14 Dec, 28 Dec, 11 Jan'],
  [364, 'Apr, Jul, Oct, 2027'],
  [3650, '2018, 2021, 2024, 2027'],
])('%d days are labelled %s', (dayCount, expected) => {
  expect(
    listTicks(dayCount, 4)
      .map(({ label }) => label)
      .join(', '),
  ).toBe(expected);
});

test('month ticks are as far apart as their months are long', () => {
  const [february, march, april] = listTicks(364, 12).map(({ position }) => position * 364);

  expect([march - february, april - march]).toEqual([expect.closeTo(28), expect.closeTo(31)]);
});
