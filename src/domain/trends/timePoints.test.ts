import { findNearestIndex, listTimePoints, splitAtGaps } from './timePoints';
import type { Trend } from './trend';

/** Measurements on days 0, 1 and 8 of ten. */
const POINTS = listTimePoints(
  {
    series: { scaleType: 'nrs11' },
    timeline: { firstDay: 0, lastDay: 9, bucketDayCount: 1 },
    buckets: [0, 1, 8].map((day) => ({
      firstDay: day,
      lastDay: day,
      measurementCount: 1,
      average: { primary: 4, secondary: null },
    })),
    measurements: [],
  } as unknown as Trend,
  { today: 9, uses24HourClock: true },
);

test('points are placed in proportion to time', () => {
  expect(POINTS.map(({ position }) => position)).toEqual([0.05, 0.15, 0.85]);
});

test('a line breaks at days without entries', () => {
  expect(splitAtGaps(POINTS).map((segment) => segment.length)).toEqual([2, 1]);
});

test('a position in a gap selects the nearest point', () => {
  expect([0.4, 0.6].map((position) => findNearestIndex(POINTS, position))).toEqual([1, 2]);
});
