import type { Unsubscribe } from '@/lib/emitter';

export interface DeepLinks {
  /** Turns "session/42" into "tidemark://session/42". */
  createUrl(path: string): string;
  /** The inverse of `createUrl`, without the query string. */
  getPath(url: string): string;
  /** Reports each URL that opens the app, including the one that launched it. */
  onOpen(handler: (url: string) => void): Unsubscribe;
}
