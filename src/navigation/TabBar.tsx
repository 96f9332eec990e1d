import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { cn } from 'heroui-native/utils';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import House from 'lucide-react-native/icons/house';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import type { TabRoutes } from './routes';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { Footer } from '@/layouts/Footer';

const TAB_ICONS = { Home: House, History: NotebookText, Trends: ChartSpline, Export: Send };

/** iOS has no trait for a tab, and would read it as plain text. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  function pressTab({ key, name }: { key: string; name: string }): void {
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name, undefined, { merge: true });
  }

  return (
    <Footer role="tablist" padding={8}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        return (
          <Touchable
            key={route.key}
            role={TAB_ROLE}
            aria-selected={isSelected}
            onPress={() => pressTab(route)}
            className="flex-1 items-center gap-0.5"
          >
            <View
              className={cn(
                'h-8 w-14 items-center justify-center overflow-hidden rounded-2xl',
                isSelected && 'bg-accent-tint',
              )}
            >
              <Icon
                icon={TAB_ICONS[route.name as keyof TabRoutes]}
                color={isSelected ? 'accent' : 'muted'}
                size={22}
              />
            </View>
            <Text
              variant="footnote"
              maxFontSizeMultiplier={1.3}
              className={cn(isSelected && 'font-semibold text-accent')}
            >
              {route.name}
            </Text>
          </Touchable>
        );
      })}
    </Footer>
  );
}
