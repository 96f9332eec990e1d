import type { ReactNode } from 'react';
import { PendingPromptCard } from './PendingPromptCard';
import { Button } from '@/components/Button';
import type { Alarm } from '@/domain/alarms/alarm';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';

const MIN_COUNT_TO_DISMISS_ALL = 3;

/** Newest first. */
export function PendingPrompts({ alarms }: { alarms: Alarm[] }): ReactNode {
  const { dismissPrompt } = useServices().alarms;
  const prompts = alarms
    .flatMap((alarm) =>
      alarm.pendingPromptAt === null ? [] : { alarm, promptedAt: alarm.pendingPromptAt },
    )
    .sort((a, b) => b.promptedAt - a.promptedAt);
  const dismiss = useAction(
    (dismissed: typeof prompts) =>
      Promise.all(dismissed.map(({ alarm, promptedAt }) => dismissPrompt(alarm.id, promptedAt))),
    'The prompt couldn’t be dismissed. Please try again.',
  );
  return (
    <>
      {prompts.length >= MIN_COUNT_TO_DISMISS_ALL && (
        <Button
          label={`Dismiss all ${prompts.length} waiting prompts`}
          variant="secondary"
          size="small"
          onPress={() => dismiss.run(prompts)}
        />
      )}
      {prompts.map((prompt) => (
        <PendingPromptCard
          key={prompt.alarm.id}
          {...prompt}
          onDismiss={() => dismiss.run([prompt])}
        />
      ))}
    </>
  );
}
