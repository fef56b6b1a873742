import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { useSession } from '@/features/auth';
import type { Season } from '@domain/season/types';

export function PlayoffBanner({ playoffSeasonId }: { playoffSeasonId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Banner
      tone="info"
      icon="git-network"
      title={t('playoff.openBracket')}
      onPress={() => navigation.navigate('Season', { seasonId: playoffSeasonId })}
    />
  );
}

/** Shown to operators while a season that has a playoff line has no playoffs. */
export function StartPlayoffsBanner({ season }: { season: Season }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isOperator } = useSession();
  if (!isOperator || season.playoffSeasonId !== null || season.rules.playoffTeamCount === 0) return null;
  return (
    <Banner
      icon="trophy"
      title={t('playoff.start.title')}
      message={t('playoff.start.bannerMessage')}
      onPress={() => navigation.navigate('StartPlayoffs', { seasonId: season.id })}
    />
  );
}
