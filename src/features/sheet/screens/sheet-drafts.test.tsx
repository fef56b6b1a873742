import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { deleteAccountDrafts } from '@/features/draft';
import { callFunction } from '@/lib/call-function';
import { publishOperatorSheetCallable } from '@domain/sheet/callables';
import { buildSheetContent } from '@domain/sheet/test-builders';
import { buildDraft } from '@tests/support/draft-builders';
import { SESSION_USER_ID } from '@tests/support/render-screen';
import {
  pressControls,
  readStoredRecord,
  renderEditor,
  storeDraft,
  stubEditorApis,
} from '@tests/support/render-sheet-editor';

jest.mock('@/features/attendance/api');
jest.mock('@/features/auth/api/session-api', () => ({ isSignedInAs: () => true }));
jest.mock('@/features/game/api');
jest.mock('@/features/game/sheet-api');
jest.mock('@/features/membership/api');
jest.mock('@/features/season/api');
jest.mock('@/lib/photos');

beforeEach(stubEditorApis);

describe('photo files', () => {
  async function renderWithPhoto() {
    const { fileStore } = await renderEditor();
    await pressControls('Add photo', 'Take a photo');
    await screen.findByLabelText('Open photo 1');
    return fileStore;
  }

  it('copies a photo out of the cache and stores its file name', async () => {
    const fileStore = await renderWithPhoto();

    const [photo] = (await readStoredRecord())!.draft.photos;

    expect([...fileStore.sourceUrisByFileName]).toEqual([[photo?.fileName, 'file:///cache/resized.jpg']]);
  });

  it.each([
    ['the photo is removed', ['Remove photo 1', 'Remove photo']],
    ['the draft is discarded', ['Discard', 'Discard draft']],
  ])('deletes the file when %s', async (_description, labels) => {
    const fileStore = await renderWithPhoto();

    await pressControls(...labels);

    await waitFor(() => expect(fileStore.sourceUrisByFileName.size).toBe(0));
  });

  it('deletes only the deleted account’s drafts and files', async () => {
    await storeDraft(buildDraft(), 'other-user');
    const fileStore = await renderWithPhoto();

    await deleteAccountDrafts(SESSION_USER_ID, fileStore);

    expect(fileStore.sourceUrisByFileName.size).toBe(0);
    expect(await AsyncStorage.getAllKeys()).toEqual(['draft:other-user:game_staff']);
  });
});

describe('operator', () => {
  it('requires a reason to correct a final game', async () => {
    await renderEditor({ isOperator: true, gameFields: { status: 'final', sheetId: 'accepted' } });
    await pressControls('Check and publish', 'Publish correction');

    expect(await screen.findByText('This is required.')).toBeOnTheScreen();
    expect(callFunction).not.toHaveBeenCalled();
  });

  it('corrects a final game against the revision that was opened', async () => {
    await renderEditor({ isOperator: true, gameFields: { status: 'final', sheetId: 'accepted' } });
    await pressControls('Check and publish');

    await fireEventAsync.changeText(screen.getByLabelText('Reason for the correction'), 'Wrong scorer');
    await pressControls('Publish correction');

    await screen.findByText('The result is published.');
    expect(jest.mocked(callFunction).mock.calls).toEqual([
      [
        publishOperatorSheetCallable,
        expect.objectContaining({
          baseSheetId: 'accepted',
          reason: 'Wrong scorer',
          photoKeys: ['photo-key'],
          content: buildSheetContent(),
        }),
      ],
    ]);
  });

  it('publishes a goalless result only after confirmation', async () => {
    await renderEditor({ isOperator: true });
    await pressControls('Check and publish');
    expect(screen.getByLabelText('Publish')).toBeDisabled();

    await pressControls(/^Nobody scored/);

    expect(screen.getByLabelText('Publish')).toBeEnabled();
  });

  it('warns that the sheet changed after the draft was started', async () => {
    await storeDraft(buildDraft({ isOperatorEdit: true, baseSheetId: 'replaced' }));

    await renderEditor({ isOperator: true, gameFields: { status: 'awaiting_review', sheetId: 'accepted' } });

    expect(await screen.findByText('There is a newer sheet')).toBeOnTheScreen();
  });
});

describe('draft state on Home and the game', () => {
  it('neither shows nor sends another account’s queued draft', async () => {
    await storeDraft(buildDraft({ status: 'queued' }), 'other-user');

    const { mediaStore } = await renderEditor({ initialRouteName: 'Start' });
    await pressControls(/^Submit the game sheet/);

    expect(await screen.findByLabelText('Ice Owls 0 : 0 Blizzard')).toBeOnTheScreen();
    expect(mediaStore.put).not.toHaveBeenCalled();
  });

  it('shows upload progress', async () => {
    const photos = [
      { fileName: 'first.jpg', key: 'uploaded' },
      { fileName: 'second.jpg', key: null },
    ];
    await storeDraft(buildDraft({ status: 'queued', photos }));

    await renderEditor({ initialRouteName: 'Start' });

    expect(await screen.findAllByText(/Photos uploaded: 1 of 2/)).toHaveLength(2);
  });

  it('edits a queued draft only after taking it out of the queue', async () => {
    onlineManager.setOnline(false);
    await storeDraft(buildDraft({ status: 'queued' }));
    await renderEditor({ initialRouteName: 'Start' });

    await pressControls('View draft', 'Stop sending and edit');

    expect(await screen.findByLabelText('Add goal')).toBeOnTheScreen();
    expect((await readStoredRecord())?.draft.status).toBe('editing');
  });

  it('keeps a refused draft readable after the game stopped accepting sheets', async () => {
    const failure = { reason: 'sheet_already_submitted', values: { teamName: 'Blizzard' } } as const;
    await storeDraft(buildDraft({ status: 'refused', failure }));
    await renderEditor({ initialRouteName: 'Start', gameFields: { status: 'final', sheetId: 'accepted' } });

    await pressControls('View draft');

    expect(await screen.findByText('17 home-center')).toBeOnTheScreen();
    expect(screen.getByText('Blizzard already submitted a sheet for this game.')).toBeOnTheScreen();
  });
});
