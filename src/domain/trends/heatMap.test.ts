import { createHeatMap, listWeeks } from './heatMap';
import type { Bucket } from './trend';

/** Epoch day 0 is a Thursday. */
test.each([
  [
    1,
    [
      [null, null, null, 0, 1, 2, 3],
      [4, null, null, null, null, null, null],
    ],
  ],
  [
    0,
    [
      [null, null, null, null, 0, 1, 2],
      [3, 4, null, null, null, null, null],
    ],
  ],
])('weeks start on weekday %d', (firstWeekday, expected) => {
  expect(listWeeks({ firstDay: 0, lastDay: 4 }, firstWeekday)).toEqual(expected);
});

test.each([
  [
    [2, 3, 4, 6],
    [0, 1, 2, 3],
  ],
  [
    [5, 5],
    [2, 2],
  ],
])('the values %j get the levels %j', (values, expected) => {
  const days = values.map((primary, firstDay) => ({ firstDay, average: { primary } }) as Bucket);

  expect([...createHeatMap('units', days).days.values()].map(({ level }) => level)).toEqual(
    expected,
  );
});

test.each([
  [[1, 2.5], { min: 1, max: 6 }],
  [[9, 10], { min: 5, max: 10 }],
  [[0, 8], { min: 0, max: 8 }],
])('the shades of the pain values %j span %j', (values, expected) => {
  const days = values.map((primary, firstDay) => ({ firstDay, average: { primary } }) as Bucket);

  expect(createHeatMap('nrs11', days)).toMatchObject(expected);
});
