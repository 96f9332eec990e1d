import { createEmitter, type Unsubscribe } from '@/lib/emitter';
import type { DeepLinks } from '@/platform/deepLinks';

const URL_PREFIX = 'tidemark://';

export class FakeDeepLinks implements DeepLinks {
  readonly openEvents = createEmitter<string>();

  createUrl(path: string): string {
    return URL_PREFIX + path;
  }

  getPath(url: string): string {
    return url.replace(URL_PREFIX, '').replace(/\?.*/, '');
  }

  onOpen(handler: (url: string) => void): Unsubscribe {
    return this.openEvents.subscribe(handler);
  }
}
