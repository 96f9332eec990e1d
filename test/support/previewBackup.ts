import type { Preview } from './preview';

/** Answers the file dialog of the Restore screen with a file that holds `text`. */
export async function chooseBackupFile(preview: Preview, text: string) {
  const fileChooser = preview.page.waitForEvent('filechooser');
  await preview.press(/^Choose (another )?file$/);
  const file = { name: 'renamed.txt', mimeType: 'text/plain', buffer: Buffer.from(text) };
  await (await fileChooser).setFiles(file);
}

export async function openRestore(preview: Preview) {
  await preview.press('Export', 'tab');
  await preview.press('Restore');
}
