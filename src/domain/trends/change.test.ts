import { describeChange, listLargestChanges } from './change';
import type { Trend } from './trend';

function buildTrend(scaleType, current: number[], previous: number[] | null, measurementCount = 5) {
  const buildStatistics = ([primary, secondary]: number[]) => ({
    measurementCount,
    average: { primary, secondary: secondary ?? null },
  });
  return {
    series: { scaleType },
    period: 'week',
    statistics: buildStatistics(current),
    previousStatistics: previous && buildStatistics(previous),
  } as Trend;
}

test.each([
  ['nrs11', [3.2], [4], 'down', '0.8 points lower than the 7 days before'],
  ['energy', [6], [5], 'up', '1 point higher than the 7 days before'],
  ['nrs11', [4.02], [4], 'none', 'About the same as the 7 days before'],
  ['nrs11', [4], null, 'unknown', 'No entries in the 7 days before'],
  ['sleep', [7.1, 1], [7, 5], 'up', '6 min longer than the 7 days before'],
  ['units', [2], [3.5], 'down', '1.5 fewer a day than the 7 days before'],
  [
    'bp',
    [120, 82],
    [125, 80],
    'mixed',
    'Systolic 5 lower, diastolic 2 higher than the 7 days before',
  ],
  [
    'bp',
    [120, 82],
    [120, 80],
    'up',
    'Systolic no different, diastolic 2 higher than the 7 days before',
  ],
])('%s at %j after %j is described as %s', (scaleType, current, previous, direction, sentence) => {
  expect(describeChange(buildTrend(scaleType, current, previous))).toMatchObject({
    direction,
    sentence,
  });
});

test('changes are ranked by their fraction of the scale', () => {
  const trends = [buildTrend('zungDep', [50], [55]), buildTrend('nrs11', [2], [4])];

  expect(listLargestChanges(trends)).toEqual([trends[1], trends[0]]);
});

test('a change between two entries and two others is not ranked', () => {
  expect(listLargestChanges([buildTrend('nrs11', [0], [10], 2)])).toEqual([]);
});
