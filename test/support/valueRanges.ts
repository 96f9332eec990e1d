const buildItems = (itemCount: number, item: number) => [...Array(itemCount - 1).fill(2), item];

/** Each range of the specification: its name, ends, and a value that has a number in that field. */
export const VALUE_RANGES = [
  ['pain4', 0, 3, (value) => ({ scaleType: 'pain4', value })],
  ['nrs11', 0, 10, (value) => ({ scaleType: 'nrs11', value })],
  ['energy', 0, 10, (value) => ({ scaleType: 'energy', value })],
  ['bristol', 1, 7, (value) => ({ scaleType: 'bristol', value })],
  ['units', 0, 99, (value) => ({ scaleType: 'units', value, unitLabel: null })],
  ['sleep quality', 1, 5, (quality) => ({ scaleType: 'sleep', quality, hours: 7.25 })],
  ['sleep hours', 0, 24, (hours) => ({ scaleType: 'sleep', quality: 3, hours })],
  ['systolic', 60, 260, (systolic) => ({ scaleType: 'bp', systolic, diastolic: 40, pulse: null })],
  [
    'diastolic',
    30,
    160,
    (diastolic) => ({ scaleType: 'bp', systolic: 200, diastolic, pulse: null }),
  ],
  ['pulse', 30, 220, (pulse) => ({ scaleType: 'bp', systolic: 120, diastolic: 80, pulse })],
  ['swl item', 1, 7, (item) => ({ scaleType: 'swl', items: buildItems(5, item) })],
  ['zungDep item', 1, 4, (item) => ({ scaleType: 'zungDep', items: buildItems(20, item) })],
  ['zungAnx item', 1, 4, (item) => ({ scaleType: 'zungAnx', items: buildItems(20, item) })],
];
