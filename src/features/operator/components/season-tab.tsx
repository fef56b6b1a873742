import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, ListRow, RowGroup, ScrollContent, Section, StatRow, TeamLogo, Text } from '@/components/ui';
import type { SeasonWithTeams } from '@/features/schedule';
import { formatSeasonDates, SeasonStatusBadge, useStandings } from '@/features/season';
import type { Season } from '@domain/season/types';

import { RebuildRow } from './rebuild-row';

function SeasonSummary({ season }: { season: Season }): ReactElement {
  const { t } = useTranslation();
  const results = useStandings(season.id).data?.results ?? {};
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row items-center justify-between gap-3">
        <SeasonStatusBadge isActive={season.active} />
        <Text variant="caption" color="secondary" className="shrink text-right">
          {formatSeasonDates(season, 'date')}
        </Text>
      </View>
      <StatRow
        stats={[
          { label: t('operator.teams.title'), value: season.teamIds.length },
          { label: t('operator.admin.finalGames'), value: Object.keys(results).length, color: 'accent' },
          ...(season.format === 'league'
            ? [{ label: t('operator.admin.playoffTeams'), value: season.rules.playoffTeamCount }]
            : []),
        ]}
      />
    </Card>
  );
}

function PlayoffsRow({ season: { id, playoffSeasonId } }: { season: Season }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (playoffSeasonId === null) {
    return (
      <ListRow
        icon="trophy-outline"
        title={t('operator.admin.startPlayoffs')}
        subtitle={t('operator.admin.startPlayoffsDetail')}
        onPress={() => navigation.navigate('StartPlayoffs', { seasonId: id })}
      />
    );
  }
  return (
    <ListRow
      icon="trophy-outline"
      title={t('operator.admin.managePlayoffs')}
      subtitle={t('operator.admin.managePlayoffsDetail')}
      onPress={() => navigation.dispatch(StackActions.push('SeasonAdmin', { seasonId: playoffSeasonId }))}
    />
  );
}

export function SeasonTab({ season, teams }: SeasonWithTeams): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollContent>
      <View className="gap-3">
        <SeasonSummary season={season} />
        <RowGroup>
          <ListRow
            icon="create-outline"
            title={t('operator.season.edit')}
            subtitle={t('operator.admin.editDetail')}
            onPress={() => navigation.navigate('EditSeason', { seasonId: season.id })}
          />
          {season.format === 'league' && <PlayoffsRow season={season} />}
          <RebuildRow seasonId={season.id} />
        </RowGroup>
      </View>
      {teams.length > 0 && (
        <Section title={t('operator.teams.title')}>
          <RowGroup>
            {teams.map((team) => (
              <ListRow
                key={team.id}
                title={team.name}
                leading={<TeamLogo team={team} />}
                onPress={() => navigation.navigate('Team', { teamId: team.id })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </ScrollContent>
  );
}
