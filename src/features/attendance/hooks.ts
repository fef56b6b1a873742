import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import type { QueryState } from '@/lib/query-state';
import { useLiveQuery } from '@/lib/use-live-query';
import type { Attendance, AttendanceAnswer } from '@domain/attendance/types';
import type { Game } from '@domain/game/types';
import type { Membership } from '@domain/team/types';

import {
  fetchGoingCounts,
  fetchTeamAttendance,
  type GoingCounts,
  saveAttendance,
  watchOwnAttendance,
  watchTeamAttendance,
} from './api';
import { attendanceKeys } from './query-keys';

/** The team's answers for the game's present start time. Only its members can read them. */
export function useTeamAttendance(game: Game, teamId: string | null): QueryState<Attendance[]> {
  return useLiveQuery(
    attendanceKeys.team(game, teamId),
    teamId === null ? null : watchTeamAttendance(game, teamId),
  );
}

/** Fills the cache that useTeamAttendance reads, unless it is younger than `staleTime`. */
export function prefetchTeamAttendance(
  queryClient: QueryClient,
  game: Game,
  teamId: string,
  staleTime: number,
): Promise<void> {
  return queryClient.prefetchQuery({
    queryKey: attendanceKeys.team(game, teamId),
    queryFn: () => fetchTeamAttendance(game, teamId),
    staleTime,
  });
}

/** Costs two document reads, whatever the team's size. */
export function useGoingCounts(game: Game, teamId: string): QueryState<GoingCounts> {
  return useQuery({
    queryKey: attendanceKeys.goingCounts(game, teamId),
    queryFn: () => fetchGoingCounts(game, teamId),
  });
}

export function useOwnAttendance(game: Game, membership: Membership): QueryState<Attendance | null> {
  return useLiveQuery(attendanceKeys.own(game, membership.teamId), watchOwnAttendance(game, membership));
}

export function useSaveAttendance(
  game: Game,
  membership: Membership,
): UseMutationResult<void, Error, AttendanceAnswer> {
  const queryClient = useQueryClient();
  return useMutation({
    // Rapid changes of answer are sent in order, so the last one stands.
    scope: { id: 'attendance' },
    mutationFn: (answer) => saveAttendance(game, membership, answer),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: attendanceKeys.goingCounts(game, membership.teamId) }),
  });
}
