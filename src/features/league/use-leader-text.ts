import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/i18n/use-formatters';
import { joinDetails } from '@/lib/join-details';
import type { RankedPlayer, Ranking } from '@domain/leaders/rank-players';
import { formatSavePercentage } from '@domain/statistics/save-percentage';

type LeaderText = {
  name: string;
  jersey: string | null;
  value: string;
  details: string;
  accessibilityLabel: string;
};

export function useLeaderText(player: RankedPlayer, ranking: Ranking): LeaderText {
  const { t } = useTranslation();
  const { formatUserName } = useFormatters();
  const name = formatUserName(player);
  const jersey = player.jersey === null ? null : `#${player.jersey}`;
  const value =
    ranking === 'savePercentage' ? formatSavePercentage(player.savePercentage) : `${player[ranking]}`;
  const statistics = t(`league.leaders.details.${ranking}`, { replace: player });
  // Non-breaking spaces make the statistics wrap as one unit.
  const details = joinDetails(player.team?.name, statistics.replaceAll(' ', '\u00A0'));
  const labelParts = [
    t('league.standings.rank', { rank: player.rank }),
    name,
    jersey,
    `${t(`league.leaders.rankings.${ranking}`)} ${value}`,
    joinDetails(player.team?.name, statistics),
  ];
  return { name, jersey, value, details, accessibilityLabel: labelParts.filter(Boolean).join(', ') };
}
