import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { devicePushChannel } from '../../../src/services/device/alerts/push-channel';
import { createDeviceNotifications } from '../../../src/services/device/notifications';

jest.mock('expo', () => ({ isRunningInExpoGo: jest.fn(() => false) }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { LOW: 4, DEFAULT: 5, HIGH: 6, MAX: 7 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const ALERT_URL = 'parvis://alerts/flood';
const CONTENT = { title: 'Alerte rouge', body: 'Crue', data: { url: ALERT_URL } };
const LOCAL_NOTIFICATION = {
  id: 'alert-flood',
  title: 'Alerte rouge',
  body: 'Crue',
  url: ALERT_URL,
  channelId: 'alerts-red',
};

function createNotification(trigger) {
  return { request: { trigger, content: CONTENT } };
}

afterEach(() => {
  jest.clearAllMocks();
  jest.useRealTimers();
});

describe('the push channel', () => {
  it('returns the native device token', async () => {
    Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'apns-token' });

    expect(await devicePushChannel.register()).toEqual({ token: 'apns-token', platform: 'ios' });
  });

  it('times out when the platform never issues a token', async () => {
    jest.useFakeTimers();
    Notifications.getDevicePushTokenAsync.mockReturnValue(new Promise(() => undefined));
    const registration = devicePushChannel.register();

    jest.runAllTimers();

    await expect(registration).rejects.toThrow('Timed out');
  });

  it.each([
    ['forwards a remote notification', { type: 'push' }, [[CONTENT]]],
    ['ignores the app’s own notification', null, []],
  ])('%s', (_name, trigger, expectedCalls) => {
    const listener = jest.fn();
    devicePushChannel.onMessage(listener);

    Notifications.addNotificationReceivedListener.mock.lastCall[0](createNotification(trigger));

    expect(listener.mock.calls).toEqual(expectedCalls);
  });

  it('forwards a new token', () => {
    const listener = jest.fn();
    devicePushChannel.onToken(listener);

    Notifications.addPushTokenListener.mock.lastCall[0]({ type: 'ios', data: 'new-token' });

    expect(listener).toHaveBeenCalledWith('new-token');
  });

  it('adds no token listener in Expo Go', () => {
    isRunningInExpoGo.mockReturnValueOnce(true);

    devicePushChannel.onToken(jest.fn());

    expect(Notifications.addPushTokenListener).not.toHaveBeenCalled();
  });

  it('unregisters from the platform', async () => {
    await devicePushChannel.unregister();

    expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalled();
  });
});

describe('the notification service', () => {
  it.each([
    [{ type: 'push' }, false],
    [{ type: 'channel', channelId: 'alerts-red' }, true],
    [{ type: 'date' }, true],
    [null, true],
  ])('in the foreground, presents the trigger %j: %s', async (trigger, isShown) => {
    createDeviceNotifications();
    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

    expect(await handleNotification(createNotification(trigger))).toMatchObject({
      shouldShowBanner: isShown,
      shouldShowList: isShown,
      shouldPlaySound: isShown,
    });
  });

  it('shows a notification at once, under its id and on its channel', async () => {
    await createDeviceNotifications().show(LOCAL_NOTIFICATION);

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'alert-flood',
      content: { ...CONTENT, sound: 'default' },
      trigger: { channelId: 'alerts-red' },
    });
  });

  it('schedules a notification with a date trigger', async () => {
    const date = new Date('2027-03-01T08:00:00Z');

    await createDeviceNotifications().schedule(LOCAL_NOTIFICATION, date);

    const [{ trigger }] = Notifications.scheduleNotificationAsync.mock.lastCall;
    expect(trigger).toEqual({ type: 'date', date, channelId: 'alerts-red' });
  });

  it('maps the importance of a channel', async () => {
    await createDeviceNotifications().configureChannel({
      id: 'red',
      name: 'Rouge',
      importance: 'max',
    });

    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith('red', {
      name: 'Rouge',
      importance: 7,
    });
  });

  it('returns the link of the tap that launched the app, and clears it', () => {
    Notifications.getLastNotificationResponse.mockReturnValue({
      notification: createNotification({ type: 'push' }),
    });

    expect(createDeviceNotifications().consumeLaunchUrl()).toBe(ALERT_URL);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('forwards the link of a tap in the running app', () => {
    const listener = jest.fn();
    createDeviceNotifications().subscribeToTaps(listener);

    Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]({
      notification: createNotification({ type: 'push' }),
    });

    expect(listener).toHaveBeenCalledWith(ALERT_URL);
  });
});
