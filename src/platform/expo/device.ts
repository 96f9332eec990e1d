import { randomUUID } from 'expo-crypto';
import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { hide } from 'expo-splash-screen';
import { AppState, Linking, Platform } from 'react-native';
import type { Device } from '../device';

export const expoDevice: Device = {
  createId: () => randomUUID(),
  playHapticTick() {
    // On Android, selectionAsync drives the vibrator directly instead of using system haptics.
    const feedback =
      Platform.OS === 'android'
        ? performAndroidHapticsAsync(AndroidHaptics.Context_Click)
        : selectionAsync();
    feedback.catch(() => undefined);
  },
  hideSplashScreen: () => hide(),
  openSystemSettings: async () => Linking.openSettings(),
  onForeground(handler) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') handler();
    });
    return () => subscription.remove();
  },
};
