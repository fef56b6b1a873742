import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, ListRow } from '@/components/ui';
import { useDisclosure } from '@/lib/use-disclosure';

import { useSignOut } from '../hooks';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const confirmation = useDisclosure();
  const signOut = useSignOut();
  return (
    <>
      <ListRow
        icon="log-out-outline"
        title={t('account.signOut.action')}
        hasChevron={false}
        onPress={confirmation.open}
      />
      {confirmation.isOpen && (
        <ConfirmSheet
          title={t('account.signOut.title')}
          message={t('settings.signOutMessage')}
          confirmLabel={t('account.signOut.action')}
          isLoading={signOut.isPending}
          onConfirm={signOut.mutate}
          onClose={confirmation.close}
        />
      )}
    </>
  );
}
