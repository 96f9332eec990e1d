import MoonStar from 'lucide-react-native/icons/moon-star';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { AlarmFormProps } from '../alarmForm';
import { Card, CardHeader } from '@/components/Card';
import { Stepper } from '@/components/Stepper';
import { Text } from '@/components/Text';
import { Toggle } from '@/components/Toggle';
import { formatHour } from '@/domain/time/timeFormat';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLocalTime } from '@/hooks/useLocalTime';

const NIGHT_MASK = { maskFromHour: 22, maskToHour: 7 };
const NO_MASK = { maskFromHour: null, maskToHour: null };

interface HourRowProps {
  label: string;
  quantityName: string;
  hour: number;
  onChange: (hour: number) => void;
}

function HourRow({ label, quantityName, hour, onChange }: HourRowProps): ReactNode {
  const { uses24HourClock } = useLocalTime();
  const hourText = formatHour(hour, uses24HourClock);
  useAnnouncement(hourText, { skipsFirst: true });
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2 pl-1">
      <Text className="font-medium">{label}</Text>
      <Stepper quantityName={quantityName} onStep={(step) => onChange((hour + step + 24) % 24)}>
        <Text variant="numeral" className="min-w-20 text-center">
          {hourText}
        </Text>
      </Stepper>
    </View>
  );
}

export function MaskedHoursCard({ form, onChange }: AlarmFormProps): ReactNode {
  const { maskFromHour, maskToHour } = form;
  const hasMask = maskFromHour !== null && maskToHour !== null;
  return (
    <Card>
      <CardHeader
        icon={MoonStar}
        title="Quiet hours"
        caption={hasMask ? 'No prompts in these hours' : 'Off, so it can ring at night'}
      >
        <Toggle
          label="Quiet hours"
          isOn={hasMask}
          onChange={(isOn) => onChange(isOn ? NIGHT_MASK : NO_MASK)}
        />
      </CardHeader>
      {hasMask && (
        <>
          <HourRow
            label="From"
            quantityName="start of quiet hours"
            hour={maskFromHour}
            onChange={(hour) => onChange({ maskFromHour: hour })}
          />
          <HourRow
            label="Until"
            quantityName="end of quiet hours"
            hour={maskToHour}
            onChange={(hour) => onChange({ maskToHour: hour })}
          />
        </>
      )}
    </Card>
  );
}
