export type CsvCell = string | number | null;

/** `standard` is RFC 4180. `semicolon` has semicolons between cells and decimal commas. */
export type CsvFormat = 'standard' | 'semicolon';

const DELIMITERS: Record<CsvFormat, string> = { standard: ',', semicolon: ';' };
const FORMULA_START = /^[=+\-@\t\r]/;
/** Includes the delimiters of other formats, as a spreadsheet's importer may split on all of them. */
const NEEDS_QUOTES = /[",;\t\r\n]/;

function formatText(text: string): string {
  const literal = FORMULA_START.test(text) ? `'${text}` : text;
  return NEEDS_QUOTES.test(text) ? `"${literal.replaceAll('"', '""')}"` : literal;
}

function formatCell(cell: CsvCell, format: CsvFormat): string {
  if (cell === null) return '';
  if (typeof cell === 'string') return formatText(cell);
  return format === 'semicolon' ? String(cell).replace('.', ',') : String(cell);
}

/**
 * Ends each row with CRLF and writes no byte order mark. Text that a spreadsheet would evaluate
 * as a formula gets a leading apostrophe.
 */
export function formatCsv(rows: CsvCell[][], format: CsvFormat = 'standard'): string {
  const delimiter = DELIMITERS[format];
  return rows
    .map((row) => `${row.map((cell) => formatCell(cell, format)).join(delimiter)}\r\n`)
    .join('');
}
