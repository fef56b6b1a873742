import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionBar, Button, ConfirmSheet, Icon, Text } from '@/components/ui';
import { useDisclosure } from '@/lib/use-disclosure';
import type { Membership } from '@domain/team/types';

import { useEndMembership } from '../membership-hooks';

export function PendingRequestBar({ request }: { request: Membership }): ReactElement {
  const { t } = useTranslation();
  const confirmation = useDisclosure();
  const withdrawRequest = useEndMembership(request, t('team.join.withdrawn'));

  return (
    <ActionBar>
      <View className="min-h-control flex-row items-center gap-3">
        <Icon name="time" size={24} color="info" />
        <View className="flex-1">
          <Text variant="bodyStrong">{t('team.join.pending')}</Text>
          <Text variant="caption" color="tertiary">
            {t('team.join.pendingHint')}
          </Text>
        </View>
        <Button
          variant="secondary"
          size="compact"
          label={t('team.join.withdraw')}
          onPress={confirmation.open}
        />
      </View>
      {confirmation.isOpen && (
        <ConfirmSheet
          isDestructive
          title={t('team.join.withdrawTitle')}
          message={t('team.join.withdrawMessage')}
          confirmLabel={t('team.join.withdrawConfirm')}
          cancelLabel={t('team.join.keepRequest')}
          isLoading={withdrawRequest.isPending}
          onConfirm={withdrawRequest.mutate}
          onClose={confirmation.close}
        />
      )}
    </ActionBar>
  );
}
