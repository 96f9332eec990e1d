import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createExpoNotifier } from './notifier';

// jest-expo lacks the package's Android modules, so the real package cannot load.
jest.mock('expo-notifications', () => ({
  __esModule: true,
  AndroidImportance: { NONE: 2, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date', DAILY: 'daily', WEEKLY: 'weekly' },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const { HIGH, NONE } = Notifications.AndroidImportance;
const IS_IOS = Platform.OS === 'ios';
const EPOCH_MS = Date.parse('2027-01-11T08:00:00.250Z');
const PAYLOAD = {
  requestId: 'request',
  title: 'Coffee',
  body: 'Body',
  url: 'tidemark://session/a',
};
const DELIVERED = { requestId: 'request', alarmId: 'a', url: PAYLOAD.url, deliveredAt: EPOCH_MS };
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };

function buildNotification(epochMs = EPOCH_MS, data = { alarmId: 'a', url: PAYLOAD.url }) {
  const date = IS_IOS ? epochMs / 1000 : epochMs;
  return { date, request: { identifier: 'request', content: { data } } };
}

function emitResponse(notification) {
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]({ notification });
}

let notifier;
const handler = jest.fn();
const subscription = { remove: jest.fn() };
beforeEach(() => {
  jest.resetAllMocks();
  Notifications.setNotificationChannelAsync.mockResolvedValue({ importance: HIGH });
  Notifications.getLastNotificationResponse.mockReturnValue(null);
  Notifications.addNotificationResponseReceivedListener.mockReturnValue(subscription);
  Notifications.addNotificationReceivedListener.mockReturnValue(subscription);
  notifier = createExpoNotifier();
});

test('one request is kept for the test notification', () => {
  expect(notifier.maxRequestCount).toBe(IS_IOS ? 63 : 199);
});

test('a foreground notification is shown with sound', async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification(buildNotification())).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
  });
});

test.each([
  [
    { type: 'date', epochMs: EPOCH_MS },
    { type: 'date', date: EPOCH_MS },
  ],
  [
    { type: 'daily', hour: 8, minute: 5 },
    { type: 'daily', hour: 8, minute: 5 },
  ],
  [
    { type: 'weekly', weekday: 0, hour: 8, minute: 5 },
    { type: 'weekly', weekday: 1, hour: 8, minute: 5 },
  ],
])('schedules %j', async (trigger, expected) => {
  await notifier.schedule('a', trigger, PAYLOAD);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'request',
    content: {
      title: 'Coffee',
      body: 'Body',
      sound: true,
      data: { alarmId: 'a', url: PAYLOAD.url },
    },
    trigger: { ...expected, channelId: 'alarms' },
  });
});

test('the data of a request holds no null', async () => {
  await notifier.schedule(null, { type: 'date', epochMs: EPOCH_MS }, { ...PAYLOAD, url: null });

  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0].content.data).toStrictEqual({});
});

test('a high-importance channel exists before the system prompt, on Android only', async () => {
  let channelCalls;
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelCalls = [...Notifications.setNotificationChannelAsync.mock.calls];
    return GRANTED;
  });

  await notifier.requestPermission();

  expect(channelCalls).toMatchObject(IS_IOS ? [] : [['alarms', { importance: HIGH }]]);
});

test.each([
  [GRANTED, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'canAsk'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'canAsk'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'blocked'],
  [{ status: 'denied', granted: true, canAskAgain: true }, 'blocked'],
])('the permission %j is %s', async (status, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(status);

  expect(await notifier.getPermission()).toBe(expected);
});

test('a blocked channel blocks the permission, on Android only', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
  Notifications.setNotificationChannelAsync.mockResolvedValue({ importance: NONE });

  expect(await notifier.getPermission()).toBe(IS_IOS ? 'granted' : 'blocked');
});

test('lists the ids of scheduled requests', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'request' }]);

  expect(await notifier.listScheduledIds()).toEqual(['request']);
});

test.each([
  ['cancel', Notifications.cancelScheduledNotificationAsync],
  ['clearDelivered', Notifications.dismissNotificationAsync],
])('%s passes the request id on', async (method, libraryFunction) => {
  await notifier[method]('request');

  expect(libraryFunction).toHaveBeenCalledWith('request');
});

test('lists delivered notifications in milliseconds, also those without data', async () => {
  const notifications = [buildNotification(), buildNotification(EPOCH_MS, null)];
  Notifications.getPresentedNotificationsAsync.mockResolvedValue(notifications);

  expect(await notifier.listDelivered()).toEqual([
    DELIVERED,
    { ...DELIVERED, alarmId: null, url: null },
  ]);
});

test('a cold-start tap that also reaches the listener is reported once and cleared', () => {
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: buildNotification() });

  notifier.onTap(handler);
  emitResponse(buildNotification());

  expect(handler.mock.calls).toEqual([[DELIVERED]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('a tap on a later delivery of a repeating trigger is reported', () => {
  notifier.onTap(handler);

  emitResponse(buildNotification());
  emitResponse(buildNotification(EPOCH_MS + 86_400_000));

  expect(handler).toHaveBeenCalledTimes(2);
});

test('a foreground fire is reported', () => {
  notifier.onFire(handler);

  Notifications.addNotificationReceivedListener.mock.lastCall[0](buildNotification());

  expect(handler.mock.calls).toEqual([[DELIVERED]]);
});

test.each(['onTap', 'onFire'])('%s removes its listener on unsubscribe', (method) => {
  notifier[method](handler)();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
