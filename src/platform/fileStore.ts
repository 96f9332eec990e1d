/** Files in the app's cache directory. Each `path` is relative to it and uses "/". */
export interface FileStore {
  /** Creates the file and its parent directories if they are missing. Writes UTF-8. */
  appendText(path: string, text: string): Promise<void>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  readBytes(path: string): Promise<Uint8Array>;
  /** Returns the names in a directory, or none if it is missing. */
  listDirectory(path: string): Promise<string[]>;
  deleteDirectory(path: string): Promise<void>;
  getUri(path: string): string;
}
