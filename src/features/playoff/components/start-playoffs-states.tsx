import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';
import { MIN_PLAYOFF_TEAM_COUNT } from '@domain/playoff/pairings';

export function PlayoffsStartedState({ playoffSeasonId }: { playoffSeasonId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="trophy"
      title={t('playoff.start.startedTitle')}
      message={t('playoff.start.startedMessage')}
      action={{
        label: t('playoff.openBracket'),
        onPress: () => navigation.dispatch(StackActions.replace('Season', { seasonId: playoffSeasonId })),
      }}
    />
  );
}

export function TooFewTeamsState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="shield"
      title={t('playoff.start.tooFewTeamsTitle')}
      message={t('playoff.start.tooFewTeamsMessage', { limit: MIN_PLAYOFF_TEAM_COUNT })}
      action={{ label: t('common.goBack'), onPress: navigation.goBack }}
    />
  );
}
