import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { AlarmWithStatus } from '../hooks/useAlarmStatuses';
import { AlarmStatusLine } from './AlarmStatusLine';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { Toggle } from '@/components/Toggle';
import { Touchable } from '@/components/Touchable';
import { ScaleTags } from '@/components/scales/ScaleTags';
import { getAlarmTitle } from '@/domain/alarms/alarm';
import { describeSchedule } from '@/domain/alarms/describeSchedule';
import { useAction } from '@/hooks/useAction';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useLocalTime } from '@/hooks/useLocalTime';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useServices } from '@/hooks/useServices';

export function AlarmCard({ alarm, status }: AlarmWithStatus): ReactNode {
  const navigation = useNavigation();
  const { alarms } = useServices();
  const { askOnFirstUse } = useNotificationPermission();
  const title = getAlarmTitle(alarm);
  const hasLargeText = useHasLargeText();
  const setEnabled = useAction(async (enabled: boolean) => {
    await alarms.setAlarmEnabled(alarm.id, enabled);
    if (enabled) askOnFirstUse();
  }, 'The alarm couldn’t be changed. Please try again.');

  // The switch is a sibling of the button, since screen readers cannot reach a nested control.
  return (
    <Card className="p-0">
      <Touchable
        accessibilityHint="Edits the alarm"
        onPress={() => navigation.navigate('AlarmEditor', { alarm })}
        className="gap-3 p-4"
      >
        <View className={hasLargeText ? 'pt-8' : 'pr-16'}>
          <Text variant="heading">{title}</Text>
          <Text variant="caption">{describeSchedule(alarm, useLocalTime())}</Text>
        </View>
        <ScaleTags scaleTypes={alarm.scaleTypes} />
        <AlarmStatusLine status={status} />
      </Touchable>
      <View className="absolute top-2 right-4">
        <Toggle label={`${title} alarm`} isOn={alarm.enabled} onChange={setEnabled.run} />
      </View>
    </Card>
  );
}
