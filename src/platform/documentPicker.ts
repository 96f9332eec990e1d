export interface WritableDocument {
  appendText(text: string): Promise<void>;
  delete(): Promise<void>;
}

export interface PickedDirectory {
  createFile(name: string): Promise<WritableDocument>;
}

export interface PickedFile {
  name: string;
  byteCount: number;
  readText(): Promise<string>;
}

/** The system's file dialogs. Each resolves to null if the user cancels. */
export interface DocumentPicker {
  pickDirectory(): Promise<PickedDirectory | null>;
  pickFile(): Promise<PickedFile | null>;
}
