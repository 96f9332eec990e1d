import { FakeClock } from './clock';
import { openMemoryDatabase, type MemoryDatabase } from './database';
import { FakeDeepLinks } from './deepLinks';
import { FakeDevice } from './device';
import { FakeDocumentPicker } from './documentPicker';
import { FakeFileStore } from './fileStore';
import { FakeMailer } from './mail';
import { FakeNotifier } from './notifier';
import { FakeSettingsStore } from './settingsStore';
import { FakeShareSheet } from './shareSheet';
import type { Adapters } from '@/platform/adapters';

/** One phone. It outlives an app process, so a test can launch the app on it more than once. */
export interface FakeAdapters extends Adapters {
  clock: FakeClock;
  database: MemoryDatabase;
  deepLinks: FakeDeepLinks;
  device: FakeDevice;
  documentPicker: FakeDocumentPicker;
  fileStore: FakeFileStore;
  mailer: FakeMailer;
  notifier: FakeNotifier;
  shareSheet: FakeShareSheet;
}

interface FakeAdapterOptions {
  platform?: 'ios' | 'android';
  databaseFile?: Uint8Array;
}

export async function createFakeAdapters(options: FakeAdapterOptions = {}): Promise<FakeAdapters> {
  const clock = new FakeClock();
  const database = await openMemoryDatabase(options.databaseFile);
  return {
    clock,
    database,
    deepLinks: new FakeDeepLinks(),
    device: new FakeDevice(),
    documentPicker: new FakeDocumentPicker(),
    fileStore: new FakeFileStore(),
    mailer: new FakeMailer(),
    notifier: new FakeNotifier(clock, options.platform),
    settingsStore: new FakeSettingsStore(),
    shareSheet: new FakeShareSheet(),
    openDatabase: async () => database,
    DateTimePicker: () => null,
  };
}
