import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, G, Line, Text as SvgText } from 'react-native-svg';

import { Text } from '@/components/ui';
import { COLORS, FONTS } from '@/theme/tokens';
import type { PlayedGame } from '@domain/career/played-games';
import { calculateSavePercentage, formatSavePercentage } from '@domain/statistics/save-percentage';
import type { PlayerCounters } from '@domain/statistics/types';

import { ChartFrame } from './chart-frame';

const MAX_GAME_COUNT = 10;
const CHART_HEIGHT = 92;
const PLOT_TOP = 22;
const PLOT_BOTTOM = 70;
// Each label is on the side of its marker that faces away from the season line.
const LABEL_OFFSETS = { above: -9, below: 18 };
// Keeps a difference of one save from spanning the chart.
const MIN_VALUE_RANGE = 0.2;

/** Maps a save percentage to its y coordinate, with `values` centred in the plot. */
function createVerticalScale(values: number[]): (value: number) => number {
  const [minValue, maxValue] = [Math.min(...values), Math.max(...values)];
  const heightPerUnit = (PLOT_BOTTOM - PLOT_TOP) / Math.max(MIN_VALUE_RANGE, maxValue - minValue);
  return (value) => (PLOT_TOP + PLOT_BOTTOM) / 2 - (value - (minValue + maxValue) / 2) * heightPerUnit;
}

function SavePercentagePlot({
  values,
  seasonValue,
}: {
  values: number[];
  seasonValue: number;
}): ReactElement {
  const getY = createVerticalScale([...values, seasonValue]);
  const seasonY = getY(seasonValue);
  const markers = values.map((value, index) => ({
    value,
    x: `${((index + 0.5) / values.length) * 100}%`,
    y: getY(value),
  }));

  return (
    <Svg width="100%" height={CHART_HEIGHT}>
      <Line
        x1={0}
        x2="100%"
        y1={seasonY}
        y2={seasonY}
        stroke={COLORS.info}
        strokeOpacity={0.5}
        strokeDasharray="3 4"
      />
      {markers.map(({ value, x, y }, index) => {
        const nextMarker = markers[index + 1];
        return (
          <G key={x}>
            {nextMarker && (
              <Line
                x1={x}
                y1={y}
                x2={nextMarker.x}
                y2={nextMarker.y}
                stroke={COLORS.accent}
                strokeOpacity={0.45}
                strokeWidth={2}
              />
            )}
            <Circle cx={x} cy={y} r={4} fill={COLORS.accent} />
            <SvgText
              x={x}
              y={y + LABEL_OFFSETS[value < seasonValue ? 'below' : 'above']}
              textAnchor="middle"
              fontFamily={FONTS.numeral}
              fontSize={13}
              fill={COLORS.textPrimary}
            >
              {formatSavePercentage(value)}
            </SvgText>
          </G>
        );
      })}
    </Svg>
  );
}

type Props = { games: PlayedGame[]; seasonCounters: PlayerCounters };

export function SavePercentageChart({ games, seasonCounters }: Props): ReactElement {
  const { t } = useTranslation();
  const seasonValue = calculateSavePercentage(seasonCounters);
  const gameValues = games.flatMap(({ appearance }) => calculateSavePercentage(appearance) ?? []);
  const chartedValues = gameValues.slice(0, MAX_GAME_COUNT).reverse();

  if (seasonValue === null) {
    return (
      <Text variant="caption" color="tertiary" className="text-center">
        {t('player.charts.noShots')}
      </Text>
    );
  }
  return (
    <ChartFrame
      title={t('player.charts.savePercentage')}
      values={chartedValues.map(formatSavePercentage)}
      isTruncated={gameValues.length > MAX_GAME_COUNT}
      legend={[{ label: t('player.charts.seasonValue'), icon: 'ellipsis-horizontal', color: 'info' }]}
    >
      <SavePercentagePlot values={chartedValues} seasonValue={seasonValue} />
    </ChartFrame>
  );
}
