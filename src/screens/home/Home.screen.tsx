import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AlarmCard } from './components/AlarmCard';
import { HeroCard } from './components/HeroCard';
import { PendingPrompts } from './components/PendingPrompts';
import { QuickTiles } from './components/QuickTiles';
import { SchedulerNotice } from './components/SchedulerNotice';
import { useAlarmStatuses } from './hooks/useAlarmStatuses';
import { Button } from '@/components/Button';
import { Card, SectionHeading } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { QueryView } from '@/components/QueryView';
import { useDiaryQuery } from '@/hooks/useDiaryQuery';
import { useServices } from '@/hooks/useServices';
import { TabLayout, TabScrollView } from '@/layouts/Tab.layout';
import type { TabScreenProps } from '@/navigation/routes';
import { BackupReminder } from '@/screens/backup/components/BackupReminder';

export function HomeScreen({ navigation }: TabScreenProps<'Home'>): ReactNode {
  const { alarms } = useServices();
  const query = useDiaryQuery(['alarms'], alarms.listAlarms);
  const alarmStatuses = useAlarmStatuses(query.data ?? []);
  const addAlarmAction = {
    label: 'Add alarm',
    icon: Plus,
    onPress: () => navigation.navigate('AlarmEditor', { alarm: null }),
  };

  return (
    <TabLayout title="Tidemark">
      <TabScrollView>
        <HeroCard alarmStatuses={alarmStatuses} />
        <PendingPrompts alarms={query.data ?? []} />
        <SchedulerNotice alarmStatuses={alarmStatuses} />
        {!query.isError && <QuickTiles />}
        <QueryView query={query}>
          {({ length: alarmCount }) =>
            alarmCount === 0 ? (
              <Card className="grow p-0">
                <EmptyState
                  isCompact
                  illustration="alarm"
                  title="No alarms yet"
                  message="Get a gentle reminder to note how you feel."
                  action={addAlarmAction}
                />
              </Card>
            ) : (
              <>
                <View className="mt-1 flex-row flex-wrap items-start justify-between">
                  <SectionHeading>Alarms</SectionHeading>
                  <Button {...addAlarmAction} variant="tinted" size="small" />
                </View>
                {alarmStatuses.map(({ alarm, status }) => (
                  <AlarmCard key={alarm.id} alarm={alarm} status={status} />
                ))}
              </>
            )
          }
        </QueryView>
        {!query.isError && <BackupReminder />}
      </TabScrollView>
    </TabLayout>
  );
}
