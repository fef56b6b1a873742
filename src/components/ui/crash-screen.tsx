import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from './empty-state';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-1 justify-center bg-background">
      <EmptyState
        icon="alert"
        title={t('common.errorTitles.crashed')}
        message={t('common.crashMessage')}
        action={{ label: t('common.restart'), onPress: resetErrorBoundary }}
      />
    </View>
  );
}
