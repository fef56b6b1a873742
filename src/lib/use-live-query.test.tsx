import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent } from '@testing-library/react-native';

import { QueryView, Text } from '@/components/ui';
import { buildFailingLiveSource } from '@tests/support/live-sources';
import { renderScreen } from '@tests/support/render-screen';

import { AppError } from './errors';
import { type LiveSource, useLiveQuery } from './use-live-query';

const UNREACHABLE_ERROR = new AppError('Unreachable.', { reason: 'unreachable' });

function LiveText({ source }: { source: LiveSource<string> }) {
  return <QueryView query={useLiveQuery(['text'], source)}>{(text) => <Text>{text}</Text>}</QueryView>;
}

async function renderLoadedText() {
  const stopListener = jest.fn();
  let failListener: (error: Error) => void;
  const source: LiveSource<string> = (onData, onError) => {
    onData('Standings');
    failListener = onError;
    return stopListener;
  };
  await renderScreen(<LiveText source={source} />);
  return { stopListener, emitError: (error: Error) => act(async () => failListener(error)) };
}

it('keeps showing data after a connection error', async () => {
  const { emitError } = await renderLoadedText();

  await emitError(UNREACHABLE_ERROR);

  expect(screen.getByText('Standings')).toBeOnTheScreen();
});

it('drops data that the user may no longer read', async () => {
  const { emitError } = await renderLoadedText();

  await emitError(new AppError('Denied.', { reason: 'permission_denied' }));

  expect(screen.getByText('No access')).toBeOnTheScreen();
});

it('ends the listener with its screen', async () => {
  const { stopListener } = await renderLoadedText();

  await screen.unmountAsync();

  expect(stopListener).toHaveBeenCalledTimes(1);
});

it('starts a new listener on retry', async () => {
  const source = jest.fn(buildFailingLiveSource<string>(UNREACHABLE_ERROR));
  await renderScreen(<LiveText source={source} />);

  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(source).toHaveBeenCalledTimes(2);
});

it('says that uncached data needs a connection', async () => {
  onlineManager.setOnline(false);

  await renderScreen(<LiveText source={() => jest.fn()} />);

  expect(screen.getByText('You are offline')).toBeOnTheScreen();
});
