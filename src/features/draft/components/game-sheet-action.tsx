import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui';
import { useNow } from '@/lib/use-now';
import { getGamePhase } from '@domain/game/game-phase';
import type { Game } from '@domain/game/types';

import { DiscardDraftButton } from './discard-draft';
import { DraftBanner } from './draft-banner';
import { UnreadableDraftBanner, UnsavedDraftBanner } from './storage-banners';
import { getDraftId } from '../draft-format';
import { useDraft, useDraftIds } from '../state-hooks';
import { useSheetAccess } from '../use-sheet-access';

function GameDraft({ game, isOperatorEdit }: { game: Game; isOperatorEdit: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editorParams = { gameId: game.id, isOperatorEdit };
  const draftId = getDraftId(editorParams);
  const { data: draft } = useDraft(draftId);
  const isClosed = useSheetAccess(game, isOperatorEdit) !== 'editable';
  if (!draft) return <UnreadableDraftBanner draftId={draftId} />;

  const isReadOnly = isClosed || draft.status === 'queued';
  return (
    <>
      <UnsavedDraftBanner draftId={draftId} />
      <DraftBanner draft={draft} isClosed={isClosed}>
        <View className="flex-row gap-2">
          {draft.status !== 'queued' && <DiscardDraftButton draftId={draftId} />}
          <Button
            size="compact"
            className="grow"
            variant={isReadOnly ? 'secondary' : 'primary'}
            label={t(isReadOnly ? 'draft.view' : 'draft.edit')}
            onPress={() => navigation.navigate('SheetEditor', editorParams)}
          />
        </View>
      </DraftBanner>
    </>
  );
}

/** The way into the sheet editor for the game's staff, and the state of the user's drafts for the game. */
export function GameSheetAction({ game }: { game: Game }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draftIds = useDraftIds();
  const isUpcoming = getGamePhase(game, useNow()) === 'upcoming';
  const hasStaffDraft = draftIds.includes(getDraftId({ gameId: game.id }));
  const hasOperatorDraft = draftIds.includes(getDraftId({ gameId: game.id, isOperatorEdit: true }));
  const canStartDraft = useSheetAccess(game, false) === 'editable' && !hasStaffDraft;
  if (!canStartDraft && !hasStaffDraft && !hasOperatorDraft) return null;

  return (
    <View className="gap-3">
      {canStartDraft && (
        <Button
          variant={isUpcoming ? 'secondary' : 'primary'}
          icon="camera"
          label={t('draft.start')}
          onPress={() => navigation.navigate('SheetEditor', { gameId: game.id })}
        />
      )}
      {hasStaffDraft && <GameDraft game={game} isOperatorEdit={false} />}
      {hasOperatorDraft && <GameDraft game={game} isOperatorEdit />}
    </View>
  );
}
