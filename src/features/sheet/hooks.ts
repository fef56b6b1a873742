import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useTeamAttendance } from '@/features/attendance';
import { type Draft, getDraftPhotoUri } from '@/features/draft';
import { useDisplayNames, useGameSheet } from '@/features/game';
import { useIsStaffOfAny, useOwnTeamIds, useRoster } from '@/features/membership';
import { combineQueries, type QueryState } from '@/lib/query-state';
import { useServices } from '@/services/services';
import type { ClockMode } from '@domain/clock/game-clock';
import type { Game } from '@domain/game/types';
import type { Membership } from '@domain/team/types';

import { fetchDepartedMembers, readClockMode, writeClockMode } from './api';
import { buildContinuedDraft, buildPrefilledDraft } from './initial-draft';
import { sheetKeys } from './query-keys';

export function useClockMode(): QueryState<ClockMode> {
  return useQuery({ queryKey: sheetKeys.clockMode, queryFn: readClockMode, networkMode: 'always' });
}

export function useSetClockMode(): (mode: ClockMode) => void {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: writeClockMode,
    onMutate: (mode) => queryClient.setQueryData(sheetKeys.clockMode, mode),
  }).mutate;
}

export function useDraftPhotoUris(draft: Draft): string[] {
  const services = useServices();
  return draft.photos.map((photo) => getDraftPhotoUri(photo, services));
}

function useTeamMembers(game: Game, teamId: string): QueryState<Membership[]> {
  const isStaff = useIsStaffOfAny([teamId]);
  const roster = useRoster(teamId);
  const { data: departedMembers = [] } = useQuery({
    queryKey: sheetKeys.departedMembers(teamId, game.startsAt),
    queryFn: isStaff ? () => fetchDepartedMembers(teamId, game.startsAt) : skipToken,
  });
  const formerMembers = departedMembers.filter(({ id }) => !roster.data?.some((member) => member.id === id));
  return { ...roster, data: roster.data && [...roster.data, ...formerMembers] };
}

/** Both rosters, and the members who left the user's own team after the game started. */
export function useEligibleMembers(game: Game): QueryState<Membership[]> {
  const teams = combineQueries({
    home: useTeamMembers(game, game.homeTeamId),
    away: useTeamMembers(game, game.awayTeamId),
  });
  return { ...teams, data: teams.data && [...teams.data.home, ...teams.data.away] };
}

/** What the editor shows before the first change. It does not wait for attendance or former members' names. */
export function useInitialDraft(
  game: Game,
  isOperatorEdit: boolean,
  members: Membership[],
): QueryState<Draft> {
  const { teamIds } = useOwnTeamIds();
  const homeAnswers = useTeamAttendance(game, teamIds.includes(game.homeTeamId) ? game.homeTeamId : null);
  const awayAnswers = useTeamAttendance(game, teamIds.includes(game.awayTeamId) ? game.awayTeamId : null);
  const { data: revision, error, refetch } = useGameSheet(game);
  const memberNames = Object.fromEntries(members.map(({ userId, user }) => [userId, user.displayName]));
  const playerIds = revision?.content.lineup.map((player) => player.playerId) ?? [];
  const formerMemberNames = useDisplayNames(
    members.length === 0 ? [] : playerIds.filter((id) => !(id in memberNames)),
  );

  if (revision === undefined) return { data: undefined, error, refetch };
  const data = revision
    ? buildContinuedDraft({ game, isOperatorEdit }, revision, { ...formerMemberNames.data, ...memberNames })
    : buildPrefilledDraft({ game, isOperatorEdit }, members, [
        ...(homeAnswers.data ?? []),
        ...(awayAnswers.data ?? []),
      ]);
  return { data, error, refetch };
}
