import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import type { Season } from '@domain/season/types';

export function SeasonStatusBadge({ season: { active } }: { season: Season }): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge
      tone={active ? 'success' : 'neutral'}
      label={t(active ? 'league.list.active' : 'league.list.ended')}
    />
  );
}
