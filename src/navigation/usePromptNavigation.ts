import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { toSessionParams, type StackRoutes } from './routes';
import { getAlarmTitle } from '@/domain/alarms/alarm';
import { useServices } from '@/hooks/useServices';
import { useShowToast } from '@/hooks/useShowToast';
import type { PromptEvent } from '@/services/prompt.service';

/** Screens that can hold unsaved input, which a prompt must not replace. */
const INPUT_ROUTES: string[] = [
  'Session',
  'AlarmEditor',
  'MeasurementDetail',
  'Restore',
] satisfies (keyof StackRoutes)[];

/** Opens a session for each tapped notification and each link, once `isReady`. */
export function usePromptNavigation(
  navigation: NavigationContainerRef<StackRoutes>,
  isReady: boolean,
): void {
  const { prompts } = useServices();
  const showToast = useShowToast();

  const handlePromptEvent = useEffectEvent((event: PromptEvent) => {
    const route = navigation.getCurrentRoute();
    const isInputOpen = INPUT_ROUTES.includes(route?.name ?? '');
    const openPrompt = route?.name === 'Session' ? route.params.prompt : null;
    if (event.type === 'failed') {
      showToast('error', 'That prompt couldn’t be opened. You can answer it from Home.');
    } else if (event.type === 'unknownAlarm') {
      if (!isInputOpen) navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
      showToast('info', 'That alarm no longer exists.');
    } else if (!isInputOpen) {
      navigation.navigate('Session', toSessionParams(event.alarm, event.promptedAt));
    } else if (openPrompt?.alarmId === event.alarm.id) {
      // The open session keeps its input and now answers the later of the two prompts.
      const promptedAt = Math.max(openPrompt.promptedAt ?? 0, event.promptedAt ?? 0) || null;
      navigation.navigate('Session', toSessionParams(event.alarm, promptedAt));
    } else if (event.promptedAt === null) {
      showToast('info', 'Finish here first, then open the link again.');
    } else {
      showToast('info', `“${getAlarmTitle(event.alarm)}” is waiting for you on Home.`);
    }
  });

  useEffect(() => {
    if (isReady) return prompts.onPromptOpen((event) => handlePromptEvent(event));
  }, [isReady, prompts]);
}
