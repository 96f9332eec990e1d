import type { DocumentPicker, PickedFile } from '@/platform/documentPicker';
import type { Mailer } from '@/platform/mailer';
import type { ShareSheet } from '@/platform/shareSheet';
import { FakeFileStore } from '@test/fakes/fileStore';
import { usePreviewStore } from '../previewStore';
import { createDownloadLink, showSystemDialog, type DownloadLink } from '../systemDialogStore';

export const previewFileStore = new FakeFileStore();

async function linkFile(uri: string): Promise<DownloadLink> {
  const name = uri.slice(uri.lastIndexOf('/') + 1);
  return createDownloadLink(name, await previewFileStore.readUri(uri));
}

export const previewMailer: Mailer = {
  isAvailable: async () => usePreviewStore.getState().hasMailApp,
  async composeMail({ subject, body, attachmentUris }) {
    const downloads = await Promise.all(attachmentUris.map(linkFile));
    const buttonLabels = ['Discard draft', 'Done'];
    const choice = await showSystemDialog({ title: subject, body, downloads, buttonLabels });
    return choice === 'Done' ? 'closed' : 'cancelled';
  },
};

export const previewShareSheet: ShareSheet = {
  async shareFile(uri) {
    await showSystemDialog({
      title: 'Share',
      body: 'This stands in for the system share sheet.',
      downloads: [await linkFile(uri)],
      buttonLabels: ['Done'],
    });
  },
};

/** The files in the one directory that the preview offers. The control panel lists them. */
export const savedTextByName = new Map<string, string>();

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? { byteCount: file.size, readText: () => file.text() } : null);
    };
    input.click();
  });
}

export const previewDocumentPicker: DocumentPicker = {
  pickFile,
  pickDirectory: async () => ({
    async createFile(name) {
      return {
        writeText: async (text) => void savedTextByName.set(name, text),
        delete: async () => void savedTextByName.delete(name),
      };
    },
  }),
};
