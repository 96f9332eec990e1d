import { SCALE_AXES, createCountAxis, listAxisLabels } from './valueAxis';
import { SCALES } from '@/domain/scales/scales';

test.each(Object.entries(SCALE_AXES))(
  'the %s axis covers its scale in whole steps',
  (scaleType, axis) => {
    const { min, max } = SCALES[scaleType].range;

    expect(axis.min).toBeLessThanOrEqual(min);
    expect(listAxisLabels(axis).at(-1)).toBe(String(max));
  },
);

test.each([
  [0, '0 1 2'],
  [7, '0 2 4 6 8'],
  [23, '0 10 20 30'],
  [297, '0 100 200 300'],
])('a count of %d gets the labels %s', (count, expected) => {
  expect(listAxisLabels(createCountAxis([count])).join(' ')).toBe(expected);
});
