import type { GameEvent, GameEventFields, GameSheet, SheetContent } from './types';

export type SheetRevision = { sheetId: string; submittedBy: string; photoKeys: string[] };

export type SheetDocuments = {
  /** The writer adds `submittedAt`. */
  sheetFields: Omit<GameSheet, 'id' | 'submittedAt'>;
  events: { id: string; fields: GameEventFields }[];
};

/** Splits `content` into a sheet document and its event documents, whose ids are the same on every attempt. */
export function buildSheetDocuments(
  content: SheetContent,
  { sheetId, submittedBy, photoKeys }: SheetRevision,
): SheetDocuments {
  const { goals, penalties, ...contentFields } = content;
  const eventRows = [
    ...goals.map((goal, rowIndex) => ({ ...goal, type: 'goal' as const, rowIndex })),
    ...penalties.map((penalty, rowIndex) => ({ ...penalty, type: 'penalty' as const, rowIndex })),
  ];
  return {
    sheetFields: { ...contentFields, photoKeys, submittedBy },
    events: eventRows.map((row) => ({
      id: `${sheetId}_${row.type}_${row.rowIndex}`,
      fields: { ...row, sheetId, submittedBy },
    })),
  };
}

/** The inverse of `buildSheetDocuments`. `events` are those of the sheet's revision, in any order. */
export function assembleSheetContent(sheet: GameSheet, events: GameEvent[]): SheetContent {
  const { id, photoKeys, submittedBy, submittedAt, ...contentFields } = sheet;
  const orderedEvents = [...events].sort((first, second) => first.rowIndex - second.rowIndex);
  const content: SheetContent = { ...contentFields, goals: [], penalties: [] };

  for (const event of orderedEvents) {
    const { teamId, period, timeSec } = event;
    if (event.type === 'goal') {
      const { scorerId, assist1Id, assist2Id } = event;
      content.goals.push({ teamId, period, timeSec, scorerId, assist1Id, assist2Id });
    } else {
      const { playerId, infraction, minutes } = event;
      content.penalties.push({ teamId, period, timeSec, playerId, infraction, minutes });
    }
  }
  return content;
}
