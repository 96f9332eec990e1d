import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { TabBar } from './TabBar';
import type { TabRoutes } from './routes';
import { ExportScreen } from '@/screens/export/Export.screen';
import { HistoryScreen } from '@/screens/history/History.screen';
import { HomeScreen } from '@/screens/home/Home.screen';
import { TrendsScreen } from '@/screens/trends/Trends.screen';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactNode {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Trends" component={TrendsScreen} />
      <Tab.Screen name="Export" component={ExportScreen} />
    </Tab.Navigator>
  );
}
