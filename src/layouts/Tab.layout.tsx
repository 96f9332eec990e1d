import { useNavigation } from '@react-navigation/native';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Header } from './Header';
import { IconButton } from '@/components/Button';
import { Text } from '@/components/Text';

interface TabLayoutProps {
  title: string;
  /** Controls that stay in the header, below the title. */
  headerContent?: ReactNode;
  /** Usually a TabScrollView. */
  children: ReactNode;
}

export function TabLayout({ title, headerContent, children }: TabLayoutProps): ReactNode {
  const navigation = useNavigation();
  return (
    <View className="flex-1 bg-background">
      <Header>
        <View className="flex-row items-center gap-3">
          <Text variant="largeTitle" role="heading" className="flex-1 pl-1">
            {title}
          </Text>
          <IconButton
            icon={CircleQuestionMark}
            label="Help"
            onPress={() => navigation.navigate('Help')}
          />
        </View>
        {headerContent}
      </Header>
      {children}
    </View>
  );
}

export function TabScrollView({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      contentContainerClassName="grow gap-3 p-4"
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    >
      {children}
    </ScrollView>
  );
}
