import { createDataRow, createHeaderRow } from './exportTable';
import { buildMeasurement } from '@test/fakes/records';

const ZUNG_COLUMNS = [...Array.from({ length: 20 }, (_, index) => `item${index + 1}`), 'score'];
const ZUNG_ITEMS = Array(20).fill(2);

const CASES = [
  ...['pain4', 'nrs11', 'energy', 'bristol'].map((type) => [type, { value: 2 }, ['value'], [2]]),
  ['units', { value: 0, unitLabel: 'Wine' }, ['value'], [0]],
  ['sleep', { quality: 4, hours: 7.5 }, ['quality', 'hours'], [4, 7.5]],
  [
    'bp',
    { systolic: 120, diastolic: 80, pulse: null },
    ['systolic', 'diastolic', 'pulse'],
    [120, 80, null],
  ],
  [
    'swl',
    { items: [7, 7, 7, 6, 4] },
    ['item1', 'item2', 'item3', 'item4', 'item5', 'score'],
    [7, 7, 7, 6, 4, 31],
  ],
  ['zungDep', { items: ZUNG_ITEMS }, ZUNG_COLUMNS, [...ZUNG_ITEMS, 62.5]],
  ['zungAnx', { items: ZUNG_ITEMS }, ZUNG_COLUMNS, [...ZUNG_ITEMS, 56.25]],
];

describe.each(CASES)('%s', (scaleType, fields, columnNames, cells) => {
  test('has the specified header', () => {
    const expected = ['takenAt', 'trigger', 'alarmName', ...columnNames, 'note'];
    expect(createHeaderRow(scaleType)).toEqual(expected);
  });

  test('has its cells in the order of the header', () => {
    const measurement = buildMeasurement({ value: { scaleType, ...fields }, note: 'Note' });
    const expected = ['2027-01-11T08:00:00', 'manual', null, ...cells, 'Note'];
    expect(createDataRow(measurement, new Map())).toEqual(expected);
  });
});
