import type { Device } from '@/platform/device';
import { expoDevice } from '@/platform/expo/device';
import { usePreviewStore } from '../previewStore';
import { showSystemDialog } from '../systemDialogStore';

/** A change to the simulated phone reaches the app as a return to the foreground. */
export const previewDevice: Device = {
  ...expoDevice,
  async openSystemSettings() {
    const choice = await showSystemDialog({
      title: 'Settings',
      body: 'This stands in for Tidemark’s page in the system settings.',
      buttonLabels: ['Back', 'Turn on notifications'],
    });
    if (choice !== 'Back') usePreviewStore.setState({ permission: 'granted' });
  },
  onForeground: (handler) => usePreviewStore.subscribe(() => handler()),
};
