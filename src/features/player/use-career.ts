import { useState } from 'react';

import { useUserMemberships } from '@/features/membership';
import type { QueryState } from '@/lib/query-state';
import { selectMainMembership } from '@domain/career/main-membership';
import { type SeasonRecord, selectCurrentRecord } from '@domain/career/season-records';
import { getMainVariant, type StatVariant } from '@domain/career/stat-line';
import type { Membership } from '@domain/team/types';

import { useSeasonRecords } from './hooks';

export type CareerSelection = { record: SeasonRecord; variant: StatVariant };

export type Career = {
  userId: string;
  memberships: Membership[];
  mainMembership: Membership | undefined;
  /** The id from which the profile's colour is derived. */
  colorId: string;
  recordsQuery: QueryState<SeasonRecord[]>;
  /** Undefined while loading and for a player with no games. */
  selection: CareerSelection | undefined;
  selectSeason(seasonId: string): void;
  selectVariant(variant: StatVariant): void;
};

/** A player's teams and records, with the season and variant that the profile shows. */
export function useCareer(userId: string): Career {
  const { data: memberships = [] } = useUserMemberships(userId);
  const recordsQuery = useSeasonRecords(userId);
  const [choice, setChoice] = useState<{ seasonId?: string; variant?: StatVariant }>({});
  const records = recordsQuery.data ?? [];
  const record = records.find(({ season }) => season.id === choice.seasonId) ?? selectCurrentRecord(records);
  const mainMembership = selectMainMembership(memberships, records);

  return {
    userId,
    memberships,
    mainMembership,
    colorId: mainMembership?.teamId ?? userId,
    recordsQuery,
    selection: record && { record, variant: choice.variant ?? getMainVariant(record) },
    selectSeason: (seasonId) => setChoice({ seasonId }),
    selectVariant: (variant) => setChoice({ ...choice, variant }),
  };
}
