import type { ComponentType } from 'react';
import type { Clock } from './clock';
import type { Database } from './database';
import type { DateTimePickerProps } from './dateTimePicker';
import type { DeepLinks } from './deepLinks';
import type { Device } from './device';
import type { DocumentPicker } from './documentPicker';
import type { FileStore } from './fileStore';
import type { Mailer } from './mailer';
import type { Notifier } from './notifier';
import type { SettingsStore } from './settingsStore';
import type { ShareSheet } from './shareSheet';

/** Everything that the app needs from the phone. An entry point passes these to `App`. */
export interface Adapters {
  clock: Clock;
  deepLinks: DeepLinks;
  device: Device;
  documentPicker: DocumentPicker;
  fileStore: FileStore;
  mailer: Mailer;
  notifier: Notifier;
  settingsStore: SettingsStore;
  shareSheet: ShareSheet;
  openDatabase: () => Promise<Database>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
