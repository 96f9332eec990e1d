import { formatSummary, summarizeAverage } from './formatValue';

test.each([
  ['nrs11', 0, null, '0 / 10, No pain'],
  ['nrs11', 0.3, null, '0.3 / 10, Mild'],
  ['nrs11', 3.66, null, '3.7 / 10, Moderate'],
  ['zungAnx', 56.25, null, '56.25 / 100, Mild to moderate'],
  ['zungDep', 49.97, null, '50 / 100, Mild'],
  ['sleep', 7.1, 3.6, '7 h 6 min, Good quality'],
  ['bp', 127.5, 81.2, '128/81 mmHg'],
  ['units', 1.44, null, '1.4 a day'],
] as const)('an average %s of %d and %s reads "%s"', (scaleType, primary, secondary, expected) => {
  expect(formatSummary(summarizeAverage(scaleType, { primary, secondary }))).toBe(expected);
});
