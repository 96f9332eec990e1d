import { parse } from 'csv-parse/sync';
import * as fc from 'fast-check';
import { formatCsv } from './csv';

const FORMATS = [
  ['standard', ','],
  ['semicolon', ';'],
];

test('ends each row with CRLF and writes no byte order mark', () => {
  expect(
    formatCsv([
      ['a', 1],
      [null, ''],
    ]),
  ).toBe('a,1\r\n,\r\n');
});

test('returns no text for no rows', () => {
  expect(formatCsv([])).toBe('');
});

test('doubles quotes inside a quoted cell', () => {
  expect(formatCsv([['a "b"']])).toBe('"a ""b"""\r\n');
});

test.each(['a,b', 'a;b', 'a\tb'])('quotes %j in both formats', (text) => {
  for (const [format] of FORMATS) expect(formatCsv([[text]], format)).toBe(`"${text}"\r\n`);
});

test.each(['=1+1', '+1 coffee', '- headache', '@home', '\t=1', '\r=1', '=SUM(1,2)', '=a\nb'])(
  'prefixes the formula-like text %j with an apostrophe',
  (text) => {
    expect(parse(formatCsv([[text]]))).toEqual([[`'${text}`]]);
  },
);

test('does not prefix a negative number or an operator inside text', () => {
  expect(formatCsv([[-1, 'a=b']])).toBe('-1,a=b\r\n');
});

test('writes a decimal point in the standard format', () => {
  expect(formatCsv([[7.5, 56.25, 0]])).toBe('7.5,56.25,0\r\n');
});

test('writes a decimal comma for numbers only in the semicolon format', () => {
  expect(formatCsv([[7.5, 56.25, '7.5 mg']], 'semicolon')).toBe('7,5;56,25;7.5 mg\r\n');
});

test.each(FORMATS)('csv-parse reads any text back from the %s format', (format, delimiter) => {
  const unit = fc.oneof(
    fc.constantFrom(...'",;\r\n\t=+-@\' '),
    fc.string({ unit: 'grapheme', maxLength: 1 }),
  );
  const row = fc.array(fc.string({ unit }), { minLength: 3, maxLength: 3 });
  fc.assert(
    fc.property(fc.array(row), (rows) => {
      const expected = rows.map((cells) =>
        cells.map((text) => ([...'=+-@\t\r'].includes(text[0]) ? `'${text}` : text)),
      );
      expect(parse(formatCsv(rows, format), { delimiter })).toEqual(expected);
    }),
    { seed: 1, numRuns: 300 },
  );
});
