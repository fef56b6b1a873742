import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';

import { useSetUserBlocked } from '../hooks/safety';

/** Shown in place of a blocked user's post or private thread. */
export function BlockedState({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const blockChange = useSetUserBlocked(userId);
  return (
    <EmptyState
      icon="eye-off"
      title={t('board.block.hiddenTitle')}
      message={t('board.block.hiddenMessage')}
      action={{ label: t('board.block.unblock'), onPress: () => blockChange.mutate(false) }}
    />
  );
}
