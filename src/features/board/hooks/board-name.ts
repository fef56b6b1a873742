import { useTranslation } from 'react-i18next';

import { useOwnMemberships } from '@/features/membership';
import type { BoardScope } from '@domain/board/types';

/** The board's name for a header: the team's name on a board of the user's own team. */
export function useBoardName(scope: BoardScope | null | undefined): string | undefined {
  const { t } = useTranslation();
  const { data: memberships } = useOwnMemberships();
  if (!scope) return undefined;
  const team = memberships?.find(({ teamId }) => teamId === scope.teamId)?.team;
  return team?.name ?? t(`board.names.${scope.board}`);
}
