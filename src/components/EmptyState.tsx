import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button } from './Button';
import { Illustration, type IllustrationName } from './Illustration';
import { Text } from './Text';
import { useHasLargeText } from '@/hooks/useHasLargeText';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  action: { label: string; icon?: LucideIcon; onPress: () => void };
  /** On a short screen, puts the illustration beside the text so that the action stays in view. */
  isCompact?: boolean;
}

const SHORT_SCREEN_HEIGHT = 720;

export function EmptyState(props: EmptyStateProps): ReactNode {
  const { illustration, title, message, action, isCompact } = props;
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  const hasLargeText = useHasLargeText();
  const isRow = isCompact && isShortScreen && !hasLargeText;
  const columnIllustrationSize = isShortScreen ? 100 : 144;
  const textAlignment = isRow ? 'text-left' : 'text-center';
  return (
    <View className="grow items-center justify-center gap-4 p-4">
      <View className={cn('items-center gap-4', isRow && 'flex-row self-stretch')}>
        <Illustration name={illustration} size={isRow ? 72 : columnIllustrationSize} />
        <View className="max-w-80 shrink gap-1">
          <Text
            variant="heading"
            role="heading"
            maxFontSizeMultiplier={1.6}
            className={cn('font-bold text-xl', textAlignment)}
          >
            {title}
          </Text>
          <Text className={cn('text-muted', textAlignment)}>{message}</Text>
        </View>
      </View>
      <Button {...action} className={cn('px-7', isRow && 'self-stretch')} />
    </View>
  );
}
