import { performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { AppState, Linking, Platform } from 'react-native';
import { expoDevice } from './device';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  performAndroidHapticsAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));

const playHaptics = Platform.OS === 'android' ? performAndroidHapticsAsync : selectionAsync;

beforeEach(() => jest.clearAllMocks());

test("plays the platform's selection haptic", () => {
  playHaptics.mockResolvedValue(undefined);
  expoDevice.playHapticTick();
  expect(playHaptics).toHaveBeenCalledTimes(1);
});

test('handles a rejected haptic', () => {
  const rejection = Promise.reject(new Error('No haptic engine'));
  const catchSpy = jest.spyOn(rejection, 'catch');
  playHaptics.mockReturnValue(rejection);
  expoDevice.playHapticTick();
  expect(catchSpy).toHaveBeenCalled();
});

test('rejects if system settings cannot be opened', async () => {
  Linking.openSettings.mockRejectedValue(new Error('No activity'));
  await expect(expoDevice.openSystemSettings()).rejects.toThrow('No activity');
});

test('reports only the active state as the foreground', () => {
  const handler = jest.fn();
  expoDevice.onForeground(handler);
  const [, listener] = AppState.addEventListener.mock.lastCall;
  for (const state of ['inactive', 'background', 'active']) listener(state);
  expect(handler).toHaveBeenCalledTimes(1);
});

test('removes its listener on unsubscribe', () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({ remove });
  expoDevice.onForeground(jest.fn())();
  expect(remove).toHaveBeenCalledTimes(1);
});
