import { randomUUID } from 'node:crypto';

import type { Draft, DraftContent } from '@/features/draft/draft-format';
import type { KeyValueStorage } from '@/features/draft/draft-storage';
import { buildSheetContent } from '@domain/sheet/test-builders';
import type { SheetContent } from '@domain/sheet/types';

export function buildDraftContent(content: SheetContent = buildSheetContent()): DraftContent {
  return {
    ...content,
    lineup: content.lineup.map((player) => ({ ...player, displayName: player.playerId })),
    goals: content.goals.map((goal) => ({ ...goal, rowId: randomUUID() })),
    penalties: content.penalties.map((penalty) => ({ ...penalty, rowId: randomUUID() })),
  };
}

export function buildDraft(overrides: Partial<Draft> = {}): Draft {
  return {
    gameId: 'game',
    isOperatorEdit: false,
    gameSummary: { homeTeamName: 'Ice Owls', awayTeamName: 'Blizzard', startsAt: Date.now() },
    sheetId: randomUUID(),
    baseSheetId: null,
    status: 'editing',
    failure: null,
    photos: [
      { fileName: 'first.jpg', key: null },
      { fileName: 'second.jpg', key: null },
    ],
    content: buildDraftContent(),
    correctionReason: '',
    ...overrides,
  };
}

export function createMemoryStorage(initialValues: Record<string, string> = {}): KeyValueStorage {
  const valuesByKey = new Map(Object.entries(initialValues));
  return {
    getAllKeys: async () => [...valuesByKey.keys()],
    getItem: async (key) => valuesByKey.get(key) ?? null,
    setItem: async (key, value) => void valuesByKey.set(key, value),
    removeItem: async (key) => void valuesByKey.delete(key),
  };
}
