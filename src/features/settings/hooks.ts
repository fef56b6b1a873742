import { useMutation, type UseMutationResult, useQuery, useQueryClient } from '@tanstack/react-query';

import { useUnregisterDevice } from '@/features/alert';
import { ACCOUNT_DELETION_MUTATION_KEY, reauthenticateUser, signOut, useSession } from '@/features/auth';
import { deleteAccountDrafts } from '@/features/draft';
import { useOwnMemberships } from '@/features/membership';
import {
  type LanguagePreference,
  readLanguagePreference,
  saveLanguagePreference,
} from '@/i18n/language-preference';
import type { PagedQueryState } from '@/lib/query-state';
import { useLiveList } from '@/lib/use-live-list';
import { useLiveQuery } from '@/lib/use-live-query';
import { useServices } from '@/services/services';
import { isHandoverRequired } from '@domain/account/deletion';
import { isHeadCoachMembership } from '@domain/team/membership';
import type { Team } from '@domain/team/types';

import { deleteAccount, type Operator, watchOperators, watchTeams } from './api';
import { settingsKeys } from './query-keys';

export function useLanguagePreference(): LanguagePreference | undefined {
  return useQuery({
    queryKey: settingsKeys.languagePreference,
    queryFn: readLanguagePreference,
    networkMode: 'always',
    staleTime: 0,
  }).data;
}

export function useSaveLanguagePreference(): UseMutationResult<void, Error, LanguagePreference> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: saveLanguagePreference,
    onSuccess: (_result, preference) => queryClient.setQueryData(settingsKeys.languagePreference, preference),
  });
}

export function useSignOut(): UseMutationResult<void, Error, void> {
  const unregisterDevice = useUnregisterDevice();
  return useMutation({
    mutationFn: async () => {
      await unregisterDevice();
      await signOut();
    },
  });
}

/** The teams whose head coach the user is, by what account deletion requires of them. Empty while loading. */
export function useCoachedTeams(): { teamsToHandOver: Team[]; teamsToArchive: Team[] } {
  const { data: memberships = [] } = useOwnMemberships();
  const teamIds = memberships.filter(isHeadCoachMembership).map((membership) => membership.teamId);
  const { data: teams = [] } = useLiveQuery(
    settingsKeys.coachedTeams(teamIds),
    teamIds.length > 0 ? watchTeams(teamIds) : null,
  );
  return {
    teamsToHandOver: teams.filter(isHandoverRequired),
    teamsToArchive: teams.filter((team) => !isHandoverRequired(team)),
  };
}

/** `onSuccess` runs although deletion unmounts the calling screen. */
export function useDeleteAccount(onSuccess: () => void): UseMutationResult<void, Error, string> {
  const { userId } = useSession();
  const { fileStore } = useServices();
  return useMutation({
    mutationKey: ACCOUNT_DELETION_MUTATION_KEY,
    mutationFn: async (password) => {
      await reauthenticateUser(password);
      await deleteAccount();
      await deleteAccountDrafts(userId, fileStore).finally(signOut);
    },
    onSuccess,
    meta: { isErrorShownInline: true },
  });
}

export function useOperators(): PagedQueryState<Operator> {
  return useLiveList(settingsKeys.operators, watchOperators);
}
