import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getReasonText } from '@/lib/errors';
import type { ErrorDetails } from '@domain/errors';

import { Banner } from './banner';
import { Button } from './button';
import { EmptyState } from './empty-state';

const PERMISSION_REASONS = ['permission_denied', 'operator_required', 'staff_required'];

const ICONS = {
  notFound: 'help',
  noPermission: 'lock-closed',
  offline: 'cloud-offline',
  failed: 'alert',
} as const;

function getErrorKind({ reason }: ErrorDetails): keyof typeof ICONS {
  if (reason === 'not_found') return 'notFound';
  if (reason === 'offline') return 'offline';
  return PERMISSION_REASONS.includes(reason) ? 'noPermission' : 'failed';
}

type Props = {
  details: ErrorDetails;
  /** A banner for one section of a screen, in place of the drawing. */
  isCompact?: boolean;
  onRetry?(): unknown;
};

/** Names the cause and offers a retry or, where a retry cannot help, the way back. */
export function ErrorState({ details, isCompact = false, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const kind = getErrorKind(details);
  const retryAction = onRetry && { label: t('common.retry'), onPress: onRetry };
  const backAction = navigation.canGoBack()
    ? { label: t('common.goBack'), onPress: navigation.goBack }
    : retryAction;
  const actionsByKind = {
    notFound: backAction,
    noPermission: backAction,
    offline: undefined,
    failed: retryAction ?? backAction,
  };
  const action = actionsByKind[kind];
  const content = {
    icon: ICONS[kind],
    title: t(`common.errorTitles.${kind}`),
    message: kind === 'offline' ? t('common.notCached') : getReasonText(details),
  };

  if (!isCompact) return <EmptyState {...content} action={action} />;
  return (
    <Banner {...content} tone="neutral">
      {action && <Button {...action} variant="secondary" size="compact" />}
    </Banner>
  );
}
