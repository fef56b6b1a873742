import { screen, userEvent } from '@testing-library/react-native';

import { pickPhotos, requestPhotoPermission, resizePhoto, takeInterruptedPick } from '@/lib/photos';
import { renderScreen } from '@tests/support/render-screen';

import { PhotoStrip } from './photo-strip';

jest.mock('@/lib/photos');

async function openSourceSheet(uris: string[] = []) {
  const onAdd = jest.fn();
  const { services } = await renderScreen(
    <PhotoStrip uris={uris} maxCount={2} onAdd={onAdd} onRemove={jest.fn()} />,
  );
  await userEvent.press(screen.getByRole('button', { name: 'Add photo' }));
  return { onAdd, services };
}

beforeEach(() => {
  jest.mocked(takeInterruptedPick).mockResolvedValue([]);
  jest.mocked(requestPhotoPermission).mockResolvedValue(true);
  jest.mocked(resizePhoto).mockImplementation(async (uri, maxEdgePx) => `${uri}@${maxEdgePx}`);
});

it('adds picked photos resized to 2000 px', async () => {
  jest.mocked(pickPhotos).mockResolvedValue(['a', 'b']);
  const { onAdd } = await openSourceSheet();

  await userEvent.press(screen.getByRole('button', { name: 'Choose from library' }));

  expect(onAdd).toHaveBeenCalledWith(['a@2000', 'b@2000']);
});

it('recovers a photo that was taken while Android ended the app', async () => {
  jest.mocked(takeInterruptedPick).mockResolvedValue(['a']);
  const { onAdd } = await openSourceSheet();

  await userEvent.press(await screen.findByRole('button', { name: 'Use the photo from before the restart' }));

  expect(onAdd).toHaveBeenCalledWith(['a@2000']);
});

it('names the limit when the strip is full', async () => {
  await openSourceSheet(['a', 'b']);

  expect(screen.getByText('You can attach up to 2 photos.')).toBeOnTheScreen();
});

it.each([
  ['Take a photo', /no access to the camera/],
  ['Choose from library', /no access to your photos/],
])('explains a refused permission for "%s"', async (sourceLabel, expectedText) => {
  jest.mocked(requestPhotoPermission).mockResolvedValue(false);
  await openSourceSheet();

  await userEvent.press(screen.getByRole('button', { name: sourceLabel }));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('opens the system settings after a refused permission', async () => {
  jest.mocked(requestPhotoPermission).mockResolvedValue(false);
  const { services } = await openSourceSheet();
  await userEvent.press(screen.getByRole('button', { name: 'Take a photo' }));

  await userEvent.press(await screen.findByRole('button', { name: 'Open settings' }));

  expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
});
