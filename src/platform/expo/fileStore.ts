import { Directory, File, Paths } from 'expo-file-system';
import { DiskFullError, type FileStore } from '../fileStore';

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;
/** Left free for the database and for file system metadata. */
const RESERVED_BYTE_COUNT = 5_000_000;

/**
 * expo-file-system does not report a full disk reliably: on iOS an append raises an Objective-C
 * exception that the module does not catch, and on Android a write of bytes can end short.
 */
function assertDiskSpace(byteCount: number): void {
  const { availableDiskSpace } = Paths;
  const requiredByteCount = byteCount + RESERVED_BYTE_COUNT;
  if (availableDiskSpace < requiredByteCount) {
    throw new DiskFullError(
      `availableDiskSpace ${availableDiskSpace} is below the required ${requiredByteCount} bytes`,
    );
  }
}

function ensureFile(path: string): File {
  const file = new File(Paths.cache, path);
  if (!file.exists) file.create({ intermediates: true });
  return file;
}

export const expoFileStore: FileStore = {
  async appendText(path, text) {
    assertDiskSpace(text.length * MAX_UTF8_BYTES_PER_CODE_UNIT);
    ensureFile(path).write(text, { append: true });
  },
  async appendBytes(path, bytes) {
    assertDiskSpace(bytes.length);
    ensureFile(path).write(bytes, { append: true });
  },
  readBytes: async (path) => new File(Paths.cache, path).bytes(),
  async listDirectory(path) {
    const directory = new Directory(Paths.cache, path);
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },
  async deleteDirectory(path) {
    const directory = new Directory(Paths.cache, path);
    if (directory.exists) directory.delete();
  },
  getUri: (path) => new File(Paths.cache, path).uri,
};
