import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { type CheckedRow, checkSchedule, getConflictRange } from '@domain/schedule/check-schedule';
import type { SlotFormValues } from '@domain/schedule/form-schemas';
import type { TeamSummary } from '@domain/team/types';

import { fetchSavedGames } from './api';

export type PlannedGame = SlotFormValues & { id: string; homeTeam: TeamSummary; awayTeam: TeamSummary };

async function fetchConflicts(game: PlannedGame): Promise<CheckedRow | null> {
  const rows = [{ ...game, rowNumber: 1, cellErrors: [] }];
  const range = getConflictRange(rows);
  const savedGames = range ? await fetchSavedGames(range) : [];
  // The game itself is stored when it is being moved, or when an attempt that timed out has created it.
  const otherGames = savedGames.filter(({ id }) => id !== game.id);
  // A playoff or postponed game can fall after its season, so the dates given here always include the game.
  const checkedRows = checkSchedule(rows, { startsOn: game.date, endsOn: game.date }, otherGames);
  return checkedRows.find((row) => row.issues.length > 0) ?? null;
}

/** Resolves to the game with its double bookings of a team or the rink, or to null when it has none. */
export function useConflictCheck(): UseMutationResult<CheckedRow | null, Error, PlannedGame> {
  return useMutation({ mutationFn: fetchConflicts, meta: { isErrorShownInline: true } });
}
