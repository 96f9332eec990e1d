import { writeCsvFiles, type CsvFile, type ExportRequest } from './exportFiles';
import { ExportAbortedError, type ExportControls } from './exportProgress';
import { writeZipFile } from './exportZip';
import type { ServiceContext } from './serviceContext';
import { selectMeasurementCounts } from '@/database/export.repository';
import { createMailText } from '@/domain/export/exportMail';
import { findDayRangeError } from '@/domain/export/exportRange';
import type { ScaleType } from '@/domain/scales/scaleType';
import { DAY_MS } from '@/domain/time/duration';
import { getEpochDay, toIsoDate, type DayRange } from '@/domain/time/localTime';
import { toLocalMs } from '@/domain/time/timeZone';
import { assertNoError, ValidationError } from '@/domain/validationError';
import { DiskFullError } from '@/platform/fileStore';

/** `prepared` means that the composer or share sheet had the files, not that they were sent. */
export type ExportOutcome = 'prepared' | 'cancelled' | 'noMailApp' | 'shareFailed' | 'diskFull';

/** An export rejects on an invalid request, and on a read or write error other than a full disk. */
export interface ExportService {
  countMeasurements(dayRange?: DayRange): Promise<Record<ScaleType, number>>;
  sendByEmail(request: ExportRequest, controls: ExportControls): Promise<ExportOutcome>;
  /** Shares the one CSV file, or one zip of several. */
  shareFiles(request: ExportRequest, controls: ExportControls): Promise<ExportOutcome>;
  /** Deletes exports that are a day old. Never rejects: the next launch tries again. */
  deleteExpiredExports(): Promise<void>;
}

/** Holds one directory for each export, named "<epoch milliseconds>_<id>". */
const EXPORTS_DIRECTORY = 'exports';

export function createExportService(context: ServiceContext): ExportService {
  const { connection, settings } = context;
  const { clock, device, fileStore, mailer, shareSheet } = context.adapters;

  function tryDeleteDirectory(directory: string): Promise<void> {
    return fileStore.deleteDirectory(directory).catch(() => undefined);
  }

  function createZipName(): string {
    const today = getEpochDay(toLocalMs(clock.getNowEpochMs(), clock.getTimeZone()));
    return `tidemark_${toIsoDate(today)}.zip`;
  }

  /** Keeps the files only if another app received them, as it may read them after this resolves. */
  async function runExport(
    request: ExportRequest,
    controls: ExportControls,
    deliverFiles: (files: [CsvFile, ...CsvFile[]], directory: string) => Promise<ExportOutcome>,
  ): Promise<ExportOutcome> {
    assertNoError(findDayRangeError(request.dayRange));

    const startedAt = clock.getNowEpochMs();
    const directory = `${EXPORTS_DIRECTORY}/${startedAt}_${device.createId()}`;
    try {
      const [firstFile, ...otherFiles] = await writeCsvFiles(context, request, directory, controls);
      if (firstFile === undefined) {
        throw new ValidationError('There are no entries in these files on these dates.');
      }
      const outcome = await deliverFiles([firstFile, ...otherFiles], directory);
      if (outcome === 'prepared') settings.updateSettings({ lastExportAt: startedAt });
      else await tryDeleteDirectory(directory);
      return outcome;
    } catch (error) {
      await tryDeleteDirectory(directory);
      if (error instanceof ExportAbortedError) return 'cancelled';
      if (error instanceof DiskFullError) return 'diskFull';
      throw error;
    }
  }

  return {
    countMeasurements: (dayRange) =>
      connection.runQuery((database) => selectMeasurementCounts(database, dayRange)),

    async sendByEmail(request, controls) {
      if (!(await mailer.isAvailable().catch(() => false))) return 'noMailApp';
      return runExport(request, controls, (files) => {
        const attachmentUris = files.map(({ path }) => fileStore.getUri(path));
        return mailer.composeMail({ ...createMailText(files, request), attachmentUris }).then(
          (result) => (result === 'cancelled' ? 'cancelled' : 'prepared'),
          () => 'noMailApp',
        );
      });
    },

    shareFiles: (request, controls) =>
      runExport(request, controls, async (files, directory) => {
        const isZip = files.length > 1;
        const path = isZip ? `${directory}/${createZipName()}` : files[0].path;
        if (isZip) await writeZipFile(fileStore, files, path, controls);
        return shareSheet.shareFile(fileStore.getUri(path), isZip ? 'zip' : 'csv').then(
          () => 'prepared',
          () => 'shareFailed',
        );
      }),

    async deleteExpiredExports() {
      for (const name of await fileStore.listDirectory(EXPORTS_DIRECTORY).catch(() => [])) {
        // The age is negative if the clock was set back after the export.
        const ageMs = clock.getNowEpochMs() - parseInt(name, 10);
        if (Math.abs(ageMs) >= DAY_MS) await tryDeleteDirectory(`${EXPORTS_DIRECTORY}/${name}`);
      }
    },
  };
}
