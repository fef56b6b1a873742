import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Text, Touchable } from '@/components/ui';
import { useLeaderboard } from '@/features/season';
import { findLeagueRank } from '@domain/career/league-rank';
import type { StatVariant } from '@domain/career/stat-line';

type Props = { userId: string; seasonId: string; variant: StatVariant };

export function LeagueRankLink({ userId, seasonId, variant }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: leaderboard } = useLeaderboard(seasonId);
  const rank = useMemo(
    () => leaderboard && findLeagueRank(leaderboard, userId, variant),
    [leaderboard, userId, variant],
  );
  if (!leaderboard) return null;

  const label = rank ? t(`player.ranks.${variant}`, { rank }) : t('player.leaders');
  return (
    <Touchable
      label={label}
      onPress={() => navigation.navigate('Season', { seasonId, tab: 'leaders' })}
      className="min-h-touch justify-center"
    >
      <Text variant="caption" color="secondary">
        {label}
      </Text>
    </Touchable>
  );
}
