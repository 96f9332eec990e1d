import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, SectionHeading } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { Toggle } from '@/components/Toggle';
import { ScaleTags } from '@/components/scales/ScaleTags';
import { getAlarmTitle, ALARM_LIMIT_MESSAGE } from '@/domain/alarms/alarm';
import { NEVER_FIRES_MESSAGE } from '@/domain/alarms/alarmValidation';
import { describeSchedule } from '@/domain/alarms/describeSchedule';
import { findNextOccurrence } from '@/domain/alarms/recurrence';
import type { BackupAlarm } from '@/domain/backup/backup';
import type { AlarmChanges } from '@/domain/backup/merge';
import { formatCount } from '@/domain/text/count';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useLocalTime } from '@/hooks/useLocalTime';

interface AlarmPreviewProps {
  alarm: BackupAlarm;
  /** Without it, the card has no switch. */
  onChange?: (enabled: boolean) => void;
}

function AlarmPreview({ alarm, onChange }: AlarmPreviewProps): ReactNode {
  const localTime = useLocalTime();
  const title = getAlarmTitle(alarm);
  const canFire = findNextOccurrence(alarm, localTime) !== null;
  const hasLargeText = useHasLargeText();
  return (
    <Card>
      <View className={hasLargeText ? 'flex-col-reverse items-end' : 'flex-row items-center gap-3'}>
        <View className={hasLargeText ? 'self-stretch' : 'flex-1'}>
          <Text variant="heading">{title}</Text>
          <Text variant="caption">{describeSchedule(alarm, localTime)}</Text>
        </View>
        {onChange && canFire ? (
          <Toggle label={`${title} alarm`} isOn={alarm.enabled} onChange={onChange} />
        ) : (
          <Text variant="label" className="text-muted">
            {alarm.enabled ? 'On' : 'Off'}
          </Text>
        )}
      </View>
      <ScaleTags scaleTypes={alarm.scaleTypes} />
      {!canFire && <Text variant="caption">{NEVER_FIRES_MESSAGE}</Text>}
    </Card>
  );
}

interface RestoreAlarmsProps {
  alarms: AlarmChanges;
  onChange: (id: string, enabled: boolean) => void;
}

export function RestoreAlarms({ alarms, onChange }: RestoreAlarmsProps): ReactNode {
  const { added, updated, overLimitCount } = alarms;
  return (
    <>
      {overLimitCount > 0 && (
        <Notice
          icon={BellOff}
          hue="warning"
          title={ALARM_LIMIT_MESSAGE}
          message={`Tidemark has switched off ${formatCount(overLimitCount, 'alarm')} from this backup to stay within that.`}
        />
      )}
      {added.length > 0 && (
        <View>
          <SectionHeading>Alarms to add</SectionHeading>
          <Text variant="caption" className="px-1">
            Switch off any that shouldn’t ring on this phone.
          </Text>
        </View>
      )}
      {added.map((alarm) => (
        <AlarmPreview key={alarm.id} alarm={alarm} onChange={(isOn) => onChange(alarm.id, isOn)} />
      ))}
      {updated.length > 0 && <SectionHeading>Alarms to update</SectionHeading>}
      {updated.map((alarm) => (
        <AlarmPreview key={alarm.id} alarm={alarm} />
      ))}
    </>
  );
}
