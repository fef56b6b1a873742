import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { z } from 'zod';

import { callFunction } from '@/lib/call-function';
import { formPhotoSchema, storeFormPhoto } from '@/lib/form-photo';
import type { QueryState } from '@/lib/query-state';
import { useLiveQuery } from '@/lib/use-live-query';
import { useServices } from '@/services/services';
import type { Season } from '@domain/season/types';
import type { createTeamCallable, updateTeamCallable } from '@domain/team/callables';
import { teamNamesSchema } from '@domain/team/schemas';
import type { Team } from '@domain/team/types';

import { watchActiveSeasons, watchChampionships, watchTeam } from './api';
import { teamKeys } from './query-keys';

export function useTeam(teamId: string): QueryState<Team | null> {
  return useLiveQuery(teamKeys.team(teamId), watchTeam(teamId));
}

/** The playoffs that the team won, latest first. */
export function useChampionships(teamId: string): QueryState<Season[]> {
  return useLiveQuery(teamKeys.championships(teamId), watchChampionships(teamId));
}

export function useActiveSeasons(teamId: string): QueryState<Season[]> {
  return useLiveQuery(teamKeys.activeSeasons(teamId), watchActiveSeasons(teamId));
}

export const teamFormSchema = teamNamesSchema.extend({ logo: formPhotoSchema.nullable() });
export type TeamFormValues = z.infer<typeof teamFormSchema>;
export type SaveTeamMutation = UseMutationResult<null, Error, TeamFormValues>;

export function useSaveTeam(
  callable: typeof createTeamCallable | typeof updateTeamCallable,
  teamId: string,
): SaveTeamMutation {
  const { mediaStore } = useServices();
  return useMutation({
    mutationFn: async ({ logo, ...names }) => {
      const logoKey = logo && (await storeFormPhoto(logo, mediaStore));
      return callFunction(callable, { ...names, teamId, logoKey });
    },
    meta: { isErrorShownInline: true },
  });
}
