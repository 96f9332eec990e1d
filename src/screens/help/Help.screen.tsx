import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ALARM_TOPICS } from './alarmTopics';
import { TestNotificationCard } from './components/TestNotificationCard';
import { DATA_TOPICS } from './dataTopics';
import type { HelpTopic } from './helpTopic';
import { SCALE_TOPICS } from './scaleTopics';
import { SectionHeading } from '@/components/Card';
import { ExpandableCard } from '@/components/ExpandableCard';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { StackLayout } from '@/layouts/Stack.layout';

function TopicList({ topics }: { topics: HelpTopic[] }): ReactNode {
  return (
    <View className="gap-2">
      {topics.map(({ paragraphs, ...header }) => (
        <ExpandableCard key={header.title} {...header}>
          {paragraphs.map(({ heading, text }) => (
            <View key={heading} className="gap-0.5">
              <Text variant="label" className="text-sm">
                {heading}
              </Text>
              <Text className="text-muted">{text}</Text>
            </View>
          ))}
        </ExpandableCard>
      ))}
    </View>
  );
}

export function HelpScreen(): ReactNode {
  return (
    <StackLayout title="Help">
      <SectionHeading>Alarms</SectionHeading>
      <TestNotificationCard />
      <TopicList topics={ALARM_TOPICS} />
      <SectionHeading>Scales</SectionHeading>
      <Notice
        icon={Stethoscope}
        title="A diary, not a diagnosis"
        message="Tidemark gives no diagnosis. A score describes your answers. If anything worries you, talk to a clinician."
      />
      <TopicList topics={SCALE_TOPICS} />
      <SectionHeading>Your data</SectionHeading>
      <TopicList topics={DATA_TOPICS} />
    </StackLayout>
  );
}
