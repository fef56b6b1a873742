import { randomUUID } from 'expo-crypto';

import type { Draft, DraftContent, DraftPlayer } from '@/features/draft';
import type { SheetRevision } from '@/features/game';
import type { Attendance } from '@domain/attendance/types';
import type { Game } from '@domain/game/types';
import { selectExpectedPlayers } from '@domain/lineup/lineup';
import type { Membership } from '@domain/team/types';

type DraftTarget = { game: Game; isOperatorEdit: boolean };

export function buildDraftPlayer({ teamId, userId, jersey, position, user }: Membership): DraftPlayer {
  return { teamId, playerId: userId, jersey, position, displayName: user.displayName };
}

function buildDraft(
  { game, isOperatorEdit }: DraftTarget,
  content: DraftContent,
  photoKeys: string[],
): Draft {
  return {
    gameId: game.id,
    isOperatorEdit,
    gameSummary: {
      homeTeamName: game.homeTeam.name,
      awayTeamName: game.awayTeam.name,
      startsAt: game.startsAt,
    },
    sheetId: randomUUID(),
    baseSheetId: game.sheetId,
    status: 'editing',
    failure: null,
    photos: photoKeys.map((key) => ({ fileName: null, key })),
    content,
    correctionReason: '',
  };
}

export function buildPrefilledDraft(
  target: DraftTarget,
  members: Membership[],
  answers: Attendance[],
): Draft {
  const content: DraftContent = {
    lineup: selectExpectedPlayers(members, answers).map(buildDraftPlayer),
    goals: [],
    penalties: [],
    goalieLines: [],
    decidedIn: 'reg',
    shootoutWinnerTeamId: null,
    isGoallessConfirmed: false,
  };
  return buildDraft(target, content, []);
}

export function buildContinuedDraft(
  target: DraftTarget,
  { content, photoKeys }: SheetRevision,
  namesByPlayerId: Record<string, string | null>,
): Draft {
  // The row ids must be the same each time this runs, because the event screen is opened with one.
  const rows = {
    lineup: content.lineup.map((player) => ({
      ...player,
      displayName: namesByPlayerId[player.playerId] ?? null,
    })),
    goals: content.goals.map((goal, index) => ({ ...goal, rowId: `goal-${index}` })),
    penalties: content.penalties.map((penalty, index) => ({ ...penalty, rowId: `penalty-${index}` })),
  };
  return buildDraft(target, { ...content, ...rows }, photoKeys);
}
