import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMutation } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { Button, Text } from '@/components/ui';
import { AppError } from '@/lib/errors';
import type { PushGateway } from '@/services/push-gateway';
import { createFakePushGateway } from '@dev/fakes/fake-push-gateway';
import type { PushPayload } from '@domain/alert/push-message';
import { pressButton } from '@tests/support/press-button';
import { renderScreen, SESSION_USER_ID } from '@tests/support/render-screen';

import { deleteDeviceToken, markAlertRead, saveDeviceToken } from './api';
import { PushProvider } from './components/push-provider';
import { useUnregisterDevice } from './push-hooks';

jest.mock('./api');

const PAYLOAD: PushPayload = {
  alertId: 'alert-1',
  userId: SESSION_USER_ID,
  targetKind: 'post',
  targetId: 'post-1',
};
const EXPECTED_ROUTE = expect.objectContaining({ name: 'Post', params: { postId: 'post-1' } });
const OFFLINE_ERROR = new AppError('The device is offline.', { reason: 'offline' });

function UnregisterButton() {
  const unregistration = useMutation({ mutationFn: useUnregisterDevice() });
  return <Button label={unregistration.status} onPress={unregistration.mutate} />;
}

function renderProvider(pushGateway: PushGateway) {
  return renderScreen(
    <PushProvider>
      <UnregisterButton />
    </PushProvider>,
    { services: { pushGateway } },
  );
}

async function renderRegisteredDevice(pushGateway: PushGateway): Promise<void> {
  jest.mocked(saveDeviceToken).mockResolvedValue('token-id');
  await pushGateway.requestPermission();
  await renderProvider(pushGateway);
  await waitFor(() => expect(saveDeviceToken).toHaveBeenCalled());
}

it('neither asks for permission nor registers at launch', async () => {
  const pushGateway = createFakePushGateway();

  await renderProvider(pushGateway);

  expect(await pushGateway.permissionState()).toBe('undetermined');
  expect(saveDeviceToken).not.toHaveBeenCalled();
});

it('saves the token when permission is granted', async () => {
  const pushGateway = createFakePushGateway();

  await renderRegisteredDevice(pushGateway);

  expect(saveDeviceToken).toHaveBeenCalledWith(
    { token: await pushGateway.register(), platform: 'ios' },
    undefined,
  );
});

it('opens the push that started the app and marks its alert as read', async () => {
  const pushGateway = createFakePushGateway();
  pushGateway.tapNotification(PAYLOAD);

  const { onNavigate } = await renderProvider(pushGateway);

  expect(onNavigate).toHaveBeenCalledWith(EXPECTED_ROUTE);
  expect(markAlertRead).toHaveBeenCalledWith('alert-1');
});

it('ignores a push that was sent to another account', async () => {
  const pushGateway = createFakePushGateway();
  const { onNavigate } = await renderProvider(pushGateway);

  await act(async () => pushGateway.tapNotification({ ...PAYLOAD, userId: 'previous-user' }));

  expect(onNavigate).not.toHaveBeenCalled();
});

it('shows a foreground push as a toast that opens its target', async () => {
  const pushGateway = createFakePushGateway();
  const { onNavigate } = await renderProvider(pushGateway);

  await act(async () => pushGateway.sendMessage({ title: 'New comment', body: 'Sold?', payload: PAYLOAD }));
  await pressButton('View');

  expect(pushGateway.sentMessages).toHaveLength(1);
  expect(onNavigate).toHaveBeenCalledWith(EXPECTED_ROUTE);
});

it('keeps the open post mounted when a push opens another post', async () => {
  const Stack = createNativeStackNavigator<{ Post: { postId: string } }>();
  const pushGateway = createFakePushGateway();
  await renderScreen(
    <Stack.Navigator>
      <Stack.Screen name="Post" initialParams={{ postId: 'open-post' }}>
        {({ route }) => (
          <PushProvider>
            <Text>{route.params.postId}</Text>
          </PushProvider>
        )}
      </Stack.Screen>
    </Stack.Navigator>,
    { services: { pushGateway } },
  );

  await act(async () => pushGateway.tapNotification(PAYLOAD));

  expect(await screen.findByText('post-1')).toBeOnTheScreen();
  expect(screen.getByText('open-post', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('deletes a token whose registration finishes during sign-out', async () => {
  let finishRegistration = (_tokenId: string): void => undefined;
  jest.mocked(saveDeviceToken).mockReturnValueOnce(new Promise((resolve) => (finishRegistration = resolve)));
  await renderRegisteredDevice(createFakePushGateway());
  await pressButton('idle');

  await act(async () => finishRegistration('late-token-id'));

  expect(await screen.findByRole('button', { name: 'success' })).toBeOnTheScreen();
  expect(deleteDeviceToken).toHaveBeenCalledWith('late-token-id');
});

it.each([
  { canDelete: true, canInvalidate: false, expectedStatus: 'success' },
  { canDelete: false, canInvalidate: true, expectedStatus: 'success' },
  { canDelete: false, canInvalidate: false, expectedStatus: 'error' },
])(
  'unregisters with $expectedStatus when canDelete is $canDelete and canInvalidate is $canInvalidate',
  async ({ canDelete, canInvalidate, expectedStatus }) => {
    const settleRequest = (isSuccess: boolean) =>
      isSuccess ? Promise.resolve() : Promise.reject(OFFLINE_ERROR);
    jest.mocked(deleteDeviceToken).mockImplementation(() => settleRequest(canDelete));
    await renderRegisteredDevice({
      ...createFakePushGateway(),
      unregister: () => settleRequest(canInvalidate),
    });

    await pressButton('idle');

    expect(await screen.findByRole('button', { name: expectedStatus })).toBeOnTheScreen();
    expect(deleteDeviceToken).toHaveBeenCalledWith('token-id');
  },
);
