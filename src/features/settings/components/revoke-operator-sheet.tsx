import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui';
import { useSession } from '@/features/auth';
import { showErrorToast, showSuccessToast } from '@/lib/toast';
import type { User } from '@domain/account/types';

import { useSetOperatorRole } from '../hooks';

type Props = { operator: User; onClose(): void };

export function RevokeOperatorSheet({ operator, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwnRole = operator.id === useSession().userId;
  const setOperatorRole = useSetOperatorRole(() => {
    showSuccessToast(t('settings.operators.revoked'));
    onClose();
    if (isOwnRole) navigation.dispatch(StackActions.popToTop());
  });

  return (
    <ConfirmSheet
      isDestructive
      title={t('settings.operators.revokeTitle')}
      message={
        isOwnRole
          ? t('settings.operators.revokeOwnMessage')
          : t('settings.operators.revokeMessage', { email: operator.email })
      }
      confirmLabel={t('settings.operators.revoke')}
      isLoading={setOperatorRole.isPending}
      onConfirm={() =>
        setOperatorRole.mutate({ userId: operator.id, isOperator: false }, { onError: showErrorToast })
      }
      onClose={onClose}
    />
  );
}
