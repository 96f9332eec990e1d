import { create } from 'zustand';

export interface DownloadLink {
  name: string;
  url: string;
}

/** A fake of a screen of the phone's OS or of another app. */
interface SystemDialog {
  title: string;
  body: string;
  downloads?: DownloadLink[];
  buttonLabels: string[];
}

export const useSystemDialogStore = create<{
  dialog: (SystemDialog & { close: (buttonLabel: string) => void }) | null;
}>(() => ({ dialog: null }));

/** Resolves to the label of the pressed button. */
export function showSystemDialog(dialog: SystemDialog): Promise<string> {
  return new Promise((resolve) => {
    function close(buttonLabel: string): void {
      useSystemDialogStore.setState({ dialog: null });
      resolve(buttonLabel);
    }
    useSystemDialogStore.setState({ dialog: { ...dialog, close } });
  });
}

export function createDownloadLink(name: string, content: string | Uint8Array): DownloadLink {
  return { name, url: URL.createObjectURL(new Blob([content as BlobPart])) };
}
