import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Card, CardHeader } from '@/components/Card';
import { useAction } from '@/hooks/useAction';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useServices } from '@/hooks/useServices';
import { useShowToast } from '@/hooks/useShowToast';

export function TestNotificationCard(): ReactNode {
  const { scheduler } = useServices();
  const { permission, fixLabel, fixPermission } = useNotificationPermission();
  const showToast = useShowToast();
  const isGranted = permission === 'granted';
  const sendTest = useAction(async () => {
    await scheduler.sendTestNotification();
    showToast('info', 'It will arrive in a few seconds. Try locking your phone.');
  }, 'The test notification couldn’t be sent. Please try again.');

  return (
    <Card>
      <CardHeader
        icon={BellRing}
        title="Check that alarms reach you"
        caption={isGranted ? 'Notifications are allowed' : 'Allow notifications, then send a test'}
      />
      {isGranted ? (
        <Button
          label="Send a test notification"
          variant="tinted"
          size="small"
          onPress={sendTest.run}
        />
      ) : (
        <Button label={fixLabel} variant="tinted" size="small" onPress={fixPermission} />
      )}
    </Card>
  );
}
