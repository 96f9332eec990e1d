import { DiskFullError, type FileStore } from '@/platform/fileStore';

const URI_PREFIX = 'file:///cache/';

export class FakeFileStore implements FileStore {
  readonly chunksByPath = new Map<string, Uint8Array[]>();
  /** Each write reduces this, and fails if it does not fit. */
  freeByteCount = Infinity;

  appendText(path: string, text: string): Promise<void> {
    return this.appendBytes(path, new TextEncoder().encode(text));
  }

  async appendBytes(path: string, bytes: Uint8Array): Promise<void> {
    if (bytes.length > this.freeByteCount) {
      throw new DiskFullError(`${bytes.length} bytes exceed freeByteCount ${this.freeByteCount}`);
    }
    this.freeByteCount -= bytes.length;
    const chunks = this.chunksByPath.get(path) ?? [];
    chunks.push(bytes);
    this.chunksByPath.set(path, chunks);
  }

  async readBytes(path: string): Promise<Uint8Array> {
    const chunks = this.chunksByPath.get(path);
    if (chunks === undefined) throw new Error(`No file exists at path "${path}"`);
    const bytes = new Uint8Array(chunks.reduce((total, chunk) => total + chunk.length, 0));
    let offset = 0;
    for (const chunk of chunks) {
      bytes.set(chunk, offset);
      offset += chunk.length;
    }
    return bytes;
  }

  async listDirectory(path: string): Promise<string[]> {
    const names = this.listPathsUnder(path).map((file) =>
      file.slice(path.length + 1).replace(/\/.*/, ''),
    );
    return [...new Set(names)];
  }

  async deleteDirectory(path: string): Promise<void> {
    this.listPathsUnder(path).forEach((file) => this.chunksByPath.delete(file));
  }

  getUri(path: string): string {
    return URI_PREFIX + path;
  }

  readUri(uri: string): Promise<Uint8Array> {
    return this.readBytes(uri.slice(URI_PREFIX.length));
  }

  private listPathsUnder(directory: string): string[] {
    return [...this.chunksByPath.keys()].filter((file) => file.startsWith(`${directory}/`));
  }
}
