import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button } from '@/components/ui';
import { showSuccessToast } from '@/lib/toast';
import { useServices } from '@/services/services';

import { usePushPermission, useRequestPushPermission } from '../push-hooks';

/** Explains push before the system's prompt, links to the settings after a refusal, and is null once granted. */
export function PushPermissionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const permission = usePushPermission();
  const permissionRequest = useRequestPushPermission();

  function requestPermission(): void {
    permissionRequest.mutate(undefined, {
      onSuccess: (answer) => answer === 'granted' && showSuccessToast(t('alert.permission.granted')),
    });
  }

  if (permission === 'undetermined') {
    return (
      <Banner
        icon="notifications"
        title={t('alert.permission.askTitle')}
        message={t('alert.permission.askMessage')}
      >
        <Button
          size="compact"
          label={t('alert.permission.allow')}
          isLoading={permissionRequest.isPending}
          onPress={requestPermission}
        />
      </Banner>
    );
  }
  if (permission === 'denied') {
    return (
      <Banner
        tone="danger"
        icon="notifications-off"
        title={t('alert.permission.deniedTitle')}
        message={t('alert.permission.deniedMessage')}
      >
        <Button
          size="compact"
          variant="secondary"
          label={t('common.openSettings')}
          onPress={openSystemSettings}
        />
      </Banner>
    );
  }
  return null;
}
