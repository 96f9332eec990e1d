import BellRing from 'lucide-react-native/icons/bell-ring';
import { useStore } from 'zustand';
import { useAction } from './useAction';
import { useServices } from './useServices';
import { useShowDialog } from '@/components/DialogProvider';
import type { NotificationPermission } from '@/platform/notifier';

interface PermissionControls {
  /** Null until the first sync has read it. */
  permission: NotificationPermission | null;
  /** Explains notifications and shows the system prompt, unless the user has answered it before. */
  askOnFirstUse: () => void;
  /** Shows the system prompt while the system allows it, and opens its settings after that. */
  fixPermission: () => void;
  fixLabel: string;
}

const FAILURE_MESSAGE = 'That didn’t work. You can allow notifications in your phone’s settings.';

export function useNotificationPermission(): PermissionControls {
  const { scheduler, settings, adapters } = useServices();
  const showDialog = useShowDialog();
  const permission = useStore(scheduler.store, (state) => state.permission);
  const isBlocked = permission === 'blocked';

  const askOnFirstUse = useAction(async () => {
    if (permission !== 'canAsk' || settings.getSettings().hasAskedPermission) return;
    const choice = await showDialog({
      icon: BellRing,
      title: 'Let your alarms ring',
      message:
        'Alarms arrive as notifications, so your phone will ask you to allow them. They show the alarm’s name and never your answers.',
      actions: [{ id: 'continue', label: 'Continue', variant: 'primary' }],
      cancelLabel: 'Not now',
    });
    if (choice === 'continue') await scheduler.requestPermission();
  }, FAILURE_MESSAGE);

  const fixPermission = useAction(
    () => (isBlocked ? adapters.device.openSystemSettings() : scheduler.requestPermission()),
    FAILURE_MESSAGE,
  );

  return {
    permission,
    askOnFirstUse: askOnFirstUse.run,
    fixPermission: fixPermission.run,
    fixLabel: isBlocked ? 'Open settings' : 'Allow notifications',
  };
}
