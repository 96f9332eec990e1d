import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { Card, CardHeader } from './Card';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function ExpandableCard({
  children,
  ...header
}: ComponentProps<typeof CardHeader>): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card className="gap-0 p-0">
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="px-4 py-3"
      >
        <CardHeader {...header}>
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="muted" />
        </CardHeader>
      </Touchable>
      {isExpanded && (
        <Animated.View entering={FadeIn.duration(180)}>
          <View className="gap-3 px-4 pb-4">{children}</View>
        </Animated.View>
      )}
    </Card>
  );
}
