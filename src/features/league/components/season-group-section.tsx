import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useOwnTeamIds } from '@/features/membership';

import { DivisionCard } from './division-card';
import { SeasonGroupHeading } from './season-group-heading';
import type { SeasonGroup } from '../season-groups';

/** One season's divisions, starting with those in which the user's teams play. */
export function SeasonGroupSection({ group }: { group: SeasonGroup }): ReactElement {
  const { teamIds: ownTeamIds } = useOwnTeamIds();
  const ownSeasons = group.seasons.filter((season) => season.teamIds.some((id) => ownTeamIds.includes(id)));
  const otherSeasons = group.seasons.filter((season) => !ownSeasons.includes(season));

  return (
    <View className="gap-3">
      <SeasonGroupHeading group={group} />
      {[...ownSeasons, ...otherSeasons].map((season) => (
        <DivisionCard key={season.id} season={season} ownTeamIds={ownTeamIds} />
      ))}
    </View>
  );
}
