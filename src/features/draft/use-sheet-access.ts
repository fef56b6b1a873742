import { useSession } from '@/features/auth';
import { useIsStaffOfAny } from '@/features/membership';
import { isAcceptingSheets } from '@domain/game/game-phase';
import type { Game } from '@domain/game/types';

/** `forbidden` concerns the user's role, and `closed` the game's status. */
type SheetAccess = 'editable' | 'closed' | 'forbidden';

export function useSheetAccess(game: Game, isOperatorEdit: boolean): SheetAccess {
  const { isOperator } = useSession();
  const isStaff = useIsStaffOfAny(game.teamIds);
  const hasRole = isOperatorEdit ? isOperator : isStaff;
  if (!hasRole) return 'forbidden';
  const isOpen = isOperatorEdit ? game.status !== 'cancelled' : isAcceptingSheets(game);
  return isOpen ? 'editable' : 'closed';
}
