import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { AlarmStatus } from '@/domain/alarms/alarmStatus';
import { formatInstant } from '@/domain/time/timeFormat';
import { useColor, type ColorToken } from '@/hooks/useColor';
import { useLocalTime, type LocalTime } from '@/hooks/useLocalTime';

interface StatusDisplay {
  icon: LucideIcon;
  color: ColorToken;
  text: string;
  detail?: string;
}

function describeStatus(status: AlarmStatus, localTime: LocalTime): StatusDisplay {
  if (status.type === 'off') return { icon: BellOff, color: 'muted', text: 'Off' };
  if (status.type === 'neverFires') {
    const detail = 'All of its times fall in quiet hours or on quiet days.';
    return { icon: BellOff, color: 'warning', text: 'Off: it would never ring', detail };
  }
  const nextTime = formatInstant(status.nextFireAt, localTime);
  const next = `Next: ${nextTime}`;
  const missed = `Would ring: ${nextTime}`;
  switch (status.type) {
    case 'scheduled':
      return { icon: Bell, color: 'accent', text: next };
    case 'limited': {
      const until = formatInstant(status.scheduledUntil, localTime);
      const detail = `Covered until ${until}. It stops then, unless you open Tidemark first.`;
      return { icon: Bell, color: 'accent', text: next, detail };
    }
    case 'notNotifying':
      return { icon: BellOff, color: 'warning', text: 'Not notifying', detail: missed };
    case 'notScheduled':
      return {
        icon: TriangleAlert,
        color: 'danger',
        text: 'Couldn’t be scheduled',
        detail: missed,
      };
  }
}

export function AlarmStatusLine({ status }: { status: AlarmStatus }): ReactNode {
  const { icon, color, text, detail } = describeStatus(status, useLocalTime());
  return (
    <View className="flex-row gap-2 border-t border-separator pt-3">
      <View className="pt-0.5">
        <Icon icon={icon} color={color} size={16} />
      </View>
      <View className="flex-1">
        <Text variant="label" className="text-sm" style={{ color: useColor(color) }}>
          {text}
        </Text>
        {detail !== undefined && <Text variant="caption">{detail}</Text>}
      </View>
    </View>
  );
}
