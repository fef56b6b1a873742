import { limit, orderBy, query, where } from 'firebase/firestore';

import { getCollection, watchDocuments } from '@/lib/firestore';
import type { LiveSource } from '@/lib/use-live-query';
import type { League, Season } from '@domain/season/types';

export function watchLeagues(leagueLimit: number): LiveSource<League[]> {
  return watchDocuments(query(getCollection('leagues'), orderBy('createdAt'), limit(leagueLimit)));
}

export function watchLeagueSeasons(leagueId: string, seasonLimit: number): LiveSource<Season[]> {
  return watchDocuments(
    query(
      getCollection('seasons'),
      where('leagueId', '==', leagueId),
      where('format', '==', 'league'),
      orderBy('active', 'desc'),
      orderBy('startsOn', 'desc'),
      limit(seasonLimit),
    ),
  );
}
