import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui';

import { useSetUserBlocked } from '../hooks/safety';

type Props = { userId: string; name: string; onClose(): void };

export function BlockSheet({ userId, name, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const blockChange = useSetUserBlocked(userId);
  return (
    <ConfirmSheet
      isDestructive
      title={t('board.block.title', { name })}
      message={t('board.block.message')}
      confirmLabel={t('board.block.confirm')}
      isLoading={blockChange.isPending}
      onConfirm={() => blockChange.mutate(true, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
