import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card, CardHeader } from '@/components/Card';
import { ScaleTags } from '@/components/scales/ScaleTags';
import { getAlarmTitle, type Alarm } from '@/domain/alarms/alarm';
import { formatInstant } from '@/domain/time/timeFormat';
import { useLocalTime } from '@/hooks/useLocalTime';
import { toSessionParams } from '@/navigation/routes';

interface PendingPromptCardProps {
  alarm: Alarm;
  promptedAt: number;
  onDismiss: () => void;
}

export function PendingPromptCard({
  alarm,
  promptedAt,
  onDismiss,
}: PendingPromptCardProps): ReactNode {
  const navigation = useNavigation();
  const title = getAlarmTitle(alarm);
  return (
    <Card className="border border-accent">
      <CardHeader
        icon={BellRing}
        title={title}
        caption={`Waiting · ${formatInstant(promptedAt, useLocalTime())}`}
      />
      <ScaleTags scaleTypes={alarm.scaleTypes} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Dismiss"
          accessibilityLabel={`Dismiss ${title}`}
          variant="secondary"
          size="small"
          className="grow"
          onPress={onDismiss}
        />
        <Button
          label="Answer"
          accessibilityLabel={`Answer ${title}`}
          size="small"
          className="grow"
          onPress={() => navigation.navigate('Session', toSessionParams(alarm, promptedAt))}
        />
      </View>
    </Card>
  );
}
