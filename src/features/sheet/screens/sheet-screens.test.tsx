import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Touchable } from '@/components/ui/touchable';
import { watchTeamAttendance } from '@/features/attendance/api';
import { buildSheetContent } from '@domain/sheet/test-builders';
import { buildDraft, buildDraftContent } from '@tests/support/draft-builders';
import { buildLiveSource } from '@tests/support/live-sources';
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
// Every control is a Touchable, so its calls show which controls rendered.
jest.mock('@/components/ui/touchable', () => ({
  Touchable: jest.fn(jest.requireActual('@/components/ui/touchable').Touchable),
}));

beforeEach(stubEditorApis);

describe('editor', () => {
  it('shows a player the no-permission state', async () => {
    await renderEditor({ role: 'player' });

    expect(await screen.findByText('No access')).toBeOnTheScreen();
  });

  it('unticks a player who answered not going', async () => {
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
  });

  it('stores no draft before the first change', async () => {
    await renderEditor();

    await pressControls('Lineup');

    expect(await readStoredRecord()).toBeUndefined();
  });

  it.each(['Lineup', 'Add goal'])('opens %s on the away team for its staff', async (label) => {
    await renderEditor({ ownTeamId: 'away' });

    await pressControls(label);

    expect(await screen.findByRole('radio', { name: 'Blizzard' })).toBeChecked();
  });

  it('names the row whose scorer was taken out of the lineup', async () => {
    await storeDraft(buildDraft());
    await renderEditor();

    await pressControls('Lineup', '17 home-center', 'Game record');

    expect(screen.getByText(/^Goal 1: the scorer and assists must be in/)).toBeOnTheScreen();
  });

  it('keeps a changed jersey when the player is unticked and ticked again', async () => {
    await renderEditor();
    await pressControls('Lineup', 'Change jersey or position of home-center');
    await fireEventAsync.changeText(screen.getByLabelText(/^Jersey number/), '71');
    await pressControls('Save');

    await pressControls('71 home-center', '71 home-center');

    expect(screen.getByLabelText('71 home-center')).toBeChecked();
  });

  it.each([
    ['Jersey number', ['Lineup', 'Change jersey or position of home-center']],
    ['Shots against', [/^Add .*Ice Owls/]],
  ])('asks before discarding a typed %s', async (fieldLabel, controlLabels) => {
    await renderEditor();
    await pressControls(...controlLabels);
    await fireEventAsync.changeText(screen.getByLabelText(fieldLabel), '71');

    await pressControls('Close', 'Keep editing');

    expect(screen.getByLabelText(fieldLabel)).toHaveDisplayValue('71');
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

  it('reports no success while the photos are uploading', async () => {
    await storeDraft(buildDraft());
    await renderEditor();

    await pressControls('Check and submit', 'Submit');

    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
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

  it('takes a bench penalty on a countdown clock', async () => {
    await renderEditor();
    await pressControls('Add penalty', /^Clock mode/, /^Remaining time/);

    await pressControls('Bench', '2P', ...'1049', /^Choose infraction/, '4 min', 'Too many players', 'Done');

    expect((await readStoredRecord())?.draft.content.penalties).toMatchObject([
      { playerId: null, period: 2, timeSec: 251, infraction: 'too_many_players', minutes: 4 },
    ]);
  });

  it('stores the chosen clock mode', async () => {
    await renderEditor();

    await pressControls('Add goal', /^Clock mode/, /^Remaining time/);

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
