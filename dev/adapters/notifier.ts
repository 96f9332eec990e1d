import type { NotificationPermission } from '@/platform/notifier';
import { FakeNotifier } from '@test/fakes/notifier';
import { usePreviewStore } from '../previewStore';
import { showSystemDialog } from '../systemDialogStore';
import { previewClock } from './clock';

class PreviewNotifier extends FakeNotifier {
  override async requestPermission(): Promise<NotificationPermission> {
    if (this.permission === 'canAsk') {
      const choice = await showSystemDialog({
        title: 'Allow Tidemark to send you notifications?',
        body: 'This stands in for the system prompt.',
        buttonLabels: ['Don’t allow', 'Allow'],
      });
      usePreviewStore.setState({ permission: choice === 'Allow' ? 'granted' : 'blocked' });
    }
    return this.permission;
  }
}

export const previewNotifier = new PreviewNotifier(previewClock);

function applyPreviewState(): void {
  const { permission, fault } = usePreviewStore.getState();
  previewNotifier.permission = permission;
  previewNotifier.isFailing = fault === 'schedule';
}

applyPreviewState();
usePreviewStore.subscribe(applyPreviewState);
