import { createEmitter, type Unsubscribe } from '@/lib/emitter';
import type { Device } from '@/platform/device';

export class FakeDevice implements Device {
  readonly foregroundEvents = createEmitter();
  hapticTickCount = 0;
  systemSettingsOpenCount = 0;
  isSplashScreenVisible = true;
  private idCount = 0;

  createId(): string {
    this.idCount += 1;
    return `00000000-0000-4000-8000-${String(this.idCount).padStart(12, '0')}`;
  }

  playHapticTick(): void {
    this.hapticTickCount += 1;
  }

  hideSplashScreen(): void {
    this.isSplashScreenVisible = false;
  }

  async openSystemSettings(): Promise<void> {
    this.systemSettingsOpenCount += 1;
  }

  onForeground(handler: () => void): Unsubscribe {
    return this.foregroundEvents.subscribe(handler);
  }
}
