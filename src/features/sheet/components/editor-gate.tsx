import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ErrorState, ScrollContent } from '@/components/ui';
import {
  type Draft,
  getDraftId,
  UnreadableDraftBanner,
  useDraft,
  useIsDraftUnreadable,
  useSheetAccess,
} from '@/features/draft';
import { useGame } from '@/features/game';
import { useOwnMemberships } from '@/features/membership';
import { getReasonText } from '@/lib/errors';
import { combineQueries } from '@/lib/query-state';
import type { Game } from '@domain/game/types';

import { EditorProvider } from './editor-provider';
import { EditorFallback, EditorQueryView } from './editor-query-view';
import { ReadOnlyDraft } from './read-only-draft';
import type { EditorParams } from '../editor-context';

function ClosedGameState({ game }: { game: Game }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isUnderReview = game.status === 'awaiting_review';
  const reason = game.status === 'cancelled' ? 'game_cancelled' : 'game_not_editable';
  return (
    <EmptyState
      icon="document-text"
      title={t(isUnderReview ? 'sheet.underReview' : 'sheet.closed')}
      message={isUnderReview ? t('sheet.underReviewMessage') : getReasonText({ reason })}
      action={{ label: t('common.goBack'), onPress: navigation.goBack }}
    />
  );
}

type AccessProps = { game: Game; storedDraft: Draft | null; isOperatorEdit: boolean; children: ReactNode };

function AccessGate(props: AccessProps): ReactElement {
  const { game, storedDraft, isOperatorEdit } = props;
  const access = useSheetAccess(game, isOperatorEdit);
  if (access === 'editable' && storedDraft?.status !== 'queued') return <EditorProvider {...props} />;
  if (storedDraft) return <ReadOnlyDraft game={game} draft={storedDraft} isClosed={access !== 'editable'} />;

  return (
    <EditorFallback>
      {access === 'closed' ? (
        <ClosedGameState game={game} />
      ) : (
        <ErrorState details={{ reason: isOperatorEdit ? 'operator_required' : 'staff_required' }} />
      )}
    </EditorFallback>
  );
}

type Props = EditorParams & { children: ReactNode };

/** Renders `children` with an EditorContext while the user may edit the game's sheet, and otherwise says why not. */
export function EditorGate({ gameId, isOperatorEdit = false, children }: Props): ReactElement {
  const draftId = getDraftId({ gameId, isOperatorEdit });
  const gameQuery = useGame(gameId);
  const accountQuery = combineQueries({ storedDraft: useDraft(draftId), memberships: useOwnMemberships() });

  if (useIsDraftUnreadable(draftId)) {
    return (
      <EditorFallback>
        <ScrollContent>
          <UnreadableDraftBanner draftId={draftId} />
        </ScrollContent>
      </EditorFallback>
    );
  }
  return (
    <EditorQueryView query={gameQuery}>
      {(game) => (
        <EditorQueryView query={accountQuery}>
          {({ storedDraft }) => (
            <AccessGate game={game} storedDraft={storedDraft} isOperatorEdit={isOperatorEdit}>
              {children}
            </AccessGate>
          )}
        </EditorQueryView>
      )}
    </EditorQueryView>
  );
}
