export interface WritableDocument {
  /** Writes UTF-8. */
  writeText(text: string): Promise<void>;
  delete(): Promise<void>;
}

export interface PickedDirectory {
  /** Creates an empty JSON file. If `name` is taken, Android picks another and iOS rejects. */
  createFile(name: string): Promise<WritableDocument>;
}

export interface PickedFile {
  byteCount: number;
  readText(): Promise<string>;
}

/** The system's file dialogs. Each resolves to null if the user cancels. */
export interface DocumentPicker {
  pickDirectory(): Promise<PickedDirectory | null>;
  pickFile(): Promise<PickedFile | null>;
}
