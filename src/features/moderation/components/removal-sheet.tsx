import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, CheckRow, ConfirmSheet } from '@/components/ui';
import { useFormatters } from '@/i18n/use-formatters';
import type { AuthoredText } from '@domain/board/types';

import { useIsUserSuspended, useRemoveReportedContent } from '../hooks';

type Props = { reportId: string; kind: 'post' | 'comment'; content: AuthoredText; onClose(): void };

export function RemovalSheet({
  reportId,
  kind,
  content: { authorId, author },
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatUserName } = useFormatters();
  const removal = useRemoveReportedContent(reportId);
  const canSuspend = !useIsUserSuspended(authorId) && authorId !== null;
  const [isSuspensionSelected, setIsSuspensionSelected] = useState(false);

  return (
    <ConfirmSheet
      isDestructive
      title={t(`board.${kind}.deleteTitle`)}
      message={t(`board.${kind}.deleteMessage`)}
      confirmLabel={t(isSuspensionSelected ? 'moderation.reports.deleteAndSuspend' : 'common.delete')}
      isLoading={removal.isPending}
      onConfirm={() =>
        removal.mutate({ suspendedUserId: isSuspensionSelected ? authorId : null }, { onSuccess: onClose })
      }
      onClose={onClose}
    >
      {(canSuspend || isSuspensionSelected) && (
        <Card>
          <CheckRow
            title={t('moderation.reports.alsoSuspend', { name: formatUserName(author) })}
            subtitle={t('moderation.reports.alsoSuspendHint')}
            value={isSuspensionSelected}
            onChange={setIsSuspensionSelected}
          />
        </Card>
      )}
    </ConfirmSheet>
  );
}
