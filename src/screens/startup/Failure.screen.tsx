import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import type { StartupFailure } from '@/services/startup';

type FailureCause = StartupFailure | 'renderError';

const FAILURE_TEXTS: Record<FailureCause, { title: string; message: string }> = {
  unreadableDatabase: {
    title: 'Your diary couldn’t be opened',
    message:
      'It has been left exactly as it was. Check that your phone has free storage, then try again. Please don’t uninstall Tidemark, as that would erase it.',
  },
  newerDatabase: {
    title: 'Tidemark needs an update',
    message:
      'Your diary was saved by a newer version of Tidemark. It has been left exactly as it was, and will open once you update the app.',
  },
  renderError: {
    title: 'Something went wrong',
    message:
      'This screen couldn’t be shown. Your saved entries are safe and your alarms still ring.',
  },
};

interface FailureScreenProps {
  cause: FailureCause;
  onRetry: () => void;
}

export function FailureScreen({ cause, onRetry }: FailureScreenProps): ReactNode {
  return (
    <ScrollView className="bg-background" contentContainerClassName="grow p-safe-offset-4">
      <EmptyState
        illustration="error"
        {...FAILURE_TEXTS[cause]}
        action={{ label: 'Try again', onPress: onRetry }}
      />
    </ScrollView>
  );
}
