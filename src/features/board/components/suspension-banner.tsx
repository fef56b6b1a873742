import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';

export function SuspensionBanner(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Banner
      tone="danger"
      icon="ban"
      title={t('errors.posting_suspended')}
      message={t('board.suspensionHelp')}
      onPress={() => navigation.navigate('Inquiries')}
    />
  );
}
