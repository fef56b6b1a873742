import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import {
  BottomSheet,
  Button,
  CheckRow,
  EmptyState,
  QueryView,
  RowGroup,
  SearchField,
  TeamLogo,
  Text,
} from '@/components/ui';
import { useMatchingTeams, useTeamDirectory } from '@/features/search';
import { joinDetails } from '@/lib/join-details';
import { LIMITS } from '@domain/limits';
import type { TeamEntry } from '@domain/search/types';

// A bottom sheet's content is not virtualised. Search reaches the teams beyond this count.
const MAX_VISIBLE_TEAM_COUNT = 50;
// The sheet takes its content's height, and would otherwise move at every typed letter.
const MIN_LIST_HEIGHT_RATIO = 0.75;

type SelectionProps = { teamIds: string[]; onChange(teamIds: string[]): void };

function TeamOptions({
  teams,
  searchText,
  teamIds,
  onChange,
}: SelectionProps & { teams: TeamEntry[]; searchText: string }): ReactElement {
  const { t } = useTranslation();
  const matches = useMatchingTeams(teams, searchText);
  const hiddenCount = matches.length - MAX_VISIBLE_TEAM_COUNT;

  if (matches.length === 0) {
    return (
      <EmptyState
        icon="search"
        title={t(teams.length === 0 ? 'operator.teams.emptyTitle' : 'operator.teams.noMatchTitle')}
        message={t('operator.teams.emptyMessage')}
      />
    );
  }
  return (
    <View className="gap-3">
      <RowGroup>
        {matches.slice(0, MAX_VISIBLE_TEAM_COUNT).map((team) => (
          <CheckRow
            key={team.id}
            title={team.name}
            subtitle={joinDetails(team.shortName, t('team.memberCount', { count: team.memberCount }))}
            leading={<TeamLogo team={team} />}
            value={teamIds.includes(team.id)}
            onChange={(isSelected) =>
              onChange(isSelected ? [...teamIds, team.id] : teamIds.filter((id) => id !== team.id))
            }
          />
        ))}
      </RowGroup>
      {hiddenCount > 0 && (
        <Text variant="caption" color="tertiary" className="text-center">
          {t('operator.teams.hidden', { hiddenCount })}
        </Text>
      )}
    </View>
  );
}

type Props = SelectionProps & { onClose(): void };

/** Holds the search text inside the sheet's portal, where a late value cannot break Hangul composition. */
function TeamSearch({ onClose, ...selection }: Props): ReactElement {
  const { t } = useTranslation();
  const directory = useTeamDirectory();
  const [searchText, setSearchText] = useState('');
  const minHeight = useWindowDimensions().height * MIN_LIST_HEIGHT_RATIO;
  return (
    <>
      <View className="flex-row gap-2">
        <View className="flex-1">
          <SearchField placeholder={t('operator.teams.search')} value={searchText} onChange={setSearchText} />
        </View>
        <Button size="compact" label={t('common.done')} onPress={onClose} />
      </View>
      <View style={{ minHeight }}>
        <QueryView query={directory}>
          {(teams) => <TeamOptions teams={teams} searchText={searchText} {...selection} />}
        </QueryView>
      </View>
    </>
  );
}

export function TeamPickerSheet(props: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet
      title={t('operator.teams.choose')}
      message={t('operator.teams.selected', {
        selectedCount: props.teamIds.length,
        limit: LIMITS.season.teamCount,
      })}
      onClose={props.onClose}
    >
      <TeamSearch {...props} />
    </BottomSheet>
  );
}
