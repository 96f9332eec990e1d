import type { Unsubscribe } from '@/lib/emitter';

export interface Device {
  /** Returns a random UUID. */
  createId(): string;
  /** Never throws: haptics are optional feedback. */
  playHapticTick(): void;
  hideSplashScreen(): void;
  openSystemSettings(): Promise<void>;
  onForeground(handler: () => void): Unsubscribe;
}
