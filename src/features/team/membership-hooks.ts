import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/features/auth';
import { useUserMemberships } from '@/features/membership';
import { callFunction } from '@/lib/call-function';
import { combineQueries, type QueryState } from '@/lib/query-state';
import { showSuccessToast } from '@/lib/toast';
import { useLiveQuery } from '@/lib/use-live-query';
import {
  decideJoinRequestCallable,
  endMembershipCallable,
  requestToJoinTeamCallable,
  setMemberRoleCallable,
  updateMemberCallable,
} from '@domain/team/callables';
import type { Membership, Role } from '@domain/team/types';

import { watchJoinRequests } from './api';
import { teamKeys } from './query-keys';

// Success toasts are shown here, because a listener can unmount the calling component before the response.
type Mutation<Variables = void> = UseMutationResult<null, Error, Variables>;

/** The signed-in user's approved memberships, followed by their pending requests. */
export function useCurrentMemberships(): QueryState<Membership[]> {
  const { userId } = useSession();
  const { data, ...state } = combineQueries({
    approved: useUserMemberships(userId, 'approved'),
    pending: useUserMemberships(userId, 'pending'),
  });
  return { ...state, data: data && [...data.approved, ...data.pending] };
}

/** Oldest first. Only the team's staff can read them. */
export function useJoinRequests(teamId: string): QueryState<Membership[]> {
  return useLiveQuery(teamKeys.joinRequests(teamId), watchJoinRequests(teamId));
}

export function useRequestToJoin(teamId: string): Mutation<Pick<Membership, 'jersey' | 'message'>> {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: (fields) => callFunction(requestToJoinTeamCallable, { ...fields, teamId }),
    onSuccess: () => showSuccessToast(t('team.join.sent')),
    meta: { isErrorShownInline: true },
  });
}

export function useApproveRequest({
  teamId,
  userId,
  user,
}: Membership): Mutation<Pick<Membership, 'jersey'>> {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: ({ jersey }) =>
      callFunction(decideJoinRequestCallable, { teamId, userId, isApproved: true, jersey }),
    onSuccess: () => showSuccessToast(t('team.admin.approved', { name: user.displayName })),
    meta: { isErrorShownInline: true },
  });
}

export function useRejectRequest({ teamId, userId }: Membership): Mutation {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: () => callFunction(decideJoinRequestCallable, { teamId, userId, isApproved: false }),
    onSuccess: () => showSuccessToast(t('team.admin.rejected')),
  });
}

export function useUpdateMember({
  teamId,
  userId,
}: Membership): Mutation<Pick<Membership, 'jersey' | 'position'>> {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: (fields) => callFunction(updateMemberCallable, { ...fields, teamId, userId }),
    onSuccess: () => showSuccessToast(t('team.member.saved')),
    meta: { isErrorShownInline: true },
  });
}

export function useSetMemberRole({ teamId, userId, user }: Membership): Mutation<Role> {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: (role) => callFunction(setMemberRoleCallable, { teamId, userId, role }),
    onSuccess: (_output, role) =>
      showSuccessToast(
        t('team.member.roleChanged', { name: user.displayName, role: t(`common.roles.${role}`) }),
      ),
  });
}

/** Withdraws, leaves or removes, depending on whose membership it is and on its status. */
export function useEndMembership({ teamId, userId }: Membership, successMessage: string): Mutation {
  return useMutation({
    mutationFn: () => callFunction(endMembershipCallable, { teamId, userId }),
    onSuccess: () => showSuccessToast(successMessage),
  });
}
