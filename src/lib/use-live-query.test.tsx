import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent } from '@testing-library/react-native';

import { Button, QueryView, Text } from '@/components/ui';
import { buildFailingLiveSource, buildLiveSource } from '@tests/support/live-sources';
import { pressButton } from '@tests/support/press-button';
import { renderScreen } from '@tests/support/render-screen';

import { AppError } from './errors';
import { useLiveList } from './use-live-list';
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

describe('useLiveList', () => {
  const ITEMS = Array.from({ length: 320 }, (_, index) => index);
  const watchItems = jest.fn((itemLimit: number) => buildLiveSource(ITEMS.slice(0, itemLimit)));

  function LiveList({ name }: { name: string }) {
    const { data = [], loadMore } = useLiveList(['items'], watchItems);
    return <Button label={`${name} ${data.length}`} onPress={loadMore} />;
  }

  it('loads 320 items for fewer than 640 reads', async () => {
    await renderScreen(<LiveList name="List" />);

    while (!screen.queryByText('List 320')) await pressButton(/^List/);

    const readCount = watchItems.mock.calls.reduce((sum, [itemLimit]) => sum + itemLimit, 0);
    expect(readCount).toBeLessThan(640);
  });

  it('pages two lists with one query key independently', async () => {
    await renderScreen(
      <>
        <LiveList name="First" />
        <LiveList name="Second" />
      </>,
    );

    for (const name of [/^First/, /^First/, /^Second/]) await pressButton(name);

    expect(screen.getByText('First 80')).toBeOnTheScreen();
    expect(screen.getByText('Second 40')).toBeOnTheScreen();
  });
});
