import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Alarm } from '@/domain/alarms/alarm';
import type { Measurement } from '@/domain/measurements/measurement';
import type { Prompt } from '@/domain/measurements/session';
import type { ScaleType } from '@/domain/scales/scaleType';
import type { EpochDay } from '@/domain/time/localTime';
import type { Period } from '@/domain/trends/period';

export type TabRoutes = {
  Home: undefined;
  /** `unitLabels` narrows a day to the labels of one units trend. Its first item is shown. */
  History: { scaleType?: ScaleType; unitLabels?: string[]; epochDay?: EpochDay } | undefined;
  Trends: undefined;
  Export: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  AlarmEditor: { alarm: Alarm | null };
  MeasureNow: undefined;
  Session: { scaleTypes: ScaleType[]; prompt: Prompt | null; unitLabel?: string };
  MeasurementDetail: { measurement: Measurement };
  TrendDetail: { scaleType: ScaleType; unitLabel: string | null; period: Period };
  Restore: undefined;
  Help: undefined;
};

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  StackScreenProps<'Tabs'>
>;

export function toSessionParams(alarm: Alarm, promptedAt: number | null): StackRoutes['Session'] {
  return {
    scaleTypes: alarm.scaleTypes,
    prompt: { alarmId: alarm.id, alarmName: alarm.name, promptedAt },
  };
}

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation()
    interface RootParamList extends StackRoutes {}
  }
}
