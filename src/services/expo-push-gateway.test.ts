import { expoPushGateway } from './expo-push-gateway';

jest.mock('expo-notifications', () => ({
  getPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  setNotificationHandler: jest.fn(),
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const notifications = jest.requireMock('expo-notifications');

const PAYLOAD = { alertId: 'request_user', userId: 'user', targetKind: 'game', targetId: 'game-1' };

// The shapes that the library's NotificationRecords.swift and NotificationSerializer.java produce.
const IOS_REQUEST = {
  trigger: { type: 'push', payload: { aps: { sound: 'default' }, ...PAYLOAD } },
  content: { title: 'New game', body: 'Ice Owls vs Blizzard', data: null },
};
const ANDROID_REQUEST = {
  trigger: { type: 'push', channelId: null },
  content: { title: null, data: { 'google.message_id': '0:1', ...PAYLOAD } },
};

it.each([
  ['a grant', { status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  ['iOS before the prompt', { status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  ['Android 13 before the prompt', { status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  ['a refusal', { status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  ['Android with notifications disabled', { status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('reports the permission state of %s', async (_description, response, expectedState) => {
  notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await expoPushGateway.permissionState()).toBe(expectedState);
});

it.each([
  ['iOS', IOS_REQUEST],
  ['Android', ANDROID_REQUEST],
])('reports and clears the tap that started the app on %s', (_platform, request) => {
  const listener = jest.fn();
  notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: { request } });

  expoPushGateway.onOpen(listener);

  expect(listener.mock.calls).toEqual([[PAYLOAD]]);
  expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it('ignores a tap on a notification with an unknown payload', () => {
  const listener = jest.fn();
  expoPushGateway.onOpen(listener);
  const [emitResponse] = notifications.addNotificationResponseReceivedListener.mock.lastCall;

  emitResponse({ notification: { request: { trigger: null, content: { data: { campaign: '1' } } } } });

  expect(listener).not.toHaveBeenCalled();
});

it('reports a foreground push with its text', () => {
  const listener = jest.fn();
  expoPushGateway.onReceive(listener);
  const [emitNotification] = notifications.addNotificationReceivedListener.mock.lastCall;

  emitNotification({ request: IOS_REQUEST });

  expect(listener).toHaveBeenCalledWith({
    title: 'New game',
    body: 'Ice Owls vs Blizzard',
    payload: PAYLOAD,
  });
});
