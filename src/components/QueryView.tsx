import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { EmptyState } from './EmptyState';

interface QueryViewProps<Data> {
  query: { data: Data | undefined; isError: boolean; refetch: () => Promise<unknown> };
  children: (data: Data) => ReactNode;
}

/** Most reads finish within this delay, so their skeleton is never seen. */
const SKELETON_DELAY_MS = 150;

function Skeleton(): ReactNode {
  return (
    <Animated.View entering={FadeIn.delay(SKELETON_DELAY_MS).duration(200)}>
      <View accessible role="progressbar" aria-label="Loading" className="gap-3">
        {[0, 1, 2].map((index) => (
          <View key={index} className="flex-row items-center gap-3 rounded-3xl bg-surface p-4">
            <View className="size-10 rounded-full bg-surface-tertiary" />
            <View className="flex-1 gap-2">
              <View className="h-3.5 w-1/2 rounded-full bg-surface-tertiary" />
              <View className="h-3 w-3/4 rounded-full bg-surface-secondary" />
            </View>
          </View>
        ))}
      </View>
    </Animated.View>
  );
}

/** Renders the loading and error states of `query`, and `children` once it has data. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  if (query.isError) {
    return (
      <ScrollView contentContainerClassName="grow">
        <EmptyState
          illustration="error"
          title="This didn’t load"
          message="Tidemark couldn’t read your diary just now. Nothing has been lost."
          action={{ label: 'Try again', onPress: () => void query.refetch() }}
        />
      </ScrollView>
    );
  }
  return query.data === undefined ? <Skeleton /> : children(query.data);
}
