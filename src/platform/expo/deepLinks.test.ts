import * as Linking from 'expo-linking';
import { expoDeepLinks } from './deepLinks';
import { createEmitter } from '@/lib/emitter';

jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(),
  clearInitialURL: jest.fn(),
  getLinkingURL: jest.fn(),
}));

const SESSION_URL = 'tidemark://session/42';
const handler = jest.fn();
let urlEvents;
let latestUrl;

function openUrl(url) {
  latestUrl = url;
  urlEvents.emit({ url });
}

beforeEach(() => {
  handler.mockClear();
  urlEvents = createEmitter();
  latestUrl = null;
  Linking.addEventListener.mockImplementation((_type, listener) => ({
    remove: urlEvents.subscribe(listener),
  }));
  Linking.getLinkingURL.mockImplementation(() => latestUrl);
  Linking.clearInitialURL.mockImplementation(() => (latestUrl = null));
});

test('creates a URL with the app scheme', () => {
  expect(expoDeepLinks.createUrl('session/42')).toBe(SESSION_URL);
});

test.each([
  SESSION_URL,
  `${SESSION_URL}/`,
  `${SESSION_URL}?a=%`,
  `${SESSION_URL}#a`,
  'tidemark:///session/42',
])('reads the path of %s', (url) => {
  expect(expoDeepLinks.getPath(url)).toBe('session/42');
});

test('reports the URL that launched the app', () => {
  openUrl(SESSION_URL);
  expoDeepLinks.onOpen(handler);
  expect(handler.mock.calls).toEqual([[SESSION_URL]]);
});

test('reports each URL that opens the running app', () => {
  expoDeepLinks.onOpen(handler);
  openUrl(SESSION_URL);
  openUrl(SESSION_URL);
  expect(handler.mock.calls).toEqual([[SESSION_URL], [SESSION_URL]]);
});

test('does not repeat a URL to a later subscription', () => {
  const unsubscribe = expoDeepLinks.onOpen(() => undefined);
  openUrl(SESSION_URL);
  unsubscribe();
  expoDeepLinks.onOpen(handler);
  expect(handler).not.toHaveBeenCalled();
});

test.each(['tidemark', 'exp+tidemark'])(
  'ignores the development launcher URL with scheme %s',
  (scheme) => {
    expoDeepLinks.onOpen(handler);
    openUrl(`${scheme}://expo-development-client/?url=metro`);
    expect(handler).not.toHaveBeenCalled();
  },
);

test('reports nothing after unsubscribing', () => {
  expoDeepLinks.onOpen(handler)();
  openUrl(SESSION_URL);
  expect(handler).not.toHaveBeenCalled();
});
