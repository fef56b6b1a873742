import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, SegmentedControl, StatRow } from '@/components/ui';
import type { PlayedGame } from '@domain/career/played-games';
import type { SeasonRecord } from '@domain/career/season-records';
import { hasBothVariants, STAT_VARIANTS } from '@domain/career/stat-line';

import { LeagueRankLink } from './league-rank-link';
import { PointsChart } from './points-chart';
import { SavePercentageChart } from './save-percentage-chart';
import { SeasonPicker } from './season-picker';
import { buildLabelledStats } from '../stat-text';
import type { Career, CareerSelection } from '../use-career';

type Props = { career: Career; records: SeasonRecord[]; selection: CareerSelection; games: PlayedGame[] };

export function SeasonSummary({
  career,
  records,
  selection: { record, variant },
  games,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <View className="flex-row items-center justify-between gap-3">
        <SeasonPicker
          seasons={records.map(({ season }) => season)}
          selectedSeason={record.season}
          onSelect={career.selectSeason}
        />
        <LeagueRankLink userId={career.userId} seasonId={record.season.id} variant={variant} />
      </View>
      <Card className="gap-3 px-4 py-3">
        {hasBothVariants(records) && (
          <SegmentedControl
            options={STAT_VARIANTS.map((value) => ({ value, label: t(`player.variants.${value}`) }))}
            value={variant}
            onChange={career.selectVariant}
          />
        )}
        <View className="-mx-2">
          <StatRow stats={buildLabelledStats(record.counters, variant)} />
        </View>
        {variant === 'goalie' ? (
          <SavePercentageChart games={games} seasonCounters={record.counters} />
        ) : (
          <PointsChart games={games} />
        )}
      </Card>
    </View>
  );
}
