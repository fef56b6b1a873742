import AsyncStorage from '@react-native-async-storage/async-storage';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEventAsync, screen } from '@testing-library/react-native';

import { watchTeamAttendance } from '@/features/attendance/api';
import { type Draft, DraftProvider, GameSheetAction, getDraftId, SheetTasks } from '@/features/draft';
import { createDraftStorage } from '@/features/draft/draft-storage';
import { watchGame, watchGames } from '@/features/game/api';
import { fetchProfiles, fetchSheetRevision } from '@/features/game/sheet-api';
import { watchRoster, watchUserMemberships } from '@/features/membership/api';
import { watchSeason } from '@/features/season/api';
import { SheetEditorScreen, SheetEventScreen } from '@/features/sheet';
import { pickPhotos, requestPhotoPermission, resizePhoto, takeInterruptedPick } from '@/lib/photos';
import type { SheetRouteParams } from '@/navigation/routes/sheet-routes';
import type { Game } from '@domain/game/types';
import { buildSheetContent, buildTeamLineup } from '@domain/sheet/test-builders';
import type { Membership, Role } from '@domain/team/types';
import { buildGame, buildMembership, buildSeason, buildTeam } from '@tests/support/builders';
import { buildLiveSource } from '@tests/support/live-sources';
import { renderScreen, SESSION_USER_ID } from '@tests/support/render-screen';
import { createMemoryFileStore } from '@tests/support/test-services';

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

export function storeDraft(draft: Draft, userId = SESSION_USER_ID): Promise<void> {
  return createDraftStorage(userId, AsyncStorage).write(getDraftId(draft), { draft, eventEntries: [] });
}

export async function readStoredRecord() {
  return (await createDraftStorage(SESSION_USER_ID, AsyncStorage).readAll()).recordsById.game_staff;
}

export async function pressControls(...labels: (string | RegExp)[]): Promise<void> {
  for (const label of labels) await fireEventAsync.press((await screen.findAllByLabelText(label)).at(-1)!);
}

type Options = {
  gameFields?: Partial<Game>;
  role?: Role;
  ownTeamId?: 'home' | 'away';
  isOperator?: boolean;
  initialRouteName?: 'Start' | 'SheetEditor';
};

export async function renderEditor({
  gameFields,
  role = 'coach',
  ownTeamId = 'home',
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
    .mockReturnValue(buildLiveSource([buildMembership({ team: buildTeam({ id: ownTeamId }), role })]));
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

/** The test file must call `jest.mock` for the modules of these functions. */
export function stubEditorApis(): void {
  jest.mocked(watchSeason).mockReturnValue(buildLiveSource(buildSeason()));
  jest.mocked(watchRoster).mockImplementation((teamId) => buildLiveSource(buildRoster(teamId)));
  jest.mocked(watchTeamAttendance).mockReturnValue(buildLiveSource([]));
  jest.mocked(fetchProfiles).mockResolvedValue([]);
  jest.mocked(fetchSheetRevision).mockResolvedValue({
    id: 'accepted',
    photoKeys: ['photo-key'],
    submittedBy: 'away-coach',
    content: buildSheetContent(),
  });
  jest.mocked(requestPhotoPermission).mockResolvedValue(true);
  jest.mocked(takeInterruptedPick).mockResolvedValue([]);
  jest.mocked(pickPhotos).mockResolvedValue(['file:///cache/original.jpg']);
  jest.mocked(resizePhoto).mockResolvedValue('file:///cache/resized.jpg');
}
