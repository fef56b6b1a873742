import type { ReactElement, ReactNode } from 'react';

import { type Draft, useDraftActions } from '@/features/draft';
import { useOwnTeamIds } from '@/features/membership';
import { useSeason } from '@/features/season';
import { combineQueries } from '@/lib/query-state';
import type { ClockMode } from '@domain/clock/game-clock';
import type { Game } from '@domain/game/types';
import type { Season } from '@domain/season/types';
import { validateSheet } from '@domain/sheet/validate-sheet';

import { EditorQueryView } from './editor-query-view';
import { type Editor, EditorContext } from '../editor-context';
import { useClockMode, useEligibleMembers, useInitialDraft } from '../hooks';

type LoadedProps = Pick<Editor, 'game' | 'members' | 'draft' | 'isDraftStored'> & {
  season: Season;
  clockMode: ClockMode;
  children: ReactNode;
};

function LoadedEditorProvider({ season, clockMode, children, ...data }: LoadedProps): ReactElement {
  const { game, members, draft } = data;
  const actions = useDraftActions(draft);
  const { staffTeamIds } = useOwnTeamIds();
  const defaultTeamId = game.teamIds.find((teamId) => staffTeamIds.includes(teamId)) ?? game.homeTeamId;
  // Only the server can read every former member, so it alone decides eligibility.
  const issues = validateSheet(draft.content, {
    game,
    season,
    memberships: members,
    acceptedLineup: draft.content.lineup,
  });
  const clock = { ...season.rules, mode: clockMode };
  return <EditorContext value={{ ...data, defaultTeamId, clock, issues, actions }}>{children}</EditorContext>;
}

type Props = { game: Game; storedDraft: Draft | null; isOperatorEdit: boolean; children: ReactNode };

export function EditorProvider({ game, storedDraft, isOperatorEdit, children }: Props): ReactElement {
  const seasonQuery = useSeason(game.seasonId);
  const members = useEligibleMembers(game);
  const initialDraft = useInitialDraft(game, isOperatorEdit, members.data ?? []);
  const editorQuery = combineQueries({
    members,
    clockMode: useClockMode(),
    draft: { ...initialDraft, data: storedDraft ?? initialDraft.data },
  });

  return (
    <EditorQueryView query={seasonQuery}>
      {(season) => (
        <EditorQueryView query={editorQuery}>
          {(data) => (
            <LoadedEditorProvider {...data} game={game} season={season} isDraftStored={storedDraft !== null}>
              {children}
            </LoadedEditorProvider>
          )}
        </EditorQueryView>
      )}
    </EditorQueryView>
  );
}
