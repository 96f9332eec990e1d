import type {
  DocumentPicker,
  PickedDirectory,
  PickedFile,
  WritableDocument,
} from '@/platform/documentPicker';

type DocumentCall = 'pickDirectory' | 'createFile' | 'writeText' | 'pickFile' | 'readText';

export class FakeDocumentPicker implements DocumentPicker {
  /** The files in the directory that `pickDirectory` returns. */
  readonly textByName = new Map<string, string>();
  /** What `pickFile` returns. */
  nextFile: PickedFile | null = null;
  isDirectoryCancelled = false;
  /** The call that rejects. A failing `writeText` writes half of its text first. */
  failingCall: DocumentCall | null = null;

  /** Makes `pickFile` return a file that holds `text`. */
  offerFile(text: string): void {
    this.nextFile = {
      byteCount: new TextEncoder().encode(text).length,
      readText: async () => {
        this.throwIfFailing('readText');
        return text;
      },
    };
  }

  async pickDirectory(): Promise<PickedDirectory | null> {
    this.throwIfFailing('pickDirectory');
    return this.isDirectoryCancelled ? null : { createFile: (name) => this.createFile(name) };
  }

  async pickFile(): Promise<PickedFile | null> {
    this.throwIfFailing('pickFile');
    return this.nextFile;
  }

  /** Rejects a name that is taken, as iOS does. */
  private async createFile(name: string): Promise<WritableDocument> {
    const { textByName } = this;
    this.throwIfFailing('createFile');
    if (textByName.has(name)) throw new Error(`A file with name "${name}" already exists`);
    textByName.set(name, '');
    return {
      writeText: async (text) => {
        const length = this.failingCall === 'writeText' ? text.length / 2 : text.length;
        textByName.set(name, text.slice(0, length));
        this.throwIfFailing('writeText');
      },
      delete: async () => void textByName.delete(name),
    };
  }

  private throwIfFailing(call: DocumentCall): void {
    if (this.failingCall === call) throw new Error(`Injected fault: ${call}`);
  }
}
