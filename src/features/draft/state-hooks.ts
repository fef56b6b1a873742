import { createContext, use, useSyncExternalStore } from 'react';

import type { QueryState } from '@/lib/query-state';

import type { Draft, EventEntry } from './draft-format';
import type { DraftState, DraftStore } from './draft-store';

const NO_EVENT_ENTRIES: EventEntry[] = [];

export const DraftStoreContext = createContext<DraftStore | null>(null);

export function useDraftStore(): DraftStore {
  const store = use(DraftStoreContext);
  if (!store) throw new Error('useDraftStore requires a DraftProvider.');
  return store;
}

/** Renders again only when the selected value changes. `select` must not build a new object. */
export function useDraftState<Value>(select: (state: DraftState) => Value): Value {
  const store = useDraftStore();
  return useSyncExternalStore(store.subscribe, () => select(store.getState()));
}

/** The ids of the account's drafts, unreadable ones included. */
export function useDraftIds(): string[] {
  const joinedIds = useDraftState((state) =>
    [...Object.keys(state.recordsById), ...state.unreadableDraftIds].join(),
  );
  return joinedIds === '' ? [] : joinedIds.split(',');
}

/** Null when the account has no readable draft with this id. */
export function useDraft(draftId: string): QueryState<Draft | null> {
  const store = useDraftStore();
  const loadStatus = useDraftState((state) => state.loadStatus);
  const draft = useDraftState((state) => state.recordsById[draftId]?.draft ?? null);
  return {
    data: loadStatus === 'loaded' ? draft : undefined,
    error: loadStatus === 'failed' ? new Error('The keys of the stored drafts could not be listed.') : null,
    refetch: () => loadStatus === 'failed' && store.load(),
  };
}

export function useEventEntries(draftId: string): EventEntry[] {
  return useDraftState((state) => state.recordsById[draftId]?.eventEntries ?? NO_EVENT_ENTRIES);
}

export function useIsDraftUnreadable(draftId: string): boolean {
  return useDraftState((state) => state.unreadableDraftIds.includes(draftId));
}
