import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';

/** Renders nothing while `message` is null, and announces each new message. */
export function FieldError({ message }: { message: string | null }): ReactNode {
  useAnnouncement(message);
  if (message === null) return null;
  return (
    <View role="alert" className="flex-row gap-1.5">
      <View className="pt-0.5">
        <Icon icon={CircleAlert} color="danger" size={16} />
      </View>
      <Text variant="caption" className="flex-1 font-medium text-danger">
        {message}
      </Text>
    </View>
  );
}
