import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from '@/App';
import type { Adapters } from '@/platform/adapters';
import { NativeDateTimePicker } from '@/platform/expo/DateTimePicker';
import { expoClock } from '@/platform/expo/clock';
import { openExpoDatabase } from '@/platform/expo/database';
import { expoDeepLinks } from '@/platform/expo/deepLinks';
import { expoDevice } from '@/platform/expo/device';
import { expoDocumentPicker } from '@/platform/expo/documentPicker';
import { expoFileStore } from '@/platform/expo/fileStore';
import { expoMailer } from '@/platform/expo/mailer';
import { createExpoNotifier } from '@/platform/expo/notifier';
import { createMmkvSettingsStore } from '@/platform/expo/settingsStore';
import { expoShareSheet } from '@/platform/expo/shareSheet';

// App hides the splash screen once it has something to show.
void preventAutoHideAsync();

const adapters: Adapters = {
  clock: expoClock,
  deepLinks: expoDeepLinks,
  device: expoDevice,
  documentPicker: expoDocumentPicker,
  fileStore: expoFileStore,
  mailer: expoMailer,
  notifier: createExpoNotifier(),
  settingsStore: createMmkvSettingsStore(),
  shareSheet: expoShareSheet,
  openDatabase: openExpoDatabase,
  DateTimePicker: NativeDateTimePicker,
};

registerRootComponent(() => createElement(App, { adapters }));
