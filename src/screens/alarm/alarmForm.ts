import type { AlarmSettings } from '@/domain/alarms/alarm';
import { parseWholeNumber } from '@/domain/text/wholeNumber';
import type { LocalDateTime } from '@/domain/time/localTime';

/** The editor's state. It keeps the name and the interval as typed. */
export interface AlarmForm extends Omit<AlarmSettings, 'name' | 'intervalValue'> {
  nameText: string;
  intervalText: string;
}

export interface AlarmFormProps {
  form: AlarmForm;
  onChange: (changes: Partial<AlarmForm>) => void;
}

export function createAlarmForm(startAt: LocalDateTime): AlarmForm {
  return {
    nameText: '',
    scaleTypes: [],
    intervalText: '2',
    intervalUnit: 'hour',
    startAt,
    maskedWeekdays: [],
    maskFromHour: null,
    maskToHour: null,
    enabled: true,
  };
}

export function toAlarmForm(alarm: AlarmSettings): AlarmForm {
  return {
    nameText: alarm.name ?? '',
    scaleTypes: alarm.scaleTypes,
    intervalText: String(alarm.intervalValue),
    intervalUnit: alarm.intervalUnit,
    startAt: alarm.startAt,
    maskedWeekdays: alarm.maskedWeekdays,
    maskFromHour: alarm.maskFromHour,
    maskToHour: alarm.maskToHour,
    enabled: alarm.enabled,
  };
}

export function toAlarmSettings({ nameText, intervalText, ...form }: AlarmForm): AlarmSettings {
  return {
    ...form,
    name: nameText.trim() || null,
    intervalValue: parseWholeNumber(intervalText) ?? NaN,
  };
}
