import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet, Button, CheckRow, type Option, QueryView, RowGroup } from '@/components/ui';
import { joinDetails } from '@/lib/join-details';
import type { Season } from '@domain/season/types';

import { SeasonGroupHeading } from './season-group-heading';
import { SeasonsSkeleton } from './seasons-skeleton';
import { useLeagueSeasons } from '../hooks';
import { groupSeasonsByName } from '../season-groups';

type Props = {
  leagueId: string;
  selectedSeasonId?: string;
  onSelect(seasonId: string): void;
  onClose(): void;
};

export function SeasonPickerSheet({ leagueId, selectedSeasonId, onSelect, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const seasonsQuery = useLeagueSeasons(leagueId);

  function listOptions({ id, divisionName, playoffSeasonId }: Season): Option<string>[] {
    const regularSeason = { value: id, label: divisionName ?? t('playoff.regularSeason') };
    if (playoffSeasonId === null) return [regularSeason];
    return [regularSeason, { value: playoffSeasonId, label: joinDetails(divisionName, t('game.playoffs')) }];
  }

  function selectSeason(seasonId: string): void {
    onClose();
    onSelect(seasonId);
  }

  return (
    <BottomSheet title={t('league.picker.title')} onClose={onClose}>
      <QueryView query={seasonsQuery} skeleton={<SeasonsSkeleton />}>
        {(seasons) =>
          groupSeasonsByName(seasons).map((group) => (
            <View key={group.name} className="gap-2.5">
              <SeasonGroupHeading group={group} />
              <RowGroup>
                {group.seasons.flatMap(listOptions).map(({ value, label }) => (
                  <CheckRow
                    key={value}
                    role="radio"
                    title={label}
                    value={value === selectedSeasonId}
                    onChange={() => selectSeason(value)}
                  />
                ))}
              </RowGroup>
            </View>
          ))
        }
      </QueryView>
      {seasonsQuery.hasMore && (
        <Button
          variant="secondary"
          label={t('common.more')}
          isLoading={seasonsQuery.isLoadingMore}
          onPress={seasonsQuery.loadMore}
        />
      )}
    </BottomSheet>
  );
}
