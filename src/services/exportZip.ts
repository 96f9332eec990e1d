import { Zip, ZipDeflate } from 'fflate';
import type { CsvFile } from './exportFiles';
import { reportProgress, type ExportControls } from './exportProgress';
import type { FileStore } from '@/platform/fileStore';

/** The input that is compressed between two turns of the event loop. */
const CHUNK_BYTE_COUNT = 32 * 1024;

/** Holds one of `files` in memory at a time. */
export async function writeZipFile(
  fileStore: FileStore,
  files: CsvFile[],
  zipPath: string,
  controls: ExportControls,
): Promise<void> {
  const outputChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    outputChunks.push(chunk);
  });

  async function flushOutput(): Promise<void> {
    for (const chunk of outputChunks.splice(0)) await fileStore.appendBytes(zipPath, chunk);
  }

  for (const [index, { name, path }] of files.entries()) {
    const bytes = await fileStore.readBytes(path);
    const zipEntry = new ZipDeflate(name);
    zip.add(zipEntry);
    for (let start = 0; start < bytes.length; start += CHUNK_BYTE_COUNT) {
      const end = Math.min(start + CHUNK_BYTE_COUNT, bytes.length);
      zipEntry.push(bytes.subarray(start, end), end === bytes.length);
      await flushOutput();
      const fraction = (index + end / bytes.length) / files.length;
      await reportProgress(controls, { step: 'zip', fraction });
    }
  }
  zip.end();
  await flushOutput();
}
