import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useUniwind } from 'uniwind';
import { Tabs } from './Tabs';
import type { StackRoutes } from './routes';
import { usePromptNavigation } from './usePromptNavigation';
import { useColor } from '@/hooks/useColor';
import { AlarmEditorScreen } from '@/screens/alarm/AlarmEditor.screen';
import { RestoreScreen } from '@/screens/backup/Restore.screen';
import { HelpScreen } from '@/screens/help/Help.screen';
import { MeasurementDetailScreen } from '@/screens/history/MeasurementDetail.screen';
import { MeasureNowScreen } from '@/screens/session/MeasureNow.screen';
import { SessionScreen } from '@/screens/session/Session.screen';
import { TrendDetailScreen } from '@/screens/trends/TrendDetail.screen';

const Stack = createNativeStackNavigator<StackRoutes>();

function useNavigationTheme(): Theme {
  const theme = useUniwind().theme === 'dark' ? DarkTheme : DefaultTheme;
  return { ...theme, colors: { ...theme.colors, background: useColor('background') } };
}

/** No screen is a native modal, so dialogs and toasts always draw above the screens. */
export function RootNavigator(): ReactNode {
  const navigationRef = useNavigationContainerRef<StackRoutes>();
  const [isReady, setIsReady] = useState(false);
  const animation = useReducedMotion() ? 'none' : 'default';
  usePromptNavigation(navigationRef, isReady);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={useNavigationTheme()}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="AlarmEditor" component={AlarmEditorScreen} />
        <Stack.Screen name="MeasureNow" component={MeasureNowScreen} />
        <Stack.Screen name="Session" component={SessionScreen} />
        <Stack.Screen name="MeasurementDetail" component={MeasurementDetailScreen} />
        <Stack.Screen
          name="TrendDetail"
          component={TrendDetailScreen}
          // From iOS 26 a swipe anywhere goes back, which would compete with a drag on a chart.
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="Restore" component={RestoreScreen} />
        <Stack.Screen name="Help" component={HelpScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
