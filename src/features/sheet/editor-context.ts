import { createContext, use } from 'react';

import type { Draft, DraftActions } from '@/features/draft';
import type { GameClock } from '@domain/clock/game-clock';
import type { Game } from '@domain/game/types';
import type { SheetIssue } from '@domain/sheet/sheet-issue';
import type { Membership } from '@domain/team/types';

export type EditorParams = { gameId: string; isOperatorEdit?: boolean };

export type Editor = {
  game: Game;
  members: Membership[];
  /** The side that a team switch starts on: the user's own when they are staff of only one. */
  defaultTeamId: string;
  clock: GameClock;
  draft: Draft;
  /** False until the first change, so that opening the editor leaves no draft behind. */
  isDraftStored: boolean;
  issues: SheetIssue[];
  actions: DraftActions;
};

export const EditorContext = createContext<Editor | null>(null);

export function useEditor(): Editor {
  const editor = use(EditorContext);
  if (!editor) throw new Error('useEditor requires an EditorContext provider.');
  return editor;
}
