import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Button } from '@/components/ui';
import { DiscardDraftButton, DraftBanner, getDraftId } from '@/features/draft';

import { useEditor } from '../editor-context';
import { isDraftStale } from '../editor-mode';

/** What the server or an operator has said about this sheet. */
export function EditorNotices(): ReactElement | null {
  const { t } = useTranslation();
  const { game, draft, actions } = useEditor();
  const returnNote = game.status === 'returned' ? game.reviewNote : null;
  const isRefused = draft.status === 'refused';
  const isStale = isDraftStale(draft, game);
  if (returnNote === null && !isRefused && !isStale) return null;

  return (
    <View className="gap-2">
      {returnNote !== null && (
        <Banner tone="danger" icon="arrow-undo" title={t('sheet.returnNote')} message={returnNote} />
      )}
      {isRefused && <DraftBanner draft={draft} />}
      {isStale && (
        <Banner icon="git-compare" title={t('sheet.stale.title')} message={t('sheet.stale.message')}>
          <View className="flex-row flex-wrap gap-2">
            <DiscardDraftButton draftId={getDraftId(draft)} label={t('sheet.stale.useLatest')} />
            <Button
              variant="secondary"
              size="compact"
              className="grow"
              label={t('sheet.stale.keepDraft')}
              onPress={() => actions.editDraft({ baseSheetId: game.sheetId })}
            />
          </View>
        </Banner>
      )}
    </View>
  );
}
