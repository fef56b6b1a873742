import { limit, orderBy, query, where } from 'firebase/firestore';

import { getCollection, watchDocument, watchDocuments } from '@/lib/firestore';
import type { LiveSource } from '@/lib/use-live-query';
import { LIMITS } from '@domain/limits';
import type { Season } from '@domain/season/types';
import type { Membership, Team } from '@domain/team/types';

const CHAMPIONSHIP_LIMIT = 20;
const ACTIVE_SEASON_LIMIT = 3;

export function watchTeam(teamId: string): LiveSource<Team | null> {
  return watchDocument(`teams/${teamId}`);
}

export function watchJoinRequests(teamId: string): LiveSource<Membership[]> {
  return watchDocuments(
    query(
      getCollection('memberships'),
      where('teamId', '==', teamId),
      where('status', '==', 'pending'),
      orderBy('updatedAt'),
      limit(LIMITS.team.memberCount),
    ),
  );
}

export function watchChampionships(teamId: string): LiveSource<Season[]> {
  return watchDocuments(
    query(
      getCollection('seasons'),
      where('championTeamId', '==', teamId),
      where('format', '==', 'knockout'),
      orderBy('endsOn', 'desc'),
      limit(CHAMPIONSHIP_LIMIT),
    ),
  );
}

export function watchActiveSeasons(teamId: string): LiveSource<Season[]> {
  return watchDocuments(
    query(
      getCollection('seasons'),
      where('teamIds', 'array-contains', teamId),
      where('format', '==', 'league'),
      where('active', '==', true),
      limit(ACTIVE_SEASON_LIMIT),
    ),
  );
}
