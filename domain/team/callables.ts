import { z } from 'zod';

import { joinMessageSchema, rosterPositionSchema, teamNamesSchema } from './schemas';
import { ROLES } from './types';
import type { Callable } from '../callable';
import { idSchema, jerseySchema, mediaKeySchema } from '../schemas';

const teamInputSchema = teamNamesSchema.extend({ teamId: idSchema, logoKey: mediaKeySchema.nullable() });
const memberInputSchema = z.object({ teamId: idSchema, userId: idSchema });

export const createTeamCallable = {
  name: 'createTeam',
  inputSchema: teamInputSchema,
  outputSchema: z.null(),
} satisfies Callable;

export const updateTeamCallable = {
  name: 'updateTeam',
  inputSchema: teamInputSchema,
  outputSchema: z.null(),
} satisfies Callable;

export const requestToJoinTeamCallable = {
  name: 'requestToJoinTeam',
  inputSchema: z.object({
    teamId: idSchema,
    jersey: jerseySchema.nullable().default(null),
    message: joinMessageSchema.nullish().transform((message) => message || null),
  }),
  outputSchema: z.null(),
} satisfies Callable;

/** On approval, `jersey` replaces the requested number unless it is omitted. */
export const decideJoinRequestCallable = {
  name: 'decideJoinRequest',
  inputSchema: memberInputSchema.extend({ isApproved: z.boolean(), jersey: jerseySchema.nullish() }),
  outputSchema: z.null(),
} satisfies Callable;

export const updateMemberCallable = {
  name: 'updateMember',
  inputSchema: memberInputSchema.extend({
    jersey: jerseySchema.nullable(),
    position: rosterPositionSchema,
  }),
  outputSchema: z.null(),
} satisfies Callable;

/** The role `head_coach` hands the team over, and the caller becomes a coach. */
export const setMemberRoleCallable = {
  name: 'setMemberRole',
  inputSchema: memberInputSchema.extend({ role: z.enum(ROLES) }),
  outputSchema: z.null(),
} satisfies Callable;

/** With the caller's own `userId`, withdraws a request or leaves; with another, removes that member. */
export const endMembershipCallable = {
  name: 'endMembership',
  inputSchema: memberInputSchema,
  outputSchema: z.null(),
} satisfies Callable;
