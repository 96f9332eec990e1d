import { parseWholeNumber } from './wholeNumber';

test.each([
  '120',
  ' 120 ',
  '1 20',
  '\u00a0120\n',
  '١٢٠',
  '۱۲۰',
  '१२०',
  '１２０',
  '\u200f١٢٠',
  '0120',
])('parses %j as 120', (text) => expect(parseWholeNumber(text)).toBe(120));

test.each(['12o', '1.5', '1,5', '-3', '1e2', '0x10', '12😀'])('returns NaN for %j', (text) =>
  expect(parseWholeNumber(text)).toBeNaN(),
);

test.each(['', '  '])('returns null for blank text %j', (text) =>
  expect(parseWholeNumber(text)).toBeNull(),
);
