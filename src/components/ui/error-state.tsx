import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getReasonText } from '@/lib/errors';
import type { ErrorDetails } from '@domain/errors';

import { EmptyState } from './empty-state';

const PERMISSION_REASONS = ['permission_denied', 'operator_required', 'staff_required'];

type Props = { details: ErrorDetails; onRetry?(): unknown };

/** Names the cause and offers a retry or, where a retry cannot help, the way back. */
export function ErrorState({ details, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const message = getReasonText(details);
  const retryAction = onRetry && { label: t('common.retry'), onPress: onRetry };
  const backAction = navigation.canGoBack()
    ? { label: t('common.goBack'), onPress: navigation.goBack }
    : retryAction;

  if (details.reason === 'not_found') {
    return (
      <EmptyState
        icon="help"
        title={t('common.errorTitles.notFound')}
        message={message}
        action={backAction}
      />
    );
  }
  if (PERMISSION_REASONS.includes(details.reason)) {
    return (
      <EmptyState
        icon="lock-closed"
        title={t('common.errorTitles.noPermission')}
        message={message}
        action={backAction}
      />
    );
  }
  if (details.reason === 'offline') {
    return (
      <EmptyState
        icon="cloud-offline"
        title={t('common.errorTitles.offline')}
        message={t('common.notCached')}
      />
    );
  }
  return (
    <EmptyState
      icon="alert"
      title={t('common.errorTitles.failed')}
      message={message}
      action={retryAction ?? backAction}
    />
  );
}
