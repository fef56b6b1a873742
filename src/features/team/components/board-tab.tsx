import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { EmptyState } from '@/components/ui';
import { useSession } from '@/features/auth';
import { TeamBoard } from '@/features/board';
import type { Membership, Team } from '@domain/team/types';

type Props = { team: Team; ownMembership: Membership | undefined };

export function BoardTab({ team, ownMembership }: Props): ReactElement {
  const { t } = useTranslation();
  const { isOperator } = useSession();
  if (ownMembership?.status === 'approved' || isOperator) return <TeamBoard teamId={team.id} />;
  return (
    <ScrollView>
      <EmptyState
        icon="lock-closed"
        title={t('team.board.lockedTitle')}
        message={t('team.board.lockedMessage')}
      />
    </ScrollView>
  );
}
