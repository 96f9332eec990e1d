export class DiskFullError extends Error {}

/**
 * Files in the app's cache directory. Each `path` is relative to it and uses "/". A write creates
 * the file and its parent directories, and rejects with DiskFullError if the content does not fit.
 */
export interface FileStore {
  /** Writes UTF-8. */
  appendText(path: string, text: string): Promise<void>;
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  readBytes(path: string): Promise<Uint8Array>;
  /** Returns the names in a directory, or none if it is missing. */
  listDirectory(path: string): Promise<string[]>;
  /** Deletes a directory with its contents. A missing directory is not an error. */
  deleteDirectory(path: string): Promise<void>;
  getUri(path: string): string;
}
