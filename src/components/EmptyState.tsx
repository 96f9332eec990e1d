import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { Illustration, type IllustrationName } from './Illustration';
import { Text } from './Text';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  action: { label: string; icon?: LucideIcon; onPress: () => void };
}

export function EmptyState({ illustration, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-4 px-4 py-3">
      <Illustration name={illustration} />
      <View className="max-w-80 gap-1">
        <Text variant="heading" role="heading" className="text-center font-bold text-xl">
          {title}
        </Text>
        <Text className="text-center text-muted">{message}</Text>
      </View>
      <Button {...action} className="px-7" />
    </View>
  );
}
