import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui';
import { useSession } from '@/features/auth';
import { showSuccessToast } from '@/lib/toast';
import { useCallable } from '@/lib/use-callable';
import { setOperatorRoleCallable } from '@domain/account/callables';

import type { Operator } from '../api';

type Props = { operator: Operator; onClose(): void };

export function RevokeOperatorSheet({ operator, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwnRole = operator.id === useSession().userId;
  // Not an option of `mutate`, whose callbacks are dropped when revoking one's own role unmounts the screen.
  const setOperatorRole = useCallable(setOperatorRoleCallable, { onSuccess: handleSuccess });

  function handleSuccess(): void {
    showSuccessToast(t('settings.operators.revoked'));
    onClose();
    if (isOwnRole) navigation.dispatch(StackActions.popToTop());
  }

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
      onConfirm={() => setOperatorRole.mutate({ userId: operator.id, isOperator: false })}
      onClose={onClose}
    />
  );
}
