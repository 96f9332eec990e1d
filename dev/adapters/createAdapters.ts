import type { Adapters } from '@/platform/adapters';
import { openExpoDatabase } from '@/platform/expo/database';
import { FakeDeepLinks } from '@test/fakes/deepLinks';
import { runPendingCommand } from '../sample/diaryCommands';
import { BrowserDateTimePicker } from './DateTimePicker';
import { previewClock } from './clock';
import { openFaultyDatabase } from './database';
import { previewDevice } from './device';
import { previewDocumentPicker, previewFileStore, previewMailer, previewShareSheet } from './files';
import { previewNotifier } from './notifier';

export async function createPreviewAdapters(): Promise<Adapters> {
  const database = await openExpoDatabase();
  await runPendingCommand(database);
  return {
    clock: previewClock,
    deepLinks: new FakeDeepLinks(),
    device: previewDevice,
    documentPicker: previewDocumentPicker,
    fileStore: previewFileStore,
    mailer: previewMailer,
    notifier: previewNotifier,
    settingsStore: {
      getString: (key) => localStorage.getItem(key) ?? undefined,
      setString: (key, value) => localStorage.setItem(key, value),
    },
    shareSheet: previewShareSheet,
    openDatabase: () => openFaultyDatabase(database),
    DateTimePicker: BrowserDateTimePicker,
  };
}
