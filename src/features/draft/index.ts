export { deleteAccountDrafts } from './account-drafts';
export { type DraftActions, useDraftActions, usePublishDraft } from './action-hooks';
export { DiscardDraftButton, DiscardDraftSheet } from './components/discard-draft';
export { DraftBanner } from './components/draft-banner';
export { DraftProvider } from './components/draft-provider';
export { GameSheetAction } from './components/game-sheet-action';
export { SheetTasks } from './components/sheet-tasks';
export { UnreadableDraftBanner, UnsavedDraftBanner } from './components/storage-banners';
export {
  type Draft,
  type DraftContent,
  type DraftGoal,
  type DraftPenalty,
  type DraftPlayer,
  type EventEntry,
  getDraftId,
} from './draft-format';
export { getDraftPhotoUri } from './draft-photos';
export { useDraft, useEventEntries, useIsDraftUnreadable } from './state-hooks';
export { useSheetAccess } from './use-sheet-access';
