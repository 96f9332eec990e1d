import type { DocumentPicker, PickedDirectory, PickedFile } from '@/platform/documentPicker';

export class FakeDocumentPicker implements DocumentPicker {
  /** The files in the directory that `pickDirectory` returns. */
  readonly textByName = new Map<string, string>();
  /** What `pickFile` returns. */
  nextFile: PickedFile | null = null;

  async pickDirectory(): Promise<PickedDirectory | null> {
    const { textByName } = this;
    return {
      createFile: async (name) => ({
        appendText: async (text) => void textByName.set(name, (textByName.get(name) ?? '') + text),
        delete: async () => void textByName.delete(name),
      }),
    };
  }

  async pickFile(): Promise<PickedFile | null> {
    return this.nextFile;
  }
}
