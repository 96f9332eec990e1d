import { Directory, File } from 'expo-file-system';
import type { DocumentPicker, WritableDocument } from '@/platform/documentPicker';

/** The codes of Android's PickerCancelledException and iOS's FilePickingCancelledException. */
const CANCELLATION_CODES: unknown[] = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && CANCELLATION_CODES.includes(error.code);
}

function createDocument(directory: Directory, name: string): WritableDocument {
  // Unlike File.create, Directory.createFile accepts an Android content URI.
  const file = directory.createFile(name, 'application/json');
  return {
    // The file is written at once, without `append`: an Android provider need not support that mode,
    // and on iOS it reports a full disk with an Objective-C exception instead of an error.
    writeText: async (text) => file.write(text),
    delete: async () => file.delete(),
  };
}

export const expoDocumentPicker: DocumentPicker = {
  async pickDirectory() {
    try {
      const directory = await Directory.pickDirectoryAsync();
      return { createFile: async (name) => createDocument(directory, name) };
    } catch (error) {
      if (isCancellation(error)) return null;
      throw error;
    }
  },

  async pickFile() {
    // Any type is offered, as a renamed or mailed backup may no longer be application/json.
    const { result: file } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
    return file && { byteCount: file.size, readText: () => file.text() };
  },
};
