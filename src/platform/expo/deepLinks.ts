import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import type { DeepLinks } from '../deepLinks';

// Scheduled notifications outlive a build, so their URLs must not depend on one. `createURL` can
// insert a development server's address, and `parse` reads the first segment as a host name.
const URL_PREFIX = 'tidemark://';
const DEV_CLIENT_HOST = 'expo-development-client';

function getPath(url: string): string {
  return url
    .slice(URL_PREFIX.length)
    .replace(/[?#].*/, '')
    .replace(/^\/+|\/+$/g, '');
}

function isAppUrl(url: string): boolean {
  return url.toLowerCase().startsWith(URL_PREFIX) && getPath(url) !== DEV_CLIENT_HOST;
}

export const expoDeepLinks: DeepLinks = {
  createUrl: (path) => URL_PREFIX + path,
  getPath,
  onOpen(handler) {
    function reportUrl(url: string | null): void {
      // The native module keeps the latest URL, which a later subscription would report again.
      clearInitialURL();
      if (url !== null && isAppUrl(url)) handler(url);
    }
    const subscription = addEventListener('url', ({ url }) => reportUrl(url));
    reportUrl(getLinkingURL());
    return () => subscription.remove();
  },
};
