export interface ShareSheet {
  /** Resolves when the sheet closes. The system does not report a cancel. */
  shareFile(uri: string, format: 'csv' | 'zip'): Promise<void>;
}
