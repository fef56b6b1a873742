import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, IconButton, TabScreen } from '@/components/ui';
import { useDisclosure } from '@/lib/use-disclosure';

import { useLeaveSignup } from '../hooks/signup-hooks';

type Props = { title: string | ReactElement; children: ReactNode };

/** A screen between sign-in and the session. Signing out is its only way back. */
export function SetupFrame({ title, children }: Props): ReactElement {
  const { t } = useTranslation();
  const confirmation = useDisclosure();
  const leaveSignup = useLeaveSignup();
  return (
    <TabScreen
      title={title}
      actions={
        <IconButton icon="log-out-outline" label={t('account.signOut.action')} onPress={confirmation.open} />
      }
    >
      {children}
      {confirmation.isOpen && (
        <ConfirmSheet
          title={t('account.signOut.title')}
          message={t('account.setup.signOutMessage')}
          confirmLabel={t('account.signOut.action')}
          isLoading={leaveSignup.isPending}
          onConfirm={leaveSignup.mutate}
          onClose={confirmation.close}
        />
      )}
    </TabScreen>
  );
}
