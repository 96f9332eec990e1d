import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The surface at the bottom of a screen. It extends under the home indicator. */
export function Footer({ padding = 12, ...props }: ViewProps & { padding?: number }): ReactNode {
  return (
    <View
      className="flex-row flex-wrap items-center gap-2 rounded-t-3xl bg-surface px-4"
      style={{ paddingTop: padding, paddingBottom: useSafeAreaInsets().bottom + padding }}
      {...props}
    />
  );
}
