import AsyncStorage from '@react-native-async-storage/async-storage';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { onlineManager } from '@tanstack/react-query';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { Touchable } from '@/components/ui/touchable';
import { watchTeamAttendance } from '@/features/attendance/api';
import {
  deleteAccountDrafts,
  type Draft,
  DraftProvider,
  GameSheetAction,
  getDraftId,
  SheetTasks,
} from '@/features/draft';
import { createDraftStorage } from '@/features/draft/draft-storage';
import { watchGame, watchGames } from '@/features/game/api';
import { fetchProfiles, fetchSheetRevision } from '@/features/game/sheet-api';
import { watchRoster, watchUserMemberships } from '@/features/membership/api';
import { watchSeason } from '@/features/season/api';
import { callFunction } from '@/lib/call-function';
import { pickPhotos, requestPhotoPermission, resizePhoto } from '@/lib/photos';
import type { SheetRouteParams } from '@/navigation/routes/sheet-routes';
import type { Game } from '@domain/game/types';
import { publishOperatorSheetCallable } from '@domain/sheet/callables';
import { buildSheetContent, buildTeamLineup } from '@domain/sheet/test-builders';
import type { Membership, Role } from '@domain/team/types';
import { buildGame, buildMembership, buildSeason, buildTeam } from '@tests/support/builders';
import { buildDraft, buildDraftContent } from '@tests/support/draft-builders';
import { buildLiveSource } from '@tests/support/live-sources';
import { renderScreen, SESSION_USER_ID } from '@tests/support/render-screen';
import { createMemoryFileStore } from '@tests/support/test-services';

import { SheetEditorScreen } from './sheet-editor-screen';
import { SheetEventScreen } from './sheet-event-screen';

jest.mock('@/features/attendance/api');
jest.mock('@/features/auth/api/session-api', () => ({ isSignedInAs: () => true }));
jest.mock('@/features/game/api');
jest.mock('@/features/game/sheet-api');
jest.mock('@/features/membership/api');
jest.mock('@/features/season/api');
jest.mock('@/lib/photos');
// Every control is a Touchable, so its calls show which controls rendered.
jest.mock('@/components/ui/touchable', () => ({
  Touchable: jest.fn(jest.requireActual('@/components/ui/touchable').Touchable),
}));

const Stack = createNativeStackNavigator<SheetRouteParams & { Start: undefined }>();
const homeTeam = buildTeam({ id: 'home' });
const awayTeam = buildTeam({ id: 'away', name: 'Blizzard', shortName: 'BLZ' });

function buildRoster(teamId: string): Membership[] {
  return buildTeamLineup(teamId).map(({ playerId, jersey, position }) =>
    buildMembership({
      team: buildTeam({ id: teamId }),
      userId: playerId,
      user: { displayName: playerId, photoKey: null },
      jersey,
      position,
    }),
  );
}

function storeDraft(draft: Draft, userId = SESSION_USER_ID): Promise<void> {
  return createDraftStorage(userId, AsyncStorage).write(getDraftId(draft), { draft, eventEntries: [] });
}

async function readStoredRecord() {
  return (await createDraftStorage(SESSION_USER_ID, AsyncStorage).readAll()).recordsById.game_staff;
}

async function pressControls(...labels: (string | RegExp)[]): Promise<void> {
  for (const label of labels) await fireEventAsync.press((await screen.findAllByLabelText(label)).at(-1)!);
}

type Options = {
  gameFields?: Partial<Game>;
  role?: Role;
  isOperator?: boolean;
  initialRouteName?: 'Start' | 'SheetEditor';
};

async function renderEditor({
  gameFields,
  role = 'coach',
  isOperator = false,
  initialRouteName = 'SheetEditor',
}: Options = {}) {
  const game = buildGame({ id: 'game', homeTeam, awayTeam, startsAt: Date.now() - 1000, ...gameFields });
  const fileStore = createMemoryFileStore();
  const mediaStore = {
    put: jest.fn(() => new Promise<string>(() => undefined)),
    urlFor: String,
    remove: jest.fn(),
  };
  jest.mocked(watchGame).mockReturnValue(buildLiveSource(game));
  jest.mocked(watchGames).mockReturnValue(buildLiveSource([game]));
  jest
    .mocked(watchUserMemberships)
    .mockReturnValue(buildLiveSource([buildMembership({ team: homeTeam, role })]));
  await renderScreen(
    <DraftProvider>
      <Stack.Navigator initialRouteName={initialRouteName} screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Start">
          {() => (
            <>
              <SheetTasks />
              <GameSheetAction game={game} />
            </>
          )}
        </Stack.Screen>
        <Stack.Screen
          name="SheetEditor"
          component={SheetEditorScreen}
          initialParams={{ gameId: game.id, isOperatorEdit: isOperator }}
        />
        <Stack.Screen name="SheetEvent" component={SheetEventScreen} />
      </Stack.Navigator>
    </DraftProvider>,
    { session: { isOperator }, services: { fileStore, mediaStore } },
  );
  return { fileStore, mediaStore };
}

beforeEach(() => {
  jest.mocked(watchSeason).mockReturnValue(buildLiveSource(buildSeason()));
  jest.mocked(watchRoster).mockImplementation((teamId) => buildLiveSource(buildRoster(teamId)));
  jest.mocked(watchTeamAttendance).mockReturnValue(buildLiveSource([]));
  jest.mocked(fetchProfiles).mockResolvedValue([]);
  jest
    .mocked(fetchSheetRevision)
    .mockResolvedValue({
      id: 'accepted',
      photoKeys: ['photo-key'],
      submittedBy: 'away-coach',
      content: buildSheetContent(),
    });
  jest.mocked(requestPhotoPermission).mockResolvedValue(true);
  jest.mocked(pickPhotos).mockResolvedValue(['file:///cache/original.jpg']);
  jest.mocked(resizePhoto).mockResolvedValue('file:///cache/resized.jpg');
});

describe('editor', () => {
  it('shows a player the no-permission state', async () => {
    await renderEditor({ role: 'player' });

    expect(await screen.findByText('No access')).toBeOnTheScreen();
  });

  it('unticks a player who answered not going, without storing a draft', async () => {
    const answer = {
      id: 'answer',
      teamId: 'home',
      userId: 'home-winger',
      answer: 'not_going',
      position: null,
      gameStartsAt: 0,
      updatedAt: 0,
    } as const;
    jest.mocked(watchTeamAttendance).mockReturnValue(buildLiveSource([answer]));
    await renderEditor();

    await pressControls('Lineup');

    expect(screen.getByLabelText('22 home-winger')).not.toBeChecked();
    expect(screen.getByLabelText('17 home-center')).toBeChecked();
    expect(await readStoredRecord()).toBeUndefined();
  });

  it('names the row whose scorer was taken out of the lineup', async () => {
    await storeDraft(buildDraft());
    await renderEditor();

    await pressControls('Lineup', '17 home-center', 'Game record');

    expect(screen.getByText(/^Goal 1: the scorer and assists must be in/)).toBeOnTheScreen();
  });

  it('restores a removed row with Undo', async () => {
    await storeDraft(buildDraft());
    await renderEditor();
    await pressControls('Remove Goal 1');
    expect(screen.getByLabelText('Ice Owls 0 : 0 Blizzard')).toBeOnTheScreen();

    await pressControls('Undo');

    expect(screen.getByLabelText('Ice Owls 1 : 0 Blizzard')).toBeOnTheScreen();
  });

  it('continues from the other team’s returned sheet and shows the note', async () => {
    await renderEditor({
      gameFields: { status: 'returned', sheetId: 'accepted', reviewNote: 'Check goal 1.' },
    });

    expect(await screen.findByText('Check goal 1.')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Goal 1, Ice Owls, 1P, 04:12, 17 home-center/)).toBeOnTheScreen();
  });

  it('requires a photo from staff', async () => {
    await renderEditor();

    await pressControls('Check and submit');

    expect(screen.getByText('Add at least one photo of the paper sheet.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Submit')).not.toBeOnTheScreen();
  });

  it('queues a sheet without goals as photos only', async () => {
    await storeDraft(buildDraft({ content: buildDraftContent(buildSheetContent({ goals: [] })) }));
    await renderEditor();

    await pressControls('Check and submit', 'Submit');

    expect((await readStoredRecord())?.draft).toMatchObject({
      status: 'queued',
      content: { isGoallessConfirmed: false },
    });
  });

  it('shows a failed save', async () => {
    await renderEditor();
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk full.'));

    await pressControls('Overtime');

    expect(await screen.findByText('The latest changes are not saved')).toBeOnTheScreen();
  });

  it('does not edit over an unreadable draft', async () => {
    await AsyncStorage.setItem(`draft:${SESSION_USER_ID}:game_staff`, '{"version":2}');

    await renderEditor();

    expect(await screen.findByText('A saved draft cannot be opened')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Add goal')).not.toBeOnTheScreen();
  });
});

describe('event entry', () => {
  it('takes a goal with two assists in four taps plus the digits', async () => {
    await renderEditor();
    await pressControls('Add goal');

    await pressControls(
      '17 home-center',
      '22 home-winger',
      '4 home-defender',
      '4',
      '1',
      '2',
      'Save and next goal',
    );

    expect(await readStoredRecord()).toMatchObject({
      draft: {
        content: {
          goals: [
            {
              period: 1,
              timeSec: 252,
              scorerId: 'home-center',
              assist1Id: 'home-winger',
              assist2Id: 'home-defender',
            },
          ],
        },
      },
      eventEntries: [],
    });
  });

  it('takes a bench penalty on a countdown clock, and remembers the clock', async () => {
    await renderEditor();
    await pressControls('Add penalty', /^Clock mode/, /^Remaining time/);

    await pressControls('Bench', '2P', ...'1049', /^Choose infraction/, '4 min', 'Too many players', 'Done');

    expect((await readStoredRecord())?.draft.content.penalties).toMatchObject([
      { playerId: null, period: 2, timeSec: 251, infraction: 'too_many_players', minutes: 4 },
    ]);
    expect(await AsyncStorage.getItem('clock-mode')).toBe('remaining');
  });

  it('saves a half-entered goal and resumes it', async () => {
    await renderEditor();
    await pressControls('Add goal', '17 home-center', '7', '5', 'Done', 'Finish later');
    expect((await readStoredRecord())?.eventEntries).toMatchObject([{ digits: '75' }]);

    await pressControls('Continue');

    expect(await screen.findByLabelText('17 home-center, G')).toBeChecked();
    expect(screen.getByLabelText('Time 00:75')).toBeOnTheScreen();
  });

  it('renders no jersey, key or editor row again for a digit', async () => {
    await storeDraft(buildDraft());
    await renderEditor();
    await pressControls('Add goal', '4');
    jest.mocked(Touchable).mockClear();

    await pressControls('1');

    expect(screen.getByLabelText('Time 00:41')).toBeOnTheScreen();
    const renderedLabels = jest.mocked(Touchable).mock.calls.map(([{ label }]) => label);
    // The last two belong to this entry's banner in the editor underneath.
    expect(renderedLabels).toEqual(['Done', 'Save and next goal', 'Delete', 'Continue']);
  });
});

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
  it('corrects a final game only with a reason, against the revision that was opened', async () => {
    await renderEditor({ isOperator: true, gameFields: { status: 'final', sheetId: 'accepted' } });
    await pressControls('Check and publish', 'Publish correction');
    expect(await screen.findByText('This is required.')).toBeOnTheScreen();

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
