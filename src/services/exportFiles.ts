import { reportProgress, type ExportControls } from './exportProgress';
import type { ServiceContext } from './serviceContext';
import { selectAlarms } from '@/database/alarm.repository';
import { selectMeasurementCounts } from '@/database/export.repository';
import { selectMeasurementPage } from '@/database/measurement.repository';
import { formatCsv, type CsvFormat } from '@/domain/export/csv';
import type { FileSummary } from '@/domain/export/exportMail';
import { createDataRow, createHeaderRow, getCsvFileName } from '@/domain/export/exportTable';
import { getTakenLocalMs, type PageCursor } from '@/domain/measurements/measurement';
import type { ScaleType } from '@/domain/scales/scaleType';
import { getEpochDay, type DayRange } from '@/domain/time/localTime';
import type { Database } from '@/platform/database';

export interface ExportRequest {
  scaleTypes: ScaleType[];
  /** Undefined exports all dates. */
  dayRange?: DayRange;
  format: CsvFormat;
}

export interface CsvFile extends FileSummary {
  name: string;
  path: string;
}

export const PAGE_ROW_COUNT = 500;
/** Without it, Excel reads a CSV file in a legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Writes one file into `directory` for each requested scale that has a matching measurement. */
export async function writeCsvFiles(
  { connection, adapters: { fileStore } }: ServiceContext,
  { scaleTypes, dayRange, format }: ExportRequest,
  directory: string,
  controls: ExportControls,
): Promise<CsvFile[]> {
  const measurementCounts = await connection.runQuery((database) =>
    selectMeasurementCounts(database, dayRange),
  );
  const totalRowCount = scaleTypes.reduce(
    (sum, scaleType) => sum + measurementCounts[scaleType],
    0,
  );
  let writtenRowCount = 0;

  async function writeCsvFile(database: Database, scaleType: ScaleType): Promise<CsvFile> {
    const name = getCsvFileName(scaleType);
    const path = `${directory}/${name}`;
    const file = { scaleType, name, path, rowCount: 0, firstDay: Infinity, lastDay: -Infinity };
    const alarms = await selectAlarms(database);
    const alarmNamesById = new Map(alarms.map((alarm) => [alarm.id, alarm.name]));
    const header = formatCsv([createHeaderRow(scaleType)], format);
    await fileStore.appendText(path, BYTE_ORDER_MARK + header);

    let cursor: PageCursor | null = null;
    do {
      const { measurements, nextCursor } = await selectMeasurementPage(database, {
        filter: { scaleType, dayRange },
        order: 'oldestFirst',
        cursor,
        rowCount: PAGE_ROW_COUNT,
      });
      const rows = measurements.map((measurement) => createDataRow(measurement, alarmNamesById));
      await fileStore.appendText(path, formatCsv(rows, format));

      const days = measurements.map((measurement) => getEpochDay(getTakenLocalMs(measurement)));
      file.firstDay = Math.min(file.firstDay, ...days);
      file.lastDay = Math.max(file.lastDay, ...days);
      file.rowCount += rows.length;
      writtenRowCount += rows.length;
      const fraction = Math.min(1, writtenRowCount / totalRowCount);
      await reportProgress(controls, { step: 'csv', fraction });
      cursor = nextCursor;
    } while (cursor !== null);
    return file;
  }

  const files: CsvFile[] = [];
  for (const scaleType of scaleTypes.filter((type) => measurementCounts[type] > 0)) {
    // One task for the whole file: an edit between two pages could repeat or omit a row.
    files.push(await connection.runQuery((database) => writeCsvFile(database, scaleType)));
  }
  // A scale's last measurement may have been deleted since it was counted.
  return files.filter(({ rowCount }) => rowCount > 0);
}
