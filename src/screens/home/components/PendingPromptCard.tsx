import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card, CardHeader } from '@/components/Card';
import { getAlarmTitle, type Alarm } from '@/domain/alarms/alarm';
import { formatInstant } from '@/domain/time/timeFormat';
import { useAction } from '@/hooks/useAction';
import { useLocalTime } from '@/hooks/useLocalTime';
import { useServices } from '@/hooks/useServices';
import { toSessionParams } from '@/navigation/routes';

interface PendingPromptCardProps {
  alarm: Alarm;
  promptedAt: number;
}

export function PendingPromptCard({ alarm, promptedAt }: PendingPromptCardProps): ReactNode {
  const navigation = useNavigation();
  const { alarms } = useServices();
  const title = getAlarmTitle(alarm);
  const dismiss = useAction(
    () => alarms.dismissPrompt(alarm.id, promptedAt),
    'The prompt couldn’t be dismissed. Please try again.',
  );
  return (
    <Card className="border border-accent">
      <CardHeader
        icon={BellRing}
        title={title}
        caption={`Waiting · ${formatInstant(promptedAt, useLocalTime())}`}
      />
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Dismiss"
          accessibilityLabel={`Dismiss ${title}`}
          variant="secondary"
          size="small"
          className="grow"
          onPress={dismiss.run}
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
