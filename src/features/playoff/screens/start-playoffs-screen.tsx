import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView, Screen } from '@/components/ui';
import { formatSeasonName, useSeason, useStandings } from '@/features/season';
import { MIN_PLAYOFF_TEAM_COUNT } from '@domain/playoff/pairings';
import type { Season } from '@domain/season/types';

import { StartPlayoffsForm } from '../components/start-playoffs-form';
import { PlayoffsStartedState, TooFewTeamsState } from '../components/start-playoffs-states';

type Props = StaticScreenProps<{ seasonId: string }>;

export function StartPlayoffsScreen({ route: { params } }: Props): ReactElement {
  const { t } = useTranslation();
  const seasonQuery = useSeason(params.seasonId);
  const standingsQuery = useStandings(params.seasonId);

  function renderContent(season: Season): ReactElement {
    if (season.playoffSeasonId !== null)
      return <PlayoffsStartedState playoffSeasonId={season.playoffSeasonId} />;
    if (season.teamIds.length < MIN_PLAYOFF_TEAM_COUNT) return <TooFewTeamsState />;
    return (
      <QueryView query={standingsQuery}>
        {(standings) => <StartPlayoffsForm season={season} standings={standings} />}
      </QueryView>
    );
  }

  return (
    <Screen
      title={t('playoff.start.title')}
      subtitle={seasonQuery.data ? formatSeasonName(seasonQuery.data) : undefined}
    >
      <QueryView query={seasonQuery}>{renderContent}</QueryView>
    </Screen>
  );
}
