import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';

export function SeasonStatusBadge({ isActive }: { isActive: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge
      tone={isActive ? 'success' : 'neutral'}
      label={t(isActive ? 'league.list.active' : 'league.list.ended')}
    />
  );
}
