import { shareAsync } from 'expo-sharing';
import type { ShareSheet } from '../shareSheet';

/** Android offers the apps that accept the MIME type. iOS uses the file's extension. */
const MIME_TYPES = { csv: 'text/csv', zip: 'application/zip' };

export const expoShareSheet: ShareSheet = {
  shareFile: (uri, format) => shareAsync(uri, { mimeType: MIME_TYPES[format] }),
};
