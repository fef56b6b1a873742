import { assembleSheetContent, buildSheetDocuments } from './sheet-documents';
import { buildGoal, buildPenalty, buildSheetContent } from './test-builders';

const REVISION = { sheetId: 'sheet', submittedBy: 'coach', photoKeys: ['photo'] };
const CONTENT = buildSheetContent({
  goals: [buildGoal({ period: 3 }), buildGoal({ teamId: 'away' })],
  penalties: [buildPenalty(), buildPenalty()],
});

it('derives each event id from the sheet, the type and the row', () => {
  const { events } = buildSheetDocuments(CONTENT, REVISION);

  expect(events.map(({ id }) => id)).toEqual([
    'sheet_goal_0',
    'sheet_goal_1',
    'sheet_penalty_0',
    'sheet_penalty_1',
  ]);
});

it('restores the content from events in any order', () => {
  const { sheetFields, events } = buildSheetDocuments(CONTENT, REVISION);
  const storedEvents = events.map(({ id, fields }) => ({ ...fields, id })).reverse();

  const content = assembleSheetContent({ ...sheetFields, id: 'sheet', submittedAt: 0 }, storedEvents);

  expect(content).toStrictEqual(CONTENT);
});
