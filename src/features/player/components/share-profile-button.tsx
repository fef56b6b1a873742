import { createURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui';
import { formatSeasonName } from '@/features/season';
import { joinDetails } from '@/lib/join-details';
import { showErrorToast } from '@/lib/toast';
import { useServices } from '@/services/services';
import type { Profile } from '@domain/account/types';

import { formatStatLine } from '../stat-text';
import type { Career } from '../use-career';

function buildShareText(profile: Profile, { mainMembership, selection }: Career): string {
  const lines = [joinDetails(profile.displayName, mainMembership?.team.name)];
  if (selection) {
    const { season, counters } = selection.record;
    lines.push(
      joinDetails(season.leagueName, formatSeasonName(season)),
      formatStatLine(counters, selection.variant),
    );
  }
  return [...lines, createURL(`players/${profile.id}`)].join('\n');
}

type Props = { profile: Profile; career: Career };

export function ShareProfileButton({ profile, career }: Props): ReactElement {
  const { t } = useTranslation();
  const { shareSheet } = useServices();
  return (
    <IconButton
      icon="share-outline"
      label={t('common.share')}
      onPress={() => shareSheet.shareText(buildShareText(profile, career)).catch(showErrorToast)}
    />
  );
}
