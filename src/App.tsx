import '../global.css';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { HeroUINativeProvider, type HeroUINativeConfig } from 'heroui-native/provider';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogProvider } from '@/components/DialogProvider';
import { LocalTimeProvider } from '@/hooks/useLocalTime';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Adapters } from '@/platform/adapters';
import { FailureScreen } from '@/screens/startup/Failure.screen';
import { ServicesProvider } from '@/screens/startup/ServicesProvider';
import { useStartup } from '@/screens/startup/useStartup';

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

const HERO_UI_CONFIG: HeroUINativeConfig = {
  devInfo: { stylingPrinciples: false },
  textProps: { maxFontSizeMultiplier: 2 },
  toast: {
    // On iOS the overlay would take VoiceOver's focus each time that a toast appears.
    disableFullWindowOverlay: true,
    // The margin keeps a toast off the buttons of the header.
    contentWrapper: (toasts) => (
      <View className="pointer-events-box-none mt-18 flex-1">{toasts}</View>
    ),
  },
};

export function App({ adapters }: { adapters: Adapters }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const { startup, retryStartup } = useStartup(adapters);
  if (startup.status === 'loading' || (!areFontsLoaded && fontError === null)) return null;

  return (
    <GestureHandlerRootView onLayout={() => adapters.device.hideSplashScreen()}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <HeroUINativeProvider config={HERO_UI_CONFIG}>
            <StatusBar style="auto" />
            {startup.status === 'failed' ? (
              <FailureScreen cause={startup.cause} onRetry={retryStartup} />
            ) : (
              <ServicesProvider services={startup.services}>
                <ErrorBoundary
                  fallbackRender={({ resetErrorBoundary }) => (
                    <FailureScreen cause="renderError" onRetry={resetErrorBoundary} />
                  )}
                >
                  <LocalTimeProvider>
                    <DialogProvider>
                      <RootNavigator />
                    </DialogProvider>
                  </LocalTimeProvider>
                </ErrorBoundary>
              </ServicesProvider>
            )}
          </HeroUINativeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
