import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '@/lib/network';

import { Icon } from './icon';
import { Text } from './text';

export function OfflineBar(): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return (
    <View
      aria-live="polite"
      className="flex-row items-center justify-center gap-2 bg-surfaceRaised px-gutter py-2"
    >
      <Icon name="cloud-offline-outline" size={15} />
      <Text variant="captionStrong">{t('common.offlineBar')}</Text>
    </View>
  );
}
