import { useEffect, useEffectEvent, useState } from 'react';

import type { EventEntry } from '@/features/draft';
import { playSuccessHaptic } from '@/lib/haptics';
import type { ClockMode } from '@domain/clock/game-clock';

import { LIST_BY_EVENT_TYPE, putEventRow } from './content-edits';
import { type Editor, useEditor } from './editor-context';
import {
  buildBlankEntry,
  buildRowEntry,
  type EntryError,
  hasEntryChanges,
  parseEntry,
  switchEntryClock,
  type UpdateEntry,
} from './event-entry';
import { useSetClockMode } from './hooks';

/** `rowId` names a row or an unfinished entry to continue. Without it, a new event starts. */
export type EntryTarget = { type: EventEntry['type']; rowId?: string };

export type EventEntryForm = {
  entry: EventEntry;
  isEditingRow: boolean;
  hasChanges: boolean;
  /** Why the last save was refused, until the entry changes. */
  error: EntryError | null;
  /** Stable, so that memoized controls do not render again when another control changes the entry. */
  updateEntry: UpdateEntry;
  changeClockMode(mode: ClockMode): void;
  /** Returns whether the entry was complete and became a row. */
  saveRow(): boolean;
  startNextEntry(): void;
};

function buildInitialEntry(
  { type, rowId }: EntryTarget,
  { defaultTeamId, draft, clock, actions }: Editor,
): EventEntry {
  const unfinishedEntry = actions.getEventEntries().find((entry) => entry.rowId === rowId);
  if (unfinishedEntry) return unfinishedEntry;
  const rows = draft.content[LIST_BY_EVENT_TYPE[type]];
  const savedRow = rows.find((row) => row.rowId === rowId);
  if (savedRow) return buildRowEntry(savedRow, clock);
  const { teamId = defaultTeamId, period = 1 } = rows.at(-1) ?? {};
  return buildBlankEntry({ type, teamId, period, clockMode: clock.mode });
}

/** The goal or penalty being entered. Each change is saved with the draft. */
export function useEventEntry(target: EntryTarget): EventEntryForm {
  const editor = useEditor();
  const { draft, clock, actions } = editor;
  const setClockMode = useSetClockMode();
  const [entry, setEntry] = useState(() => buildInitialEntry(target, editor));
  const [refusedEntry, setRefusedEntry] = useState<EventEntry | null>(null);
  const savedRow = draft.content[LIST_BY_EVENT_TYPE[entry.type]].find(({ rowId }) => rowId === entry.rowId);
  const hasChanges = hasEntryChanges(entry, savedRow, clock);
  const { row, error = null } = parseEntry(entry, clock);

  const persistEntry = useEffectEvent((changedEntry: EventEntry) => {
    if (hasChanges) actions.saveEventEntry(changedEntry);
    else actions.removeEventEntry(changedEntry.rowId);
  });
  useEffect(() => persistEntry(entry), [entry]);

  function changeClockMode(mode: ClockMode): void {
    setClockMode(mode);
    setEntry(switchEntryClock(entry, savedRow, { ...clock, mode }));
  }

  function saveRow(): boolean {
    if (!row) {
      setRefusedEntry(entry);
      return false;
    }
    actions.editContent((content) => putEventRow(content, row));
    actions.removeEventEntry(row.rowId);
    playSuccessHaptic();
    return true;
  }

  return {
    entry,
    isEditingRow: savedRow !== undefined,
    hasChanges,
    error: refusedEntry === entry ? error : null,
    updateEntry: setEntry,
    changeClockMode,
    saveRow,
    startNextEntry: () => setEntry(buildBlankEntry({ ...entry, period: row?.period ?? entry.period })),
  };
}
