import type { CsvFormat } from './csv';
import { formatExportRange } from './exportRange';
import { COMMON_COLUMNS, getCsvFileName } from './exportTable';
import type { CsvColumn } from '@/domain/scales/scaleDefinition';
import type { ScaleType } from '@/domain/scales/scaleType';
import { SCALES } from '@/domain/scales/scales';
import { formatMeasurementCount } from '@/domain/text/count';
import type { DayRange } from '@/domain/time/localTime';

/** `firstDay` and `lastDay` are the earliest and latest local dates of the file's rows. */
export interface FileSummary extends DayRange {
  scaleType: ScaleType;
  rowCount: number;
}

const FORMAT_DESCRIPTIONS: Record<CsvFormat, string> = {
  standard: 'Columns are separated by commas, and decimals are written as 7.5.',
  semicolon: 'Columns are separated by semicolons, and decimals are written as 7,5.',
};

/** Returns one line for each distinct meaning, such as "- item1 to item20: answer as ticked". */
function describeColumns(columns: CsvColumn[]): string[] {
  return [...new Set(columns.map(({ meaning }) => meaning))].map((meaning) => {
    const names = columns.filter((column) => column.meaning === meaning).map(({ name }) => name);
    const label = names.length > 2 ? `${names[0]} to ${names.at(-1)}` : names.join(' and ');
    return `- ${label}: ${meaning}`;
  });
}

function describeFile({ scaleType, rowCount }: FileSummary): string {
  const { label, csvColumns } = SCALES[scaleType];
  const heading = `${getCsvFileName(scaleType)}: ${label}, ${formatMeasurementCount(rowCount)}`;
  return [heading, ...describeColumns(csvColumns)].join('\n');
}

/** `files` must not be empty. Without `dayRange`, the text gives the dates that they span. */
export function createMailText(
  files: FileSummary[],
  { dayRange, format }: { dayRange?: DayRange; format: CsvFormat },
): { subject: string; body: string } {
  const dates = formatExportRange(
    dayRange ?? {
      firstDay: Math.min(...files.map(({ firstDay }) => firstDay)),
      lastDay: Math.max(...files.map(({ lastDay }) => lastDay)),
    },
  );
  const paragraphs = [
    `Attached are measurements from my Tidemark diary, ${dates}.`,
    ...files.map(describeFile),
    ['In every file:', ...describeColumns(COMMON_COLUMNS)].join('\n'),
    FORMAT_DESCRIPTIONS[format],
  ];
  return { subject: `Tidemark diary, ${dates}`, body: paragraphs.join('\n\n') };
}
