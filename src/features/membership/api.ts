import { limit, type Query, query, where } from 'firebase/firestore';

import { fetchDocuments, getCollection, watchDocuments } from '@/lib/firestore';
import type { LiveSource } from '@/lib/use-live-query';
import { LIMITS } from '@domain/limits';
import type { Membership } from '@domain/team/types';

function buildRosterQuery(teamId: string): Query {
  return query(
    getCollection('memberships'),
    where('teamId', '==', teamId),
    where('status', '==', 'approved'),
    limit(LIMITS.team.memberCount),
  );
}

export function watchRoster(teamId: string): LiveSource<Membership[]> {
  return watchDocuments(buildRosterQuery(teamId));
}

export function fetchRoster(teamId: string): Promise<Membership[]> {
  return fetchDocuments(buildRosterQuery(teamId));
}

export function watchUserMemberships(
  userId: string,
  status: 'approved' | 'pending',
): LiveSource<Membership[]> {
  return watchDocuments(
    query(
      getCollection('memberships'),
      where('userId', '==', userId),
      where('status', '==', status),
      limit(LIMITS.membership.teamCountPerUser),
    ),
  );
}
