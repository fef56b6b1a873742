import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Button, ConfirmSheet } from '@/components/ui';
import { useDisclosure } from '@/lib/use-disclosure';

import { useIsUserSuspended, useSetUserSuspension } from '../hooks';

type Props = { userId: string; name: string };

export function SuspendButton({ userId, name }: Props): ReactElement {
  const { t } = useTranslation();
  const confirmSheet = useDisclosure();
  const suspensionChange = useSetUserSuspension();
  const isSuspended = useIsUserSuspended(userId);
  if (isSuspended) return <Badge tone="danger" label={t('moderation.suspension.badge')} />;

  return (
    <>
      <Button
        variant="secondary"
        size="compact"
        label={t('moderation.suspension.suspend')}
        onPress={confirmSheet.open}
      />
      {confirmSheet.isOpen && (
        <ConfirmSheet
          isDestructive
          title={t('moderation.suspension.confirmTitle', { name })}
          message={t('moderation.suspension.confirmMessage')}
          confirmLabel={t('moderation.suspension.suspend')}
          isLoading={suspensionChange.isPending}
          onConfirm={() =>
            suspensionChange.mutate({ userId, isSuspended: true }, { onSuccess: confirmSheet.close })
          }
          onClose={confirmSheet.close}
        />
      )}
    </>
  );
}
