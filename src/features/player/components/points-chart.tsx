import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import type { PlayedGame } from '@domain/career/played-games';
import { calculatePoints } from '@domain/statistics/counters';
import type { Appearance } from '@domain/statistics/types';

import { ChartFrame } from './chart-frame';

const MAX_GAME_COUNT = 16;
const CHART_HEIGHT = 60;
// Keeps a one-point game from filling the chart.
const MIN_SCALE_POINTS = 3;

type BarProps = { appearance: Appearance; heightPerPoint: number };

function PointsBar({ appearance, heightPerPoint }: BarProps): ReactElement {
  return (
    <View className="max-w-7 flex-1 gap-0.5">
      <Text variant="numeral" color="secondary" allowFontScaling={false} className="text-center">
        {calculatePoints(appearance)}
      </Text>
      <View className="min-h-[3px] overflow-hidden rounded-[5px] bg-border">
        <View className="bg-info" style={{ height: appearance.assists * heightPerPoint }} />
        <View className="bg-accent" style={{ height: appearance.goals * heightPerPoint }} />
      </View>
    </View>
  );
}

type Props = { games: PlayedGame[] };

export function PointsChart({ games }: Props): ReactElement {
  const { t } = useTranslation();
  const chartedGames = games.slice(0, MAX_GAME_COUNT).reverse();
  const points = chartedGames.map(({ appearance }) => calculatePoints(appearance));
  const heightPerPoint = CHART_HEIGHT / Math.max(MIN_SCALE_POINTS, ...points);

  return (
    <ChartFrame
      title={t('player.charts.points')}
      values={points}
      isTruncated={games.length > MAX_GAME_COUNT}
      legend={[
        { label: t('player.stats.goals'), icon: 'square', color: 'accent' },
        { label: t('player.stats.assists'), icon: 'square', color: 'info' },
      ]}
    >
      <View className="flex-row items-end justify-around gap-2">
        {chartedGames.map(({ gameId, appearance }) => (
          <PointsBar key={gameId} appearance={appearance} heightPerPoint={heightPerPoint} />
        ))}
      </View>
    </ChartFrame>
  );
}
