import { z } from 'zod';

import { parseErrorDetails } from '@/lib/errors';
import { CLOCK_MODES } from '@domain/clock/game-clock';
import { sheetContentSchema } from '@domain/sheet/schemas';
import { PENALTY_MINUTES, PERIODS } from '@domain/sheet/types';

/** Drafts outlive app updates. A new version must still read every earlier one. */
const FORMAT_VERSION = 1;

const { lineup, goals, penalties, goalieLines } = sheetContentSchema.shape;

// No row limit or hockey rule applies here, because a draft may break them until it is submitted.
const contentSchema = sheetContentSchema.extend({
  lineup: z.array(lineup.element.extend({ displayName: z.string().nullable() })),
  goals: z.array(goals.element.extend({ rowId: z.string() })),
  penalties: z.array(penalties.element.extend({ rowId: z.string() })),
  goalieLines: z.array(goalieLines.element),
});

/** A photo taken on this device, with its media key once uploaded, or one that an earlier revision stored. */
const photoSchema = z.union([
  z.object({ fileName: z.string(), key: z.string().nullable() }),
  z.object({ fileName: z.null(), key: z.string() }),
]);

const draftSchema = z.object({
  gameId: z.string(),
  isOperatorEdit: z.boolean(),
  gameSummary: z.object({ homeTeamName: z.string(), awayTeamName: z.string(), startsAt: z.number() }),
  /** The id of the revision that sending this draft creates. */
  sheetId: z.string(),
  /** The game's accepted revision when the draft was started. */
  baseSheetId: z.string().nullable(),
  status: z.enum(['editing', 'queued', 'refused']),
  /** Why the last send attempt failed. A reason that this build does not know reads as null. */
  failure: z.unknown().transform((value) => parseErrorDetails(value) ?? null),
  photos: z.array(photoSchema),
  content: contentSchema,
  correctionReason: z.string(),
});

/** A goal or penalty as far as it has been entered. It becomes, or replaces, the row with its `rowId`. */
const eventEntrySchema = z.object({
  rowId: z.string(),
  type: z.enum(['goal', 'penalty']),
  teamId: z.string(),
  period: z.literal(PERIODS),
  clockMode: z.enum(CLOCK_MODES),
  digits: z.string(),
  /** The scorer and two assists, or the penalized player. Null is a slot that is still empty. */
  playerSlots: z.array(z.string().nullable()),
  infraction: z.string(),
  minutes: z.literal(PENALTY_MINUTES),
});

const storedDraftSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  draft: draftSchema,
  eventEntries: z.array(eventEntrySchema),
});

export type Draft = z.infer<typeof draftSchema>;
export type DraftContent = Draft['content'];
export type DraftPlayer = DraftContent['lineup'][number];
export type DraftGoal = DraftContent['goals'][number];
export type DraftPenalty = DraftContent['penalties'][number];
export type DraftPhoto = z.infer<typeof photoSchema>;
export type EventEntry = z.infer<typeof eventEntrySchema>;
export type DraftRecord = { draft: Draft; eventEntries: EventEntry[] };

export function serializeDraftRecord(record: DraftRecord): string {
  return JSON.stringify({ version: FORMAT_VERSION, ...record });
}

/** Throws when `text` is damaged or has an unknown version. */
export function parseDraftRecord(text: string): DraftRecord {
  const { draft, eventEntries } = storedDraftSchema.parse(JSON.parse(text));
  return { draft, eventEntries };
}

/** An operator who is also staff keeps the two kinds of draft apart. */
export function getDraftId({ gameId, isOperatorEdit }: { gameId: string; isOperatorEdit?: boolean }): string {
  return `${gameId}_${isOperatorEdit ? 'operator' : 'staff'}`;
}
