import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import type { Role } from '@domain/team/types';

export function RoleBadge({ role }: { role: Role }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`common.roles.${role}`)} tone={role === 'player' ? 'neutral' : 'accent'} />;
}
