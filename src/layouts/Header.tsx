import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The surface at the top of every screen. It extends under the status bar. */
export function Header({ children }: { children: ReactNode }): ReactNode {
  return (
    <View
      className="z-10 gap-3 rounded-b-3xl bg-surface px-4 pb-3 shadow-surface"
      style={{ paddingTop: useSafeAreaInsets().top + 12 }}
    >
      {children}
    </View>
  );
}
